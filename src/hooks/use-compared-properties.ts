import { useEffect, useState } from 'react';

import { type ComparedProperty, useListPropertiesByIdQuery } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { comparedItemRemoved, selectComparedItems } from '@/store/search-slice';
import { getStayCriteria, type SearchCriteria } from '@/utils/search-criteria';

import type { QueryResult } from './use-paged-list';

/** Loads the properties that are selected for comparison, priced for the stay in `criteria`. */
export function useComparedProperties(criteria: SearchCriteria): QueryResult<ComparedProperty[]> {
  const dispatch = useAppDispatch();
  const selectedIds = useAppSelector(selectComparedItems).map((item) => item.propertyId);
  // The selection only shrinks while the comparison is open, so a removal needs no new request.
  const [ids] = useState(selectedIds);
  // Without dates, `guests` would only replace the day-use price of a small property with its nightly one.
  const guests = criteria.startDate ? criteria.guests : undefined;
  const query = useListPropertiesByIdQuery(
    { ids, ...getStayCriteria(criteria), guests },
    { skip: ids.length === 0 },
  );
  const loadedProperties = query.currentData?.items;

  // An unpublished property has no column and no card, so the user could not deselect it.
  useEffect(() => {
    const unpublishedIds = ids.filter((id) =>
      loadedProperties?.every(({ card }) => card.id !== id),
    );
    unpublishedIds.forEach((id) => dispatch(comparedItemRemoved(id)));
  }, [dispatch, ids, loadedProperties]);

  const properties = ids.length === 0 ? [] : loadedProperties;
  return { ...query, currentData: properties?.filter(({ card }) => selectedIds.includes(card.id)) };
}
