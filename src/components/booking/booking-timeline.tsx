import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { BookingEvent } from '@/store/api';

export function BookingTimeline({ events }: { events: BookingEvent[] }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatInstant } = useFormat();
  return (
    <Column>
      <SectionHeader title={t('timeline.title')} />
      {events.map(({ kind, createdAt }, index) => {
        const isLatest = index === events.length - 1;
        return (
          <Row key={index} accessible gap="md">
            <Column align="center" style={styles.rail}>
              <View style={[styles.line, index > 0 && styles.visibleLine]} />
              <View style={[styles.dot, isLatest && styles.latestDot]} />
              <View style={[styles.line, !isLatest && styles.visibleLine]} />
            </Column>
            <Text variant="label" weight={isLatest ? 'semibold' : 'regular'} style={styles.label}>
              {t(`timeline.event.${kind}`)}
            </Text>
            <Text variant="caption" color="secondary">
              {formatInstant(createdAt)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch' },
  line: { flex: 1, width: sizes.outline },
  visibleLine: { backgroundColor: colors.primarySoft },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  latestDot: { backgroundColor: colors.primary },
  label: { flex: 1, paddingVertical: spacing.sm },
});
