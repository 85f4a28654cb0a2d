import type { PropertyCard, StayType } from '@/store/api';

import type { SearchCriteria } from './search-criteria';

/** Returns the kind of stay that `property.price` is for, in the response to `criteria`. */
export function getPricedStayType(property: PropertyCard, criteria: SearchCriteria = {}): StayType {
  if (property.pricingUnit === 'event') {
    return 'event';
  }
  // A compared property that is unavailable on the searched dates has its nightly price.
  const isUnavailable = criteria.startDate !== undefined && !property.stay;
  return criteria.stayType === 'day_use' && !isUnavailable ? 'day_use' : 'overnight';
}
