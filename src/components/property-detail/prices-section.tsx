import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/components/ui/field-row';
import { LabelledValue } from '@/components/ui/labelled-value';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Property, StayType } from '@/store/api';

interface PriceTableProps {
  stayType: StayType;
  detail?: string;
  prices: Pick<Property, 'priceWeekday' | 'priceWeekend'>;
  thursdayIsWeekend: boolean;
}

function PriceTable({
  stayType,
  detail,
  prices,
  thursdayIsWeekend,
}: PriceTableProps): ReactElement {
  const { t } = useTranslation('property');
  const { formatMoney } = useFormat();
  const weekendKind = thursdayIsWeekend ? 'threeDayWeekend' : 'twoDayWeekend';
  return (
    <Column gap="md">
      <SectionHeader title={t(`prices.title.${stayType}`)} detail={detail} />
      <FieldRow>
        <Row style={styles.cell}>
          <LabelledValue
            label={t(`prices.${weekendKind}.weekday`)}
            value={formatMoney(prices.priceWeekday)}
          />
        </Row>
        <Row style={styles.cell}>
          <LabelledValue
            label={t(`prices.${weekendKind}.weekend`)}
            value={formatMoney(prices.priceWeekend)}
          />
        </Row>
      </FieldRow>
    </Column>
  );
}

export const PricesSection = memo(function PricesSection({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation('property');
  const { formatTime } = useFormat();
  const { dayUse } = property;
  return (
    <>
      <PriceTable
        stayType={property.pricingUnit === 'event' ? 'event' : 'overnight'}
        prices={property}
        thursdayIsWeekend={property.thursdayIsWeekend}
      />
      {dayUse && (
        <PriceTable
          stayType="day_use"
          detail={t('prices.dayUseHours', { time: formatTime(dayUse.endTime) })}
          prices={dayUse}
          thursdayIsWeekend={property.thursdayIsWeekend}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cell: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.surface },
});
