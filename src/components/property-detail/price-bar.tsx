import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { useFormat } from '@/hooks/use-format';
import type { Property, Quote } from '@/store/api';
import { hasDates, type StaySelection } from '@/utils/stay';

function getLowestPrice({ dayUse, fromPrice }: Property, stay: StaySelection): number {
  return stay.stayType === 'day_use' && dayUse
    ? Math.min(dayUse.priceWeekday, dayUse.priceWeekend)
    : fromPrice;
}

interface PriceBarProps {
  property: Property;
  stay: StaySelection;
  quote?: Quote;
  /** The screen's main button. */
  children: ReactNode;
}

/** Shows the stay's total once it is priced, and the lowest price until then. */
export function PriceBar({ property, stay, quote, children }: PriceBarProps): ReactElement {
  const { t } = useTranslation('property');
  const { formatMoney, formatPrice, formatShortDateRange } = useFormat();
  const summary =
    quote && hasDates(stay)
      ? {
          title: formatMoney(quote.total),
          subtitle: t('stayTotal', { dates: formatShortDateRange(stay.startDate, stay.endDate) }),
        }
      : {
          title: t('fromPrice', { price: formatPrice(getLowestPrice(property, stay)) }),
          subtitle: t(`perUnit.${stay.stayType}`),
        };
  return <ActionBar {...summary}>{children}</ActionBar>;
}
