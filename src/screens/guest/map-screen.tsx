import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResultMap } from '@/components/map/result-map';
import { SearchHeader } from '@/components/search/search-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useSearchSheet } from '@/hooks/use-search-sheet';
import { type MapCamera, OMAN_BOUNDS } from '@/services/map';
import { useListMapPinsQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { criteriaChanged } from '@/store/search-slice';
import { fitCamera } from '@/utils/mercator';
import type { SearchCriteria } from '@/utils/search-criteria';

/** The fraction of the window in which fitted pins stay clear of the header, controls and edges. */
const FITTED_FRACTION = { width: 0.65, height: 0.5 };

/** Fits a camera to the matches of `criteria`, if they name a location or contain text. */
function useResultCamera(criteria: SearchCriteria): { camera?: MapCamera; isLoading: boolean } {
  const { width, height } = useWindowDimensions();
  const hasLocation = Boolean(criteria.governorate ?? criteria.q);
  const { currentData, error } = useListMapPinsQuery(
    hasLocation ? { ...criteria, ...OMAN_BOUNDS } : skipToken,
  );
  const size = { width: width * FITTED_FRACTION.width, height: height * FITTED_FRACTION.height };
  return {
    camera: currentData?.items.length ? fitCamera(currentData.items, size) : undefined,
    isLoading: hasLocation && !currentData && !error,
  };
}

export function MapScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const criteria = useSearchCriteria();
  const { camera, isLoading } = useResultCamera(criteria);

  function changeCriteria(nextCriteria: SearchCriteria): void {
    dispatch(criteriaChanged(nextCriteria));
  }

  const { searchSheet, openSearchSheet } = useSearchSheet(criteria, changeCriteria);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {isLoading ? (
        <SkeletonGroup style={StyleSheet.absoluteFill}>
          <Skeleton height={height} radius={0} />
        </SkeletonGroup>
      ) : (
        // The key applies the new initial camera when the searched location changes.
        <ResultMap
          key={[criteria.q, criteria.governorate, criteria.wilayat].join()}
          criteria={criteria}
          resultCamera={camera}
        />
      )}
      <SearchHeader
        criteria={criteria}
        onSubmit={changeCriteria}
        onOpenSearch={() => openSearchSheet('where')}
        isOnMap
      />
      {searchSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
