import { createAction } from '@reduxjs/toolkit';

/** The server answered 401 to a request that the user is waiting for. */
export const sessionExpired = createAction('session/expired');

/** The user signed out or a different user signed in, so the account's data must be erased. */
export const accountCleared = createAction('session/accountCleared');

/** The phone has no network, or a request did not reach the server. */
export const connectionLost = createAction('connection/lost');
