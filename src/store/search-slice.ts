import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getStayCriteria, type SearchCriteria, type SearchOrder } from '@/utils/search-criteria';

import type { CardPhoto, Governorate } from './api';

export const MAX_COMPARED_COUNT = 3;
export const MIN_COMPARED_COUNT = 2;
const MAX_RECENT_SEARCH_COUNT = 6;

export interface Search {
  criteria: SearchCriteria;
  order?: SearchOrder;
}

interface RecentSearch {
  criteria: SearchCriteria;
  photo?: CardPhoto;
}

interface ComparedItem {
  propertyId: string;
  photo?: CardPhoto;
}

interface SearchState extends Required<Search> {
  /** Limits the sections of Home and the searches that start there. */
  homeGovernorate?: Governorate;
  recentSearches: RecentSearch[];
  comparedItems: ComparedItem[];
}

const initialState: SearchState = {
  criteria: {},
  order: {},
  recentSearches: [],
  comparedItems: [],
};

/** Searches with equal keys have the same title, so only the latest of them is kept. */
export function getRecentSearchKey({ q, type, governorate, wilayat }: SearchCriteria): string {
  return JSON.stringify([q, type, governorate, wilayat]);
}

function replaceCriteria(state: SearchState, criteria: SearchCriteria): void {
  // A property that was selected in an overnight search may have no day-use price to compare.
  if (criteria.stayType === 'day_use' && state.criteria.stayType !== 'day_use') {
    state.comparedItems = [];
  }
  state.criteria = criteria;
}

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchStarted: (state, { payload }: PayloadAction<Search>) => {
      replaceCriteria(state, payload.criteria);
      state.order = payload.order ?? {};
    },
    criteriaChanged: (state, { payload }: PayloadAction<SearchCriteria>) => {
      replaceCriteria(state, payload);
    },
    orderChanged: (state, { payload }: PayloadAction<SearchOrder>) => {
      state.order = payload;
    },
    homeGovernorateChanged: (state, { payload }: PayloadAction<Governorate | undefined>) => {
      state.homeGovernorate = payload;
    },
    searchRecorded: (state, { payload }: PayloadAction<RecentSearch>) => {
      const key = getRecentSearchKey(payload.criteria);
      const hasStayCriteria = Object.values(getStayCriteria(payload.criteria)).some(Boolean);
      if (key === getRecentSearchKey({}) && !hasStayCriteria) {
        return;
      }
      const otherSearches = state.recentSearches.filter(
        ({ criteria }) => getRecentSearchKey(criteria) !== key,
      );
      state.recentSearches = [payload, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared: (state) => {
      state.recentSearches = [];
    },
    comparedItemAdded: (state, { payload }: PayloadAction<ComparedItem>) => {
      state.comparedItems.push(payload);
    },
    comparedItemRemoved: (state, { payload: propertyId }: PayloadAction<string>) => {
      state.comparedItems = state.comparedItems.filter((item) => item.propertyId !== propertyId);
    },
    comparisonCleared: (state) => {
      state.comparedItems = [];
    },
  },
  selectors: {
    selectCriteria: (state) => state.criteria,
    selectOrder: (state) => state.order,
    selectHomeGovernorate: (state) => state.homeGovernorate,
    selectRecentSearches: (state) => state.recentSearches,
    selectComparedItems: (state) => state.comparedItems,
    selectIsCompared: (state, propertyId: string) =>
      state.comparedItems.some((item) => item.propertyId === propertyId),
  },
});

export const {
  comparedItemAdded,
  comparedItemRemoved,
  comparisonCleared,
  criteriaChanged,
  homeGovernorateChanged,
  orderChanged,
  recentSearchesCleared,
  searchRecorded,
  searchStarted,
} = searchSlice.actions;

export const {
  selectComparedItems,
  selectCriteria,
  selectHomeGovernorate,
  selectIsCompared,
  selectOrder,
  selectRecentSearches,
} = searchSlice.selectors;
