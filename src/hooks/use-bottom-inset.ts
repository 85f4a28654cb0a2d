import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** Returns the distance from the bottom of the window to a floating or docked bar. */
export function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that keeps scrolled content above the tab bar and the home indicator. */
export function useBottomInset(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return useBarOffset() + (hasTabBar ? sizes.tabBar : 0) + spacing.xl;
}
