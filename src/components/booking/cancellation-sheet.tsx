import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { BookingRole } from '@/hooks/use-booking';
import {
  type RefundQuote,
  toApiError,
  useCancelBookingMutation,
  useGetRefundQuoteQuery,
} from '@/store/api';

import { AmountCardSkeleton } from './amount-card-skeleton';
import { AmountRow } from './amount-row';

function RefundSummary({ quote, role }: { quote: RefundQuote; role: BookingRole }): ReactElement {
  const { t } = useTranslation('booking');
  if (quote.paidAmount === 0) {
    return <Notice message={t('cancel.unpaid')} />;
  }
  return (
    <Card variant="surface" gap="sm">
      <AmountRow label={t('cancel.paid')} amount={quote.paidAmount} />
      <Divider />
      <AmountRow
        label={t(`cancel.refund.${role}`)}
        amount={quote.refundAmount}
        amountColor={quote.refundAmount > 0 ? 'green' : 'danger'}
        isTotal
      />
      {quote.refundAmount < quote.paidAmount && (
        <Text variant="footnote" color="secondary">
          {t('terms.feeNotRefunded')}
        </Text>
      )}
    </Card>
  );
}

interface CancellationSheetProps {
  bookingId: string;
  role: BookingRole;
  isOpen: boolean;
  onClose: () => void;
}

/** Cancels for exactly the refund that it shows. If that has changed, it shows the new one. */
export function CancellationSheet({
  bookingId: id,
  role,
  isOpen,
  onClose,
}: CancellationSheetProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const query = useGetRefundQuoteQuery({ id }, { skip: !isOpen, refetchOnMountOrArgChange: true });
  const quote = query.error ? undefined : query.data;
  const [cancelBooking, cancellation] = useCancelBookingMutation();

  function handleClose(): void {
    cancellation.reset();
    onClose();
  }

  async function confirmCancellation({ status, refundAmount }: RefundQuote): Promise<void> {
    const cancellationInput = { expectedStatus: status, expectedRefundAmount: refundAmount };
    const { error } = await cancelBooking({ id, cancellationInput });
    if (!error) {
      handleClose();
      showToast(t('cancel.done'), 'success');
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t('cancel.title')}
      message={t(`cancel.message.${role}`)}
      error={cancellation.error && toApiError(cancellation.error).message}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      isDestructive
      isBusy={cancellation.isLoading}
      isConfirmDisabled={!quote || query.isFetching}
      onConfirm={() => quote && confirmCancellation(quote)}
    >
      {quote && <RefundSummary quote={quote} role={role} />}
      {query.error && (
        <Notice
          tone="danger"
          title={t('cancel.refundLoadError')}
          message={toApiError(query.error).message}
          actionLabel={t('common:actions.retry')}
          onAction={query.refetch}
        />
      )}
      {!quote && !query.error && (
        <SkeletonGroup>
          <AmountCardSkeleton rowCount={1} />
        </SkeletonGroup>
      )}
    </ConfirmSheet>
  );
}
