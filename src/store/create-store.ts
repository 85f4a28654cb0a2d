import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { Services } from '@/services/services';

import { api } from './api';
import { createRootReducer } from './root-reducer';

interface ThunkDependencies {
  services: Services;
  /** Resolves when every pending write of the persisted state has reached storage. */
  flushStorage: () => Promise<void>;
}

export function createStore(services: Services) {
  const extraArgument: ThunkDependencies = { services, flushStorage: () => persistor.flush() };
  const store = configureStore({
    reducer: createRootReducer(),
    // Both development checks walk the whole offline cache after every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, and a backgrounded app gets none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
