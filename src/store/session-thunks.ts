import { accountCleared } from './actions';
import { api, type Session } from './api';
import { accountApi } from './api/account';
import { refetchSubscribedQueries } from './api/refetch';
import type { AppThunk } from './create-store';
import { DATA_EXPORT_FILE_NAME } from './data-export';
import {
  expiredSessionClosed,
  selectCurrentUser,
  selectLastUserId,
  selectToken,
  signedIn,
} from './session-slice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The iOS keychain survives a reinstall, so a token counts only together with a stored user.
    const user = selectCurrentUser(getState());
    const token = await services.tokenStorage.readToken();
    dispatch(user && token ? signedIn({ token, user }) : expiredSessionClosed());
  };
}

/** Erases the account's data from memory and from the phone's storage. */
export function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushStorage }) => {
    dispatch(accountCleared());
    dispatch(api.util.resetApiState());
    await Promise.all([services.tokenStorage.deleteToken(), flushStorage()]);
    services.shareSheet.deleteSharedFile(DATA_EXPORT_FILE_NAME);
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    const lastUserId = selectLastUserId(getState());
    if (lastUserId !== null && lastUserId !== session.user.id) {
      await dispatch(clearAccount());
    }
    await services.tokenStorage.writeToken(session.token);
    dispatch(signedIn(session));
    dispatch(refetchSubscribedQueries());
    await flushStorage();
  };
}

/** Clears the phone first, so that a slow or unreachable server cannot delay that. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await dispatch(clearAccount());
    if (token) {
      await dispatch(accountApi.endpoints.revokeToken.initiate(token, { track: false }));
    }
  };
}
