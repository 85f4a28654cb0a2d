import { NavigationContainer, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/toast';
import { navigationRef } from '@/navigation/navigators';
import { ServicesContext } from '@/services/context';
import { signedIn } from '@/store/session-slice';

import { buildUser } from './builders/user';
import { ROUTE_NAMES } from './route-names';
import { createTestStore, type TestStoreOptions } from './store';

/** The route of the component under test. `Tabs` is below it, as the target of going back. */
const TESTED_ROUTE = 'Tested';

const Stack = createNativeStackNavigator();

interface RenderOptions extends TestStoreOptions {
  params?: object;
}

function EmptyScreen() {
  return null;
}

function createTestContext({ params, ...storeOptions }: RenderOptions) {
  const { store, services } = createTestStore(storeOptions);
  const initialState = { routes: [{ name: 'Tabs' }, { name: TESTED_ROUTE, params }] };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <NavigationContainer ref={navigationRef} initialState={initialState}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={TESTED_ROUTE}>{() => children}</Stack.Screen>
              {ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </Provider>
      </ServicesContext>
    );
  }

  /** Does what the sign-in screens do: starts a session and returns to the tested route. */
  async function completeSignIn(user = buildUser()) {
    await act(async () => store.dispatch(signedIn({ token: 'token-2', user })));
    await act(async () => navigationRef.goBack());
  }

  return { Providers, store, services, completeSignIn };
}

/** Renders `element` with a store, mock services and a navigator whose other screens are empty. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { Providers, ...context } = createTestContext(options);
  return { ...render(element, { wrapper: Providers }), ...context };
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const { Providers, ...context } = createTestContext(options);
  return { ...renderHook(useHook, { wrapper: Providers }), ...context };
}

/** Renders a screen with its `route` and `navigation` props. `options.params` are its params. */
export function renderScreen<Props extends object>(
  Screen: ComponentType<Props>,
  options: RenderOptions = {},
) {
  function ScreenWithProps() {
    const props = { route: useRoute(), navigation: useNavigation() };
    return <Screen {...(props as Props)} />;
  }
  return renderWithProviders(<ScreenWithProps />, options);
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
