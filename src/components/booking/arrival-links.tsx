import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { BookingViewProps } from '@/hooks/use-booking';
import { useOpenDirections } from '@/hooks/use-open-directions';
import { formatPhone } from '@/utils/mobile-number';

/** What each side of a confirmed booking needs on the day: directions and a phone number. */
export function ArrivalLinks({ booking, role }: BookingViewProps): ReactElement {
  const { t } = useTranslation(['booking', 'property']);
  const openDirections = useOpenDirections(booking.property);
  const { phone } = role === 'guest' ? booking.owner : booking.guest;
  const [startCall] = useAsyncAction(
    () => Linking.openURL(`tel:${phone}`),
    t('detail.callUnavailable'),
  );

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
