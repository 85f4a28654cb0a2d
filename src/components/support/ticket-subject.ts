import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Ticket, TicketCategory } from '@/store/api';

export const CATEGORY_SEALS: Record<TicketCategory, { icon: IconName; tone: Tone }> = {
  inquiry: { icon: 'chatFilled', tone: 'primary' },
  payment_technical: { icon: 'walletFilled', tone: 'green' },
  complaint: { icon: 'flagFilled', tone: 'orange' },
  suggestion: { icon: 'starFilled', tone: 'pink' },
};

/** Returns what a ticket reports, or undefined if it is not a report. */
export function getReportKind({
  propertyId,
  reviewId,
}: Pick<Ticket, 'propertyId' | 'reviewId'>): 'listing' | 'review' | undefined {
  if (reviewId) {
    return 'review';
  }
  return propertyId ? 'listing' : undefined;
}
