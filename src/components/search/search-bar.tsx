import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, iconSizes, radii, shadows, sizes, spacing } from '@/constants/theme';

interface SearchBarProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isRaised?: boolean;
  end?: ReactNode;
}

/** Opens the search sheet; it takes no text itself. */
export function SearchBar({
  title,
  subtitle,
  onPress,
  accessibilityLabel,
  isRaised = false,
  end,
}: SearchBarProps): ReactElement {
  return (
    <Row style={[styles.bar, isRaised && styles.raised]}>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
        <Icon name="search" size={end ? iconSizes.lg : iconSizes.md} />
        <Column isFlexible>
          <Text variant={end ? 'body' : 'label'} weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant={end ? 'caption' : 'footnote'} color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {end ? <Row style={styles.end}>{end}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  raised: { ...shadows.card, backgroundColor: colors.background },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button - 2 * sizes.hairline,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  end: { paddingVertical: spacing.xs + spacing.xxs, paddingEnd: spacing.xs + spacing.xxs },
});
