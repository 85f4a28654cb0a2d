import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportOutcome } from '@/components/state/outcome';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { type ExternalBooking, useDeleteExternalBookingMutation } from '@/store/api';

import { ExternalBookingDetails } from './external-booking-details';
import { ExternalBookingFormSheet } from './external-booking-form-sheet';

type BookingAction = 'edit' | 'delete';

interface ExternalBookingSheetProps {
  booking: ExternalBooking;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows an external booking. Its actions replace this sheet with the form or a confirmation. */
export function ExternalBookingSheet({
  booking,
  isOpen,
  onClose,
}: ExternalBookingSheetProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const isOnline = useIsOnline();
  const [action, setAction] = useState<BookingAction>();
  const [deleteBooking, { isLoading: isDeleting }] = useDeleteExternalBookingMutation();

  function startAction(nextAction: BookingAction): void {
    onClose();
    setAction(nextAction);
  }

  function endAction(): void {
    setAction(undefined);
  }

  async function confirmDeletion(): Promise<void> {
    if (await reportOutcome(deleteBooking({ id: booking.id }), t('external.deleted'))) {
      endAction();
    }
  }

  const footer = (
    <ActionBar>
      <Button
        label={t('common:actions.delete')}
        variant="dangerOutline"
        disabled={!isOnline}
        onPress={() => startAction('delete')}
      />
      <Button
        label={t('common:actions.edit')}
        disabled={!isOnline}
        onPress={() => startAction('edit')}
      />
    </ActionBar>
  );

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('legend.external')} footer={footer}>
        <ExternalBookingDetails booking={booking} />
      </Sheet>
      <ExternalBookingFormSheet booking={booking} isOpen={action === 'edit'} onClose={endAction} />
      <ConfirmSheet
        isOpen={action === 'delete'}
        title={t('external.deleteTitle')}
        message={t('external.deleteMessage')}
        confirmLabel={t('external.delete')}
        isDestructive
        isBusy={isDeleting}
        onConfirm={confirmDeletion}
        onClose={endAction}
      />
    </>
  );
}
