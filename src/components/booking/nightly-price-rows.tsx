import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/link-button';
import { Row } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { Quote } from '@/store/api';
import { isolateText, joinDetails } from '@/utils/text';

import { AmountRow } from './amount-row';

const COLLAPSED_ROW_COUNT = 5;

export function NightlyPriceRows({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDate } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { nightlyPrices } = quote;
  const visiblePrices = isExpanded ? nightlyPrices : nightlyPrices.slice(0, COLLAPSED_ROW_COUNT);
  const unit = quote.stayType === 'overnight' ? 'night' : 'day';

  return (
    <>
      {visiblePrices.map(({ date, price, kind, label }) => (
        <AmountRow
          key={date}
          label={joinDetails(
            formatDate(date),
            label ? isolateText(label) : t(`price.${unit}.${kind}`),
          )}
          amount={price}
        />
      ))}
      {visiblePrices.length < nightlyPrices.length && (
        <Row>
          <LinkButton
            label={t('price.showAllNights', { total: nightlyPrices.length })}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
    </>
  );
}
