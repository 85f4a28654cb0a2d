import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';

import { Skeleton } from './skeleton';
import { Column, Row } from './stack';

interface RowSkeletonsProps {
  rowCount: number;
  pictureSize?: number;
}

/** The placeholders of rows that have a picture and two lines of text. */
export function RowSkeletons({
  rowCount,
  pictureSize = sizes.touchTarget,
}: RowSkeletonsProps): ReactElement {
  return (
    <Column>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={pictureSize} height={pictureSize} radius={radii.row} />
          <Column gap="sm" isFlexible>
            <Skeleton width="50%" />
            <Skeleton width="85%" height={spacing.md} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
