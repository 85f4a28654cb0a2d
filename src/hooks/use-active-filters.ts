import { useTranslation } from 'react-i18next';

import { type SearchCriteria, toggleItem } from '@/utils/search-criteria';

import { useFormat } from './use-format';

interface ActiveFilter {
  label: string;
  /** The changes to the criteria that remove this filter. */
  removal: SearchCriteria;
}

/** Lists the filters in `criteria`, except location, dates and guests, which the header shows. */
export function useActiveFilters(criteria: SearchCriteria): ActiveFilter[] {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatPrice } = useFormat();
  const { type: types = [], amenities = [], minPrice, maxPrice, minRating, minBedrooms } = criteria;
  const filters: ActiveFilter[] = [];

  function addFilter(label: string, removal: SearchCriteria): void {
    filters.push({ label, removal });
  }

  for (const type of types) {
    addFilter(t(`vocabulary:propertyTypePlural.${type}`), { type: toggleItem(types, type) });
  }
  if (minPrice !== undefined) {
    addFilter(t('filters.priceFrom', { price: formatPrice(minPrice) }), { minPrice: undefined });
  }
  if (maxPrice !== undefined) {
    addFilter(t('filters.priceUpTo', { price: formatPrice(maxPrice) }), { maxPrice: undefined });
  }
  if (criteria.stayType) {
    addFilter(t(`vocabulary:stayType.${criteria.stayType}`), { stayType: undefined });
  }
  if (criteria.familiesOnly) {
    addFilter(t('filters.familiesOnly'), { familiesOnly: undefined });
  }
  if (minBedrooms) {
    const bedrooms = t('vocabulary:count.bedrooms', { count: minBedrooms });
    addFilter(t('filters.minBedrooms', { bedrooms }), { minBedrooms: undefined });
  }
  if (minRating) {
    addFilter(t('filters.ratedAtLeast', { rating: minRating }), { minRating: undefined });
  }
  for (const amenity of amenities) {
    addFilter(t(`vocabulary:amenity.${amenity}`), { amenities: toggleItem(amenities, amenity) });
  }
  return filters;
}
