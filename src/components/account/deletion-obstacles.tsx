import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Thumbnail } from '@/components/ui/photo';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useFormat } from '@/hooks/use-format';
import type { BookingSummary } from '@/store/api';
import { isolateLtr, joinDetails } from '@/utils/text';

export function BlockingBookings({ bookings }: { bookings: BookingSummary[] }): ReactElement {
  const { t } = useTranslation('account');
  const { formatName, formatShortDateRange } = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <ScreenIntro
        icon="calendarFilled"
        tone="orange"
        title={t('deletion.blockedTitle')}
        subtitle={t('deletion.blockedHint')}
      />
      <ListGroup>
        {bookings.map(({ id, ref, property, startDate, endDate }) => (
          <ListRow
            key={id}
            start={
              <Thumbnail uri={property.coverPhoto?.url} blurhash={property.coverPhoto?.blurhash} />
            }
            title={formatName(property)}
            subtitle={joinDetails(formatShortDateRange(startDate, endDate), isolateLtr(ref))}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function MissingBankAccount({ owedAmount }: { owedAmount: number }): ReactElement {
  const { t } = useTranslation('account');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet"
      title={t('deletion.bankTitle')}
      hint={t('deletion.bankHint', { amount: formatMoney(owedAmount) })}
      actionLabel={t('deletion.addBankAccount')}
      onAction={() => navigation.navigate('BankAccount')}
    />
  );
}
