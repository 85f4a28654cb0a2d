import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { OwnerCalendar } from '@/store/api';
import { countDates, type InclusiveRange, summarizeRange } from '@/utils/owner-calendar';

import { BlockButtons } from './block-buttons';

interface SelectionPanelProps {
  propertyId: string;
  calendar: OwnerCalendar;
  selection: InclusiveRange;
  onClear: () => void;
  onSetPrice: () => void;
  onAddBooking: () => void;
}

/** A docked panel rather than a sheet, so that the calendar stays tappable behind it. */
export function SelectionPanel({
  propertyId,
  calendar,
  selection,
  onClear,
  onSetPrice,
  onAddBooking,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDateRange } = useFormat();
  const isOnline = useIsOnline();
  const paddingBottom = useBarOffset();
  const summary = summarizeRange(calendar, selection);
  const dateCount = countDates(selection);

  return (
    <Column gap="sm" style={[styles.panel, { paddingBottom }]}>
      <Row aria-live="polite" gap="sm" justify="space-between" isWrapping style={styles.summary}>
        <Text variant="subheading">{formatDateRange(selection.fromDate, selection.toDate)}</Text>
        <Text variant="caption" color="secondary">
          {dateCount === 1 ? t('selection.extendHint') : t('selection.count', { count: dateCount })}
        </Text>
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          label={t('selection.setPrice')}
          icon="tag"
          variant="tinted"
          size="small"
          disabled={!isOnline}
          onPress={onSetPrice}
          style={styles.action}
        />
        <Button
          label={t('legend.external')}
          icon="phone"
          variant="tinted"
          size="small"
          disabled={!isOnline || summary.hasBooking}
          onPress={onAddBooking}
          style={styles.action}
        />
      </Row>
      <Row gap="sm">
        <Button
          label={t('selection.clear')}
          variant="secondary"
          onPress={onClear}
          style={styles.clear}
        />
        {summary.hasBooking ? (
          <Text variant="caption" color="warning" style={styles.notice}>
            {t('selection.hasBooking')}
          </Text>
        ) : (
          <BlockButtons
            propertyId={propertyId}
            range={selection}
            summary={summary}
            onDone={onClear}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.floating,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  summary: { marginBottom: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  notice: { flex: 1, paddingHorizontal: spacing.sm },
  clear: { minWidth: '30%' },
});
