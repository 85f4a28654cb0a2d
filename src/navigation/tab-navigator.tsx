import type { ReactElement } from 'react';

import { TabBar } from '@/components/ui/tab-bar';

import { accountTab } from './account-screens';
import { bookingsTab } from './booking-screens';
import { favouritesTab, searchTab } from './discovery-screens';
import { useChatsTab } from './messaging-screens';
import { Tabs } from './navigators';

export function TabNavigator(): ReactElement {
  const chatsTab = useChatsTab();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {searchTab}
      {favouritesTab}
      {bookingsTab}
      {chatsTab}
      {accountTab}
    </Tabs.Navigator>
  );
}
