import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/context';
import type { Booking, Property, PropertySummary } from '@/store/api';
import { splitCost } from '@/utils/cost-split';
import { getMapUrl } from '@/utils/map-links';

import { useFormat } from './use-format';

export interface StayPlan extends Pick<Booking, 'startDate' | 'endDate' | 'checkInAt' | 'total'> {
  property: Property | PropertySummary;
}

/** Returns a function that shares the property, dates, map link and each payer's share as text. */
export function useSharePlan(plan: StayPlan, payerCount: number): () => Promise<void> {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const format = useFormat();
  const { shareSheet } = useServices();

  return () => {
    const shareLines = splitCost(plan.total, payerCount).map((share) =>
      t('split.planShare', {
        people: t('vocabulary:count.people', { count: share.payerCount }),
        amount: format.formatMoney(share.amount),
      }),
    );
    return shareSheet.shareText(
      t('split.plan', {
        name: format.formatName(plan.property),
        location: format.formatLocation(plan.property),
        dates: format.formatDateRange(plan.startDate, plan.endDate),
        time: format.formatInstantTime(plan.checkInAt),
        mapUrl: getMapUrl(plan.property),
        total: format.formatMoney(plan.total),
        shares: shareLines.join('\n'),
      }),
    );
  };
}
