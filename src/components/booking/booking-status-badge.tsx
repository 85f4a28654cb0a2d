import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { BookingRole } from '@/hooks/use-booking';
import type { BookingStatus } from '@/store/api';

export const statusAppearances: Record<BookingStatus, { tone: Tone; icon?: IconName }> = {
  requested: { tone: 'primary' },
  awaiting_payment: { tone: 'warning' },
  confirmed: { tone: 'success', icon: 'checkCircleFilled' },
  completed: { tone: 'neutral', icon: 'checkCircle' },
  declined: { tone: 'neutral' },
  expired: { tone: 'neutral', icon: 'clock' },
  cancelled_guest: { tone: 'danger', icon: 'close' },
  cancelled_owner: { tone: 'danger', icon: 'close' },
};

interface BookingStatusBadgeProps {
  status: BookingStatus;
  role: BookingRole;
}

export function BookingStatusBadge({ status, role }: BookingStatusBadgeProps): ReactElement {
  const { t } = useTranslation('booking');
  return <Badge label={t(`status.${role}.${status}`)} {...statusAppearances[status]} />;
}
