import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/owner/call-button';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { PersonRow } from '@/components/ui/person-row';
import { UserText } from '@/components/ui/user-text';
import { useFormat } from '@/hooks/use-format';
import type { ExternalBooking } from '@/store/api';
import { formatPhone } from '@/utils/mobile-number';
import { countDates } from '@/utils/owner-calendar';

export function ExternalBookingDetails({ booking }: { booking: ExternalBooking }): ReactElement {
  const { t } = useTranslation(['calendar', 'vocabulary']);
  const { formatDateRange, formatMoney } = useFormat();
  const { amount, fromDate, guestName, note, phone, toDate } = booking;
  return (
    <>
      <PersonRow name={guestName} detail={phone ? formatPhone(phone) : t('external.noPhone')}>
        {phone ? <CallButton name={guestName} phone={phone} /> : null}
      </PersonRow>
      <ListGroup>
        <ListRow
          icon="calendarFilled"
          tone="pink"
          title={formatDateRange(fromDate, toDate)}
          subtitle={t('vocabulary:count.days', { count: countDates(booking) })}
        />
        {amount !== undefined && (
          <ListRow
            icon="walletFilled"
            tone="green"
            title={formatMoney(amount)}
            subtitle={t('external.paidDirectly')}
          />
        )}
      </ListGroup>
      {note ? (
        <Card variant="surface">
          <UserText variant="label" selectable>
            {note}
          </UserText>
        </Card>
      ) : null}
    </>
  );
}
