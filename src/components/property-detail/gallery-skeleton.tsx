import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FullBleed } from '@/components/ui/full-bleed';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';

import { THUMBNAIL_COUNT } from './photo-strip';

export function GallerySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Column justify="center" isFlexible>
        <FullBleed>
          <Skeleton aspectRatio={4 / 3} radius={0} />
        </FullBleed>
      </Column>
      <Row gap="md" justify="center">
        {Array.from({ length: THUMBNAIL_COUNT }, (_, index) => (
          <Skeleton key={index} width={sizes.button} height={sizes.button} radius={radii.input} />
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1 },
});
