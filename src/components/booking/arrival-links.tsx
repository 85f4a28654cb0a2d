import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { BookingViewProps } from '@/hooks/use-booking';
import { useOpenDirections } from '@/hooks/use-open-directions';
import { useStartCall } from '@/hooks/use-start-call';
import { formatPhone } from '@/utils/mobile-number';

/** What each side of a confirmed booking needs on the day: directions and a phone number. */
export function ArrivalLinks({ booking, role }: BookingViewProps): ReactElement {
  const { t } = useTranslation(['booking', 'property']);
  const openDirections = useOpenDirections(booking.property);
  const { phone } = role === 'guest' ? booking.owner : booking.guest;
  const startCall = useStartCall(phone);

  return (
    <ListGroup>
      {role === 'guest' && (
        <ListRow
          icon="pinFilled"
          title={t('property:location.directions')}
          onPress={openDirections}
        />
      )}
      {phone ? (
        <ListRow
          icon="phone"
          tone="green"
          title={t(`detail.call.${role}`)}
          subtitle={formatPhone(phone)}
          onPress={startCall}
        />
      ) : null}
    </ListGroup>
  );
}
