import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const label = useDayLabel(date);
  return (
    <View style={styles.pill}>
      <Text role="heading" variant="footnote" weight="semibold" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginVertical: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
