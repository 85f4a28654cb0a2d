import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptySection } from '@/components/owner/empty-section';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { SeasonalRate } from '@/store/api';

interface SeasonalRateListProps {
  rates: SeasonalRate[];
  onPress: (rate: SeasonalRate) => void;
}

export function SeasonalRateList({ rates, onPress }: SeasonalRateListProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatPrice, formatShortDateRange } = useFormat();

  function formatDetails({ fromDate, toDate, minimumNights = 1 }: SeasonalRate): string {
    const dates = formatShortDateRange(fromDate, toDate);
    return minimumNights > 1
      ? `${dates}\n${t('rates.minimumStay', { count: minimumNights })}`
      : dates;
  }

  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={t('rates.title')} />
      {rates.length === 0 ? (
        <EmptySection icon="tag" tone="orange" message={t('rates.empty')} />
      ) : (
        <ListGroup>
          {rates.map((rate) => (
            <ListRow
              key={rate.id}
              icon="tag"
              tone="orange"
              title={rate.label}
              subtitle={formatDetails(rate)}
              end={<Text weight="semibold">{formatPrice(rate.price)}</Text>}
              onPress={() => onPress(rate)}
            />
          ))}
        </ListGroup>
      )}
      {rates.length > 1 && (
        <Text variant="caption" color="secondary">
          {t('rates.precedence')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
