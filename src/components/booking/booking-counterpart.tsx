import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { PersonRow } from '@/components/ui/person-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UserText } from '@/components/ui/user-text';
import type { BookingViewProps } from '@/hooks/use-booking';
import { useStayLength } from '@/hooks/use-stay-length';
import { joinDetails } from '@/utils/text';

import { ChatButton } from './chat-button';

/** The other side of the booking, and the note that the guest wrote to the owner. */
export function BookingCounterpart({ booking, role }: BookingViewProps): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const stayLength = useStayLength(booking);
  const guests = t('vocabulary:count.guests', { count: booking.guests });
  const counterpart =
    role === 'guest'
      ? { name: booking.owner.displayName, detail: t('detail.host') }
      : { name: booking.guest.displayName, detail: joinDetails(guests, stayLength) };

  return (
    <Column gap="md">
      <PersonRow {...counterpart}>
        {booking.allowedActions.includes('chat') && (
          <ChatButton conversationInput={{ bookingId: booking.id }} />
        )}
      </PersonRow>
      {booking.note !== '' && (
        <Card variant="surface">
          {role === 'guest' && (
            <Text variant="footnote" color="secondary">
              {t('detail.ownNote')}
            </Text>
          )}
          <UserText variant="label">{booking.note}</UserText>
        </Card>
      )}
    </Column>
  );
}
