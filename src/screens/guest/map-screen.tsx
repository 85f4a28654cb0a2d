import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedResultMap } from '@/components/map/fitted-result-map';
import { SearchHeader } from '@/components/search/search-header';
import { Column } from '@/components/ui/stack';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useSearchSheet } from '@/hooks/use-search-sheet';
import { useAppDispatch } from '@/store/hooks';
import { criteriaChanged } from '@/store/search-slice';
import type { SearchCriteria } from '@/utils/search-criteria';

export function MapScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const criteria = useSearchCriteria();

  function changeCriteria(nextCriteria: SearchCriteria): void {
    dispatch(criteriaChanged(nextCriteria));
  }

  const { searchSheet, openSearchSheet } = useSearchSheet(criteria, changeCriteria);

  return (
    <Column isFlexible style={{ paddingTop: top }}>
      <FittedResultMap
        // The key fits the camera again when the searched location changes.
        key={[criteria.q, criteria.governorate, criteria.wilayat].join()}
        criteria={criteria}
      />
      <SearchHeader
        criteria={criteria}
        onSubmit={changeCriteria}
        onOpenSearch={() => openSearchSheet('where')}
        isOnMap
      />
      {searchSheet}
    </Column>
  );
}
