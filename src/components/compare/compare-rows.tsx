import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';

import { CompareGridRow } from './compare-grid';
import { type ComparisonProps, useComparisonRows } from './use-comparison-rows';

export function CompareRows({ properties, criteria }: ComparisonProps): ReactElement[] {
  return useComparisonRows({ properties, criteria }).map(
    ({ label, icon, renderCell }, rowIndex) => (
      <CompareGridRow
        key={label}
        label={
          <Row gap="xs">
            {icon && <Icon name={icon} size={iconSizes.sm} color="secondary" />}
            <Text variant="footnote" weight="medium" color="secondary" style={styles.label}>
              {label}
            </Text>
          </Row>
        }
        cells={properties.map(renderCell)}
        style={[styles.row, rowIndex % 2 === 0 && styles.shaded]}
      />
    ),
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.input,
  },
  shaded: { backgroundColor: colors.surface },
  label: { flex: 1 },
});
