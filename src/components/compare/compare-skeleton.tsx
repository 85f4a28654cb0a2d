import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radii, spacing } from '@/constants/theme';
import { MAX_COMPARED_COUNT } from '@/store/search-slice';

import { COMPARE_PHOTO_HEIGHT, CompareGridRow } from './compare-grid';

const ROW_COUNT = 10;
const LABEL_WIDTH = 64;

function repeatCell(cell: ReactElement): ReactElement[] {
  return Array.from({ length: MAX_COMPARED_COUNT }, (_, columnIndex) => (
    <Column key={columnIndex} align="center" style={styles.cell}>
      {cell}
    </Column>
  ));
}

export function CompareSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xl" style={styles.skeleton}>
      <CompareGridRow
        cells={repeatCell(<Skeleton height={COMPARE_PHOTO_HEIGHT} radius={radii.row} />)}
      />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <CompareGridRow
          key={rowIndex}
          label={<Skeleton width={LABEL_WIDTH} />}
          cells={repeatCell(<Skeleton width="70%" />)}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm },
  cell: { paddingHorizontal: spacing.xxs },
});
