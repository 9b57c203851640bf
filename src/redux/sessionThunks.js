import { selectServerUrl } from './sessionSlice';
import { settingsChanged } from './settingsSlice';

/** `details` are `{ serverUrl, email, password }`, and a `displayName` to create the account. */
export const signIn = (details, options) => (dispatch, getState, { auth }) => auth.signIn(details, options);

export const signOut = () => (dispatch, getState, { auth }) => auth.signOut();

export const revokeTokens = () => (dispatch, getState, { auth }) => auth.revokeTokens();

/** A session belongs to its server, so it ends here. Signing in at the new address sends everything again. */
export const changeServer = (serverUrl) => async (dispatch, getState, { auth }) => {
  if (serverUrl === selectServerUrl(getState())) return;
  await auth.signOut({ keepOnShow: true });
  dispatch(settingsChanged({ serverUrl }));
};
