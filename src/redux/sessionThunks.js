import { selectServerUrl } from './sessionSlice';
import { settingsChanged } from './settingsSlice';

/** `details` are `{ serverUrl, email, password }`, and a `displayName` to create the account. */
export const signIn = (details) => (dispatch, getState, { auth }) => auth.signIn(details);

export const signOut = () => (dispatch, getState, { auth }) => auth.signOut();

/** A session belongs to its server, so it ends here. Signing in at the new address sends everything again. */
export const changeServer = (serverUrl) => async (dispatch, getState) => {
  if (serverUrl === selectServerUrl(getState())) return;
  await dispatch(signOut());
  dispatch(settingsChanged({ serverUrl }));
};
