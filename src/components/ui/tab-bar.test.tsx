import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { hiddenTabBarStyle, TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator();

function renderTabs(searchOptions: BottomTabNavigationOptions = {}) {
  renderWithProviders(
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Search" component={View} options={searchOptions} />
      <Tabs.Screen name="Favourites" component={View} />
      <Tabs.Screen name="Chats" component={View} options={{ tabBarBadge: 3 }} />
    </Tabs.Navigator>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('TabBar', () => {
  it('selects the pressed tab', () => {
    renderTabs();

    fireEvent.press(screen.getByRole('tab', { name: 'Favourites' }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Favourites');
  });

  it('announces the unread count of a tab', () => {
    renderTabs();

    expect(screen.getByRole('tab', { name: 'Chats, 3 unread' })).toBeOnTheScreen();
  });

  it('is hidden by a screen that shows its own bar', () => {
    renderTabs({ tabBarStyle: hiddenTabBarStyle });

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});
