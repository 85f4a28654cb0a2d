import type { PropertyCard, StayType } from '@/store/api';

/** Returns the kind of stay that `property.price` is for, in a search for `searchedStayType`. */
export function getPricedStayType(property: PropertyCard, searchedStayType?: StayType): StayType {
  return property.pricingUnit === 'event' ? 'event' : (searchedStayType ?? 'overnight');
}
