import { NavigationContainer } from '@react-navigation/native';
import { buildUser } from '@test/builders/user';
import { createTestStore, type TestStoreOptions } from '@test/store';
import { act, renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/services/context';
import { ownerAreaToggled } from '@/store/preferences-slice';

import { AutomaticNavigation } from './automatic-navigation';
import { navigationRef, RootStack } from './navigators';

const ROUTE_NAMES = ['Tabs', 'OwnerDashboard', 'BookingDetail', 'Conversation'] as const;

type PushData = Record<string, unknown>;

/** Resolves to a function that taps a notification. */
async function launchApp(launchData?: PushData, storeOptions?: TestStoreOptions) {
  const { store, services } = createTestStore(storeOptions);
  services.push.addTapListener.mockImplementation((listener) => {
    if (launchData) {
      listener(launchData);
    }
    return () => {};
  });
  await renderAsync(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer ref={navigationRef}>
          <RootStack.Navigator initialRouteName="Tabs">
            {ROUTE_NAMES.map((name) => (
              <RootStack.Screen key={name} name={name}>
                {() => null}
              </RootStack.Screen>
            ))}
          </RootStack.Navigator>
          <AutomaticNavigation />
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  return (data: PushData) => act(async () => services.push.addTapListener.mock.lastCall?.[0](data));
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

test('opens the notification that launched the app, above the tabs', async () => {
  await launchApp({ kind: 'message_received', conversationId: 'a' });

  expect(listRouteNames()).toEqual(['Tabs', 'Conversation']);
});

test('opens the notification that launched the app above the restored owner area', async () => {
  const ownerOptions = { user: buildUser({ isOwner: true }), actions: [ownerAreaToggled(true)] };

  await launchApp({ kind: 'booking_requested', bookingId: 'a' }, ownerOptions);

  expect(listRouteNames()).toEqual(['Tabs', 'OwnerDashboard', 'BookingDetail']);
});

test('stays on the screen that already shows the target', async () => {
  const tapNotification = await launchApp({ conversationId: 'a' });

  await tapNotification({ conversationId: 'a' });

  expect(listRouteNames()).toEqual(['Tabs', 'Conversation']);
});

test('opens another record in a new screen', async () => {
  const tapNotification = await launchApp({ conversationId: 'a' });

  await tapNotification({ conversationId: 'b' });

  expect(listRouteNames()).toEqual(['Tabs', 'Conversation', 'Conversation']);
});
