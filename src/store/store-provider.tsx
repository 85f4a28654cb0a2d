import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/services/context';

import { createStore } from './create-store';
import { restoreLocale } from './locale-thunks';
import { restoreSession } from './session-thunks';

/** Renders `children` once the stored state, the session and the language are restored. */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [{ store, persistor }] = useState(() => createStore(services));

  async function restoreState(): Promise<void> {
    await Promise.all([store.dispatch(restoreSession()), store.dispatch(restoreLocale())]);
  }

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={restoreState}>
        {children}
      </PersistGate>
    </Provider>
  );
}
