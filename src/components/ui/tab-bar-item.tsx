import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';

import { CountBadge } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const tabs = {
  Search: { labelKey: 'tabs.search', icon: 'search', focusedIcon: 'search' },
  Favourites: { labelKey: 'tabs.favourites', icon: 'heart', focusedIcon: 'heartFilled' },
  Bookings: { labelKey: 'tabs.bookings', icon: 'calendar', focusedIcon: 'calendarFilled' },
  Chats: { labelKey: 'tabs.chats', icon: 'chat', focusedIcon: 'chatFilled' },
  Account: { labelKey: 'tabs.account', icon: 'user', focusedIcon: 'userFilled' },
} as const;

export type TabName = keyof typeof tabs;

interface TabBarItemProps {
  name: TabName;
  isFocused: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({
  name,
  isFocused,
  badgeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const { labelKey, icon, focusedIcon } = tabs[name];
  const label = t(labelKey);
  const isCircular = name === 'Search';
  const badge = badgeCount > 0 && (
    <View style={[styles.badge, isFocused ? styles.badgeOnPill : styles.badgeOnIcon]}>
      <CountBadge count={badgeCount} color="orange" />
    </View>
  );

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.withUnread', { label, unreadCount: badgeCount }) : label}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isCircular ? styles.circle : styles.pill, isFocused && styles.focused]}
    >
      {isFocused ? (
        <>
          <Icon name={focusedIcon} color="primary" />
          <Text
            variant={isCircular ? 'footnote' : 'caption'}
            weight="semibold"
            color="primary"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {label}
          </Text>
          {badge}
        </>
      ) : (
        <View>
          <Icon name={icon} size={iconSizes.lg} color="inverse" />
          {badge}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  circle: { width: sizes.tabBar - spacing.sm, height: sizes.tabBar - spacing.sm },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    height: sizes.tabPill,
    paddingHorizontal: spacing.xs,
  },
  focused: { backgroundColor: colors.background },
  badge: { position: 'absolute', width: sizes.touchTarget, alignItems: 'flex-end' },
  badgeOnIcon: { top: -spacing.md, end: -spacing.sm },
  badgeOnPill: { top: -spacing.xs, end: -spacing.xs },
});
