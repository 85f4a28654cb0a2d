import { accountCleared } from './actions';
import { api, type Session } from './api';
import { refetchSubscribedQueries } from './api/refetch';
import type { AppThunk } from './create-store';
import { selectCurrentUser, selectLastUserId, sessionEnded, signedIn } from './session-slice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The iOS keychain survives a reinstall, so a token counts only together with a stored user.
    const user = selectCurrentUser(getState());
    const token = await services.tokenStorage.readToken();
    dispatch(user && token ? signedIn({ token, user }) : sessionEnded());
  };
}

/** Erases the account's data from memory and from the phone's storage. */
export function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushStorage }) => {
    dispatch(accountCleared());
    dispatch(api.util.resetApiState());
    await Promise.all([services.tokenStorage.deleteToken(), flushStorage()]);
  };
}

export function startSession(session: Session): AppThunk<Promise<{ isDifferentUser: boolean }>> {
  return async (dispatch, getState, { services }) => {
    const lastUserId = selectLastUserId(getState());
    const isDifferentUser = lastUserId !== null && lastUserId !== session.user.id;
    if (isDifferentUser) {
      await dispatch(clearAccount());
    }
    await services.tokenStorage.writeToken(session.token);
    dispatch(signedIn(session));
    dispatch(refetchSubscribedQueries());
    return { isDifferentUser };
  };
}

/** Clears the phone even if the server is unreachable and cannot revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.logOut.initiate());
    await dispatch(clearAccount());
  };
}
