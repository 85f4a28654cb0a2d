import type { Property, StayType } from '@/store/api';

import type { DateSelection } from './date-selection';
import { addDaysToDate } from './dates';

/** The guest's choice so far. It lacks dates until they are picked. */
export interface StaySelection extends DateSelection {
  stayType: StayType;
}

export type Stay = Required<StaySelection>;

type StayOptions = Pick<Property, 'pricingUnit' | 'dayUse'>;

export function hasDates(stay: StaySelection): stay is Stay {
  return stay.startDate !== undefined && stay.endDate !== undefined;
}

/** The dates are explicit, because `setParams` keeps a parameter that is omitted. */
export function createEmptyStay(stayType: StayType): StaySelection {
  return { stayType, startDate: undefined, endDate: undefined };
}

function resolveStayType(property: StayOptions, requestedType?: StayType): StayType {
  if (property.pricingUnit === 'event') {
    return 'event';
  }
  return requestedType === 'day_use' && property.dayUse ? 'day_use' : 'overnight';
}

/** Adapts the stay from a search, a notification or an earlier booking to what `property` offers. */
export function resolveStay(
  property: StayOptions,
  requested: Partial<StaySelection>,
  today: string,
): StaySelection {
  const stayType = resolveStayType(property, requested.stayType);
  const { startDate, endDate } = requested;
  if (!startDate || startDate < today) {
    return createEmptyStay(stayType);
  }
  if (stayType !== 'overnight') {
    return { stayType, startDate, endDate: startDate };
  }
  if (!endDate) {
    return { stayType, startDate, endDate: undefined };
  }
  // A search for one date means that night.
  return {
    stayType,
    startDate,
    endDate: endDate > startDate ? endDate : addDaysToDate(startDate, 1),
  };
}
