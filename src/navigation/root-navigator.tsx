import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
import { colors } from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { useServices } from '@/services/context';
import { useAppStore } from '@/store/hooks';
import { selectHasSeenWelcome } from '@/store/preferences-slice';

import { accountScreens } from './account-screens';
import { authScreens } from './auth-screens';
import { AutomaticNavigation } from './automatic-navigation';
import { bookingScreens } from './booking-screens';
import { discoveryScreens } from './discovery-screens';
import { createLinking } from './linking';
import { messagingScreens } from './messaging-screens';
import { navigationRef, RootStack } from './navigators';
import { ownerScreens } from './owner-screens';
import { TabNavigator } from './tab-navigator';
import { useStackOptions } from './use-stack-options';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

/** Each screen hosts its own sheets, so that sign-in covers an open sheet and keeps its input. */
function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <SheetHost>{children}</SheetHost>;
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { apiUrl } = useServices();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const isRtl = useIsRtl();
  const store = useAppStore();
  const [hasSeenWelcome] = useState(() => selectHasSeenWelcome(store.getState()));
  const screenOptions = useStackOptions();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      linking={linking}
      onReady={onReady}
    >
      <RootStack.Navigator
        initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
        screenOptions={screenOptions}
        screenLayout={renderScreenLayout}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {authScreens}
        {accountScreens}
        {discoveryScreens}
        {bookingScreens}
        {ownerScreens}
        {messagingScreens}
      </RootStack.Navigator>
      <AutomaticNavigation />
    </NavigationContainer>
  );
}
