import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { FloatingBar } from './floating-bar';
import { Row } from './stack';
import { TabBarItem, type TabName } from './tab-bar-item';

const GROUPED_TABS = ['Favourites', 'Bookings', 'Chats', 'Account'] as const;

/** The `tabBarStyle` option of a screen that shows its own bar instead. */
export const hiddenTabBarStyle = { display: 'none' } as const;

/** The floating tab bar: Search in its own circle, and the other tabs in one group. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const focusedKey = state.routes[state.index]?.key ?? '';
  if (descriptors[focusedKey]?.options.tabBarStyle === hiddenTabBarStyle) {
    return null;
  }

  function renderTab(name: TabName): ReactElement | null {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) {
      return null;
    }
    const isFocused = route.key === focusedKey;
    const handlePress = (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        playSelectionHaptic();
        navigation.navigate(route.name);
      }
    };
    const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
    return (
      <TabBarItem
        key={name}
        name={name}
        isFocused={isFocused}
        badgeCount={badgeCount}
        onPress={handlePress}
      />
    );
  }

  return (
    <FloatingBar>
      <Row role="tablist" gap="md" isFlexible>
        <Row justify="center" style={[styles.part, styles.circle]}>
          {renderTab('Search')}
        </Row>
        <Row isFlexible style={[styles.part, styles.group]}>
          {GROUPED_TABS.map(renderTab)}
        </Row>
      </Row>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  part: {
    ...shadows.tabBar,
    height: sizes.tabBar,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  circle: { width: sizes.tabBar },
  group: { paddingHorizontal: spacing.sm },
});
