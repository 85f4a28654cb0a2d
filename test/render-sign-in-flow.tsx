import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/toast';
import { authScreens } from '@/navigation/auth-screens';
import { AutomaticNavigation } from '@/navigation/automatic-navigation';
import { navigationRef, RootStack } from '@/navigation/navigators';
import { ServicesContext } from '@/services/context';

import { apiMock } from './api-mock';
import { buildUser } from './builders/user';
import { createTestStore, type TestStoreOptions } from './store';

interface SignInFlowOptions extends TestStoreOptions {
  /** Stands in for the tabs. Without it, the flow starts on Welcome. */
  FirstScreen?: ComponentType;
}

function HomeScreen() {
  return <Text>Home</Text>;
}

/** Renders the real sign-in screens in a navigator, without the rest of the app. */
export function renderSignInFlow({ FirstScreen, ...storeOptions }: SignInFlowOptions = {}) {
  const { store, services } = createTestStore(storeOptions);
  apiMock.onPost('/auth/otp/request').reply(204);
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer ref={navigationRef}>
          <RootStack.Navigator initialRouteName={FirstScreen ? 'Tabs' : 'Welcome'}>
            <RootStack.Screen name="Tabs" component={FirstScreen ?? HomeScreen} />
            {authScreens}
          </RootStack.Navigator>
          <AutomaticNavigation />
        </NavigationContainer>
        <ToastHost />
      </Provider>
    </ServicesContext>,
  );
  return { store, services };
}

export async function submitPhone(phone = '92123456') {
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Verification code'), code);
}

export async function signInAs(user = buildUser()) {
  apiMock.onPost('/auth/otp/verify').reply(200, { token: 'new-token', user });
  await submitPhone();
  await enterCode();
}
