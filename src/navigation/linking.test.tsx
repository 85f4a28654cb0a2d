import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';

import { createLinking } from './linking';
import { navigationRef, RootStack } from './navigators';

async function launchWithUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await renderAsync(
    <NavigationContainer ref={navigationRef} linking={createLinking('https://areesh.test')}>
      <RootStack.Navigator>
        <RootStack.Screen name="Tabs">{() => null}</RootStack.Screen>
        <RootStack.Screen name="Payment">{() => null}</RootStack.Screen>
        <RootStack.Screen name="PropertyDetail">
          {({ route }) => <Text>{route.params.propertyId}</Text>}
        </RootStack.Screen>
      </RootStack.Navigator>
    </NavigationContainer>,
  );
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

test.each(['areesh://p/property-1', 'https://areesh.test/p/property-1'])(
  'a cold start from %s opens the property above the tabs',
  async (url) => {
    await launchWithUrl(url);

    expect(screen.getByText('property-1')).toBeVisible();
    expect(listRouteNames()).toEqual(['Tabs', 'PropertyDetail']);
  },
);

test('a link opens the property while the app runs', async () => {
  await launchWithUrl(null);
  const emitUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  act(() => emitUrl?.({ url: 'https://areesh.test/p/property-1' }));

  expect(screen.getByText('property-1')).toBeVisible();
});

test("a link's query does not reach the screen", async () => {
  await launchWithUrl('https://areesh.test/p/property-1?startDate=soon&isPreview=1');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ propertyId: 'property-1' });
});

test('a cold start from the payment return link opens the payment above the tabs', async () => {
  await launchWithUrl('areesh://payment-return/booking-1?ref=K7M2Q9XA');

  expect(navigationRef.getRootState()?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Payment', params: { bookingId: 'booking-1' } },
  ]);
});

test('an unknown link opens the tabs', async () => {
  await launchWithUrl('areesh://unknown');

  expect(listRouteNames()).toEqual(['Tabs']);
});
