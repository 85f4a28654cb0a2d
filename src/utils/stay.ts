import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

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

/** The query string of a share link becomes route parameters, so `text` can be anything. */
function isIsoDate(text?: string): text is string {
  return typeof text === 'string' && /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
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
  if (!isIsoDate(startDate) || startDate < today) {
    return createEmptyStay(stayType);
  }
  if (stayType !== 'overnight') {
    return { stayType, startDate, endDate: startDate };
  }
  if (!isIsoDate(endDate)) {
    return { stayType, startDate, endDate: undefined };
  }
  // A search for one date means that night.
  return {
    stayType,
    startDate,
    endDate: endDate > startDate ? endDate : addDaysToDate(startDate, 1),
  };
}
