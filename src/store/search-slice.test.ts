import type { SearchCriteria } from '@/utils/search-criteria';

import { comparedItemAdded, criteriaChanged, searchRecorded, searchSlice } from './search-slice';

function recordSearches(...searches: SearchCriteria[]) {
  const actions = searches.map((criteria) => searchRecorded({ criteria }));
  const state = actions.reduce(searchSlice.reducer, searchSlice.getInitialState());
  return state.recentSearches.map((search) => search.criteria);
}

describe('recent searches', () => {
  it('keeps the latest six, newest first', () => {
    const searches = recordSearches(...[...'abcdefg'].map((q) => ({ q })));

    expect(searches.map(({ q }) => q)).toEqual([...'gfedcb']);
  });

  it('replaces an earlier search for the same location', () => {
    const searches = recordSearches({ governorate: 'OM-DA' }, { governorate: 'OM-DA', guests: 6 });

    expect(searches).toEqual([{ governorate: 'OM-DA', guests: 6 }]);
  });

  it('ignores a search without text, type, location, dates or guests', () => {
    expect(recordSearches({ minRating: 4 })).toEqual([]);
  });
});

describe('the compared items', () => {
  const state = searchSlice.reducer(undefined, comparedItemAdded({ propertyId: 'property-1' }));

  it('are kept when a filter changes', () => {
    const { comparedItems } = searchSlice.reducer(state, criteriaChanged({ guests: 6 }));

    expect(comparedItems).toHaveLength(1);
  });

  it('are cleared when the search switches to day use', () => {
    const { comparedItems } = searchSlice.reducer(state, criteriaChanged({ stayType: 'day_use' }));

    expect(comparedItems).toEqual([]);
  });
});
