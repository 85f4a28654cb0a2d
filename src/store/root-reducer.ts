import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { accountCleared } from './actions';
import { createPersistedApiReducer } from './api/offline-cache';
import { chatSlice } from './chat-slice';
import { connectionSlice } from './connection-slice';
import { editorSlice } from './editor-slice';
import { favouritesSlice } from './favourites-slice';
import { preferencesSlice } from './preferences-slice';
import { searchSlice } from './search-slice';
import { sessionSlice } from './session-slice';
import { uploadsSlice } from './uploads-slice';

/** Keeps the state across restarts: all of its fields, or only those in `whitelist`. */
function persistState<State>(
  key: string,
  reducer: Reducer<State>,
  whitelist?: (keyof State & string)[],
): Reducer<State> {
  // After its default timeout, redux-persist would overwrite slow storage with the initial state.
  const config = { key, storage: AsyncStorage, whitelist, timeout: 0 };
  return persistReducer(config, reducer) as Reducer<State>;
}

/** Resets the state on sign-out and when a different user signs in. */
function scopeToAccount<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(accountCleared.match(action) ? undefined : state, action);
}

/** A persisted reducer has its own write queue, so each store needs new ones. */
export function createRootReducer() {
  return combineReducers({
    api: createPersistedApiReducer(),
    chat: persistState('chat', scopeToAccount(chatSlice.reducer)),
    connection: connectionSlice.reducer,
    editor: persistState('editor', scopeToAccount(editorSlice.reducer)),
    favourites: scopeToAccount(favouritesSlice.reducer),
    preferences: persistState('preferences', preferencesSlice.reducer),
    search: persistState('search', scopeToAccount(searchSlice.reducer)),
    session: persistState('session', scopeToAccount(sessionSlice.reducer), ['user', 'lastUserId']),
    uploads: scopeToAccount(uploadsSlice.reducer),
  });
}
