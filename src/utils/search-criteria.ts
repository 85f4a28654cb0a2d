import type { CountPropertiesApiArg, SearchPropertiesApiArg } from '@/store/api';

/** Decides which properties match. */
export type SearchCriteria = CountPropertiesApiArg;

/** Decides their order. */
export type SearchOrder = Pick<SearchPropertiesApiArg, 'sort' | 'lat' | 'lng'>;

/** The props of a component that edits part of the criteria. */
export interface CriteriaEditorProps {
  criteria: SearchCriteria;
  /** Receives only the changed fields; `undefined` clears a field. */
  onChange: (changes: SearchCriteria) => void;
}

type StayCriteria = Pick<SearchCriteria, 'startDate' | 'endDate' | 'stayType' | 'guests'>;

export function getStayCriteria({
  startDate,
  endDate,
  stayType,
  guests,
}: SearchCriteria): StayCriteria {
  return { startDate, endDate, stayType, guests };
}

/** The server refuses a past `startDate`, which a stored search acquires as time passes. */
export function removePastDates(criteria: SearchCriteria, today: string): SearchCriteria {
  const isPast = criteria.startDate !== undefined && criteria.startDate < today;
  return isPast ? { ...criteria, startDate: undefined, endDate: undefined } : criteria;
}

/** Day use occupies one date, so switching it also clears `endDate`. */
export function getDayUseChanges(isDayUse: boolean): SearchCriteria {
  return { stayType: isDayUse ? 'day_use' : undefined, endDate: undefined };
}

/** Adds or removes `item`. An empty list becomes undefined, so that equal criteria share a cache key. */
export function toggleItem<Item>(items: Item[] | undefined, item: Item): Item[] | undefined {
  if (!items?.includes(item)) {
    return [...(items ?? []), item];
  }
  return items.length > 1 ? items.filter((other) => other !== item) : undefined;
}
