import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { PropertyCard } from '@/store/api';
import { getPricedStayType } from '@/utils/property-card';
import type { SearchCriteria } from '@/utils/search-criteria';

export interface PropertyCardProps {
  property: PropertyCard;
  /** The search that found `property`. */
  criteria?: SearchCriteria;
}

/** "From OMR 40 / night". The price of a matched stay is its average, so it has no "From". */
export function CardPrice({
  property,
  criteria,
  isOnPhoto = false,
}: PropertyCardProps & { isOnPhoto?: boolean }): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatPrice } = useFormat();
  const unit = t(`vocabulary:perUnit.${getPricedStayType(property, criteria)}`);
  return (
    <Text variant={isOnPhoto ? 'footnote' : 'label'} color={isOnPhoto ? 'inverse' : 'secondary'}>
      {!isOnPhoto && !property.stay && `${t('card.from')} `}
      <Text
        variant={isOnPhoto ? 'label' : 'subheading'}
        weight="bold"
        color={isOnPhoto ? 'inverse' : 'text'}
      >
        {formatPrice(property.price)}
      </Text>
      {` /\u00a0${unit}`}
    </Text>
  );
}

/** The total of the matched stay, with the service fee. */
export function CardTotal({ property: { stay } }: PropertyCardProps): ReactElement | null {
  const { t } = useTranslation('search');
  const { formatMoney } = useFormat();
  if (!stay) {
    return null;
  }
  return (
    <Text variant="caption" color="secondary">
      {t('card.total', { amount: formatMoney(stay.total) })}
    </Text>
  );
}
