import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { PayoutStatus } from '@/store/api';

export const STATUS_SEALS: Record<PayoutStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'calendar', tone: 'primary' },
  paid: { icon: 'checkCircleFilled', tone: 'success' },
  failed: { icon: 'warningFilled', tone: 'danger' },
};
