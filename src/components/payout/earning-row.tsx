import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { PayoutBooking } from '@/store/api';
import { isolateLtr, joinDetails } from '@/utils/text';

/** The amount is below the property's name, because the two can each fill a line. */
export function EarningRow({ booking }: { booking: PayoutBooking }): ReactElement {
  const { formatMoney, formatName, formatShortDateRange } = useFormat();
  const navigation = useNavigation();
  const { id, amount, endDate, propertyNameAr, propertyNameEn, ref, startDate } = booking;
  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
      style={styles.row}
    >
      <Row gap="sm">
        <Text weight="medium" numberOfLines={2} style={styles.name}>
          {formatName({ nameAr: propertyNameAr, nameEn: propertyNameEn })}
        </Text>
        <Icon name="forward" color="secondary" />
      </Row>
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="caption" color="secondary">
          {joinDetails(formatShortDateRange(startDate, endDate), isolateLtr(ref))}
        </Text>
        <Text weight="semibold">{formatMoney(amount)}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  name: { flex: 1 },
});
