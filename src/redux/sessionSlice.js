import { createSlice } from '@reduxjs/toolkit';
import { readServerAddress } from '../api/serverAddress';
import { defaultServer } from '../services/auth/defaultServer';

const sessionSlice = createSlice({
  name: 'session',
  // `user` mirrors the record store, which keeps the token beside the account that it belongs to.
  initialState: { welcomed: false, user: null },
  reducers: {
    welcomeLeft: (state) => ({ ...state, welcomed: true }),
    userChanged: (state, { payload: user }) => (
      { ...state, user, welcomed: state.welcomed || Boolean(user) }
    ),
  },
});

export const { welcomeLeft, userChanged } = sessionSlice.actions;

export const selectUser = (state) => state.session.user;

/** Without a trailing slash; '' when there is no usable address. */
export const selectServerUrl = (state) => readServerAddress(state.settings.serverUrl ?? defaultServer()).url ?? '';

export default sessionSlice.reducer;
