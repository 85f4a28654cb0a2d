import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { MUSCAT_CAMERA, OMAN_BOUNDS } from '@/services/map';
import { useListMapPinsQuery } from '@/store/api';
import { fitCamera } from '@/utils/mercator';
import type { SearchCriteria } from '@/utils/search-criteria';

import { MapControls } from './map-controls';
import { PinsLoadingNotice } from './map-notice';
import { ResultMap } from './result-map';
import { useUncoveredArea } from './use-uncovered-area';

/**
 * Starts at the matches of `criteria` if they name a location or contain text, and otherwise at
 * Muscat. A later change of `criteria` keeps the camera.
 */
export function FittedResultMap({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const area = useUncoveredArea();
  const [initialCriteria] = useState(criteria);
  const hasLocation = Boolean(initialCriteria.governorate ?? initialCriteria.q);
  const { currentData: pinList, error } = useListMapPinsQuery(
    hasLocation ? { ...initialCriteria, ...OMAN_BOUNDS } : skipToken,
  );

  if (hasLocation && !pinList && !error) {
    return (
      <>
        <SkeletonGroup style={StyleSheet.absoluteFill}>
          <Skeleton height={height} radius={0} />
        </SkeletonGroup>
        <MapControls bottomInset={bottom} notice={<PinsLoadingNotice />} />
      </>
    );
  }
  const initialCamera = pinList?.items.length ? fitCamera(pinList.items, area) : MUSCAT_CAMERA;
  return <ResultMap criteria={criteria} initialCamera={initialCamera} />;
}
