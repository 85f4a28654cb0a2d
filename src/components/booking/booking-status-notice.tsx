import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { BookingViewProps } from '@/hooks/use-booking';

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
