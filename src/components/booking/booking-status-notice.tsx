import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { BookingViewProps } from '@/hooks/use-booking';
import { useFormat } from '@/hooks/use-format';
import type { Refund } from '@/store/api';

import { statusAppearances } from './booking-status-badge';
import { HoldCountdown } from './hold-countdown';
import { RequestCountdownNotice } from './request-countdown';

export function BookingStatusNotice({ booking, role }: BookingViewProps): ReactElement | null {
  const { t } = useTranslation('booking');
  const { status, requestExpiresAt } = booking;

  if (status === 'awaiting_payment') {
    return <HoldCountdown booking={booking} role={role} />;
  }
  if (status === 'requested') {
    return requestExpiresAt ? (
      <RequestCountdownNotice expiresAt={requestExpiresAt} role={role} />
    ) : null;
  }
  return (
    <Notice
      title={t(`status.${role}.${status}`)}
      message={t(`statusHint.${role}.${status}`)}
      {...statusAppearances[status]}
    />
  );
}

export function RefundNotice({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormat();
  return (
    <Notice
      tone={refund.status === 'done' ? 'success' : 'primary'}
      icon="card"
      title={t(`refund.${refund.status}.title`, { amount: formatMoney(refund.amount) })}
      message={t(`refund.${refund.status}.hint`)}
    />
  );
}
