import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { MUSCAT_CAMERA, OMAN_BOUNDS } from '@/services/map';
import { useListMapPinsQuery } from '@/store/api';
import { fitCamera } from '@/utils/mercator';
import type { SearchCriteria } from '@/utils/search-criteria';

import { ResultMap } from './result-map';

/** The fraction of the window in which fitted pins stay clear of the header, controls and edges. */
const FITTED_FRACTION = { width: 0.65, height: 0.5 };

/**
 * Starts at the matches of `criteria` if they name a location or contain text, and otherwise at
 * Muscat. A later change of `criteria` keeps the camera.
 */
export function FittedResultMap({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [initialCriteria] = useState(criteria);
  const hasLocation = Boolean(initialCriteria.governorate ?? initialCriteria.q);
  const { currentData: pinList, error } = useListMapPinsQuery(
    hasLocation ? { ...initialCriteria, ...OMAN_BOUNDS } : skipToken,
  );

  if (hasLocation && !pinList && !error) {
    return (
      <SkeletonGroup style={StyleSheet.absoluteFill}>
        <Skeleton height={height} radius={0} />
      </SkeletonGroup>
    );
  }
  const size = { width: width * FITTED_FRACTION.width, height: height * FITTED_FRACTION.height };
  const initialCamera = pinList?.items.length ? fitCamera(pinList.items, size) : MUSCAT_CAMERA;
  return <ResultMap criteria={criteria} initialCamera={initialCamera} />;
}
