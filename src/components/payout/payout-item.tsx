import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';
import { useFormat } from '@/hooks/use-format';
import type { Payout } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

import { STATUS_SEALS } from './payout-status';

export const PayoutItem = memo(function PayoutItem({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation(['payout', 'vocabulary']);
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const dayLabel = useDayLabel(getMuscatDate(payout.paidAt ?? payout.createdAt));
  const { icon, tone } = STATUS_SEALS[payout.status];
  const { foreground, background } = tones[tone];

  return (
    <ListRow
      title={dayLabel}
      subtitle={t('vocabulary:count.bookings', { count: payout.bookingIds.length })}
      start={
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
      }
      end={
        <Column align="flex-end">
          <Text weight="semibold">{formatMoney(payout.amount)}</Text>
          <Text variant="caption" weight="medium" color={foreground}>
            {t(`status.${payout.status}`)}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}
    />
  );
});

export function PayoutSeparator(): ReactElement {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginVertical: spacing.xxs,
    borderRadius: radii.input,
  },
  separator: { paddingStart: sizes.touchTarget + spacing.md },
});
