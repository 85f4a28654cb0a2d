import type { ColorName } from '@/constants/theme';
import type { PayoutMonth, PayoutStatus } from '@/store/api';

interface MonthSegment {
  status: PayoutStatus;
  amount: number;
  color: ColorName;
}

/** Returns the parts of a month's bar, from the bottom up. */
export function listMonthSegments({ paidAmount, scheduledAmount }: PayoutMonth): MonthSegment[] {
  return [
    { status: 'paid', amount: paidAmount, color: 'primary' },
    { status: 'scheduled', amount: scheduledAmount, color: 'primarySoft' },
  ];
}

export function getMonthTotal({ paidAmount, scheduledAmount }: PayoutMonth): number {
  return paidAmount + scheduledAmount;
}
