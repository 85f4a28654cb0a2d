import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Booking, Quote } from '@/store/api';

import { AmountRow } from './amount-row';
import { NightlyPriceRows } from './nightly-price-rows';

interface PriceBreakdownProps {
  quote: Quote;
  /** Shown below the total. */
  children?: ReactNode;
}

export function PriceBreakdown({ quote, children }: PriceBreakdownProps): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Card variant="surface" gap="sm">
      <NightlyPriceRows quote={quote} />
      <AmountRow label={t('price.subtotal')} amount={quote.subtotal} />
      <AmountRow label={t('price.serviceFee')} amount={quote.serviceFee} />
      <Divider />
      <AmountRow label={t('price.total')} amount={quote.total} isTotal />
      {children}
    </Card>
  );
}

/** The owner's view of a booking's price. */
export function EarningsBreakdown({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormat();
  return (
    <Card gap="sm">
      <NightlyPriceRows quote={booking} />
      <Divider />
      <AmountRow
        label={t('price.ownerEarnings')}
        amount={booking.ownerEarnings}
        amountColor={booking.ownerEarnings > 0 ? 'green' : 'text'}
        isTotal
      />
      <Text variant="footnote" color="secondary">
        {t('price.guestTotal', { amount: formatMoney(booking.total) })}
      </Text>
    </Card>
  );
}
