import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { BookingViewProps } from '@/hooks/use-booking';
import { useIsOnline } from '@/hooks/use-is-online';

import { CancellationSheet } from './cancellation-sheet';

export function BookingMenu({ booking, role }: BookingViewProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canCancel = booking.allowedActions.includes('cancel');

  return (
    <>
      <ListGroup>
        <ListRow
          icon="supportFilled"
          tone="orange"
          title={t('detail.getHelp')}
          onPress={() => navigation.navigate('NewTicket', { bookingId: booking.id })}
        />
        {canCancel && (
          <ListRow
            icon="close"
            title={t('cancel.action')}
            isDestructive
            disabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      <CancellationSheet
        bookingId={booking.id}
        role={role}
        isOpen={isSheetOpen && canCancel}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
