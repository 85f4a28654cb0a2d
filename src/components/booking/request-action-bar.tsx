import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reportSuccess } from '@/components/state/outcome';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/stack';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  type Booking,
  toApiError,
  useApproveBookingMutation,
  useDeclineBookingMutation,
} from '@/store/api';
import { isolateText } from '@/utils/text';

export function RequestActionBar({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const [approveBooking] = useApproveBookingMutation();
  const [declineBooking, decline] = useDeclineBookingMutation();
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);
  const { id } = booking;

  const [acceptRequest, isAccepting] = useAsyncAction(async () => {
    await approveBooking({ id }).unwrap();
    reportSuccess(t('request.accepted'));
  });

  function closeDeclineSheet(): void {
    decline.reset();
    setIsDeclineSheetOpen(false);
  }

  return (
    <>
      <ActionBar>
        <Row gap="md" align="stretch">
          <Button
            label={t('request.decline')}
            variant="dangerOutline"
            disabled={!isOnline || isAccepting}
            onPress={() => setIsDeclineSheetOpen(true)}
            style={styles.declineButton}
          />
          <Button
            label={t('request.accept')}
            isBusy={isAccepting}
            disabled={!isOnline || !booking.allowedActions.includes('approve')}
            onPress={acceptRequest}
            style={styles.acceptButton}
          />
        </Row>
      </ActionBar>
      <ConfirmSheet
        isOpen={isDeclineSheetOpen && !decline.isSuccess}
        onClose={closeDeclineSheet}
        title={t('request.declineTitle')}
        message={t('request.declineMessage', { name: isolateText(booking.guest.displayName) })}
        error={decline.error && toApiError(decline.error).message}
        confirmLabel={t('request.declineConfirm')}
        cancelLabel={t('request.keep')}
        isDestructive
        isBusy={decline.isLoading}
        onConfirm={() => declineBooking({ id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  declineButton: { flex: 1 },
  acceptButton: { flex: 2 },
});
