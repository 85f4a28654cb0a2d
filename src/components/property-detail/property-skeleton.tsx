import type { ReactElement } from 'react';

import { FullBleed } from '@/components/ui/full-bleed';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';

export function PropertySkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="lg">
      <FullBleed>
        <Skeleton aspectRatio={3 / 2} radius={0} />
      </FullBleed>
      <Column gap="sm">
        <Skeleton width="70%" height={spacing.xl} />
        <Skeleton width="50%" />
      </Column>
      <Skeleton aspectRatio={5} />
      <Row gap="md">
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
        <Column gap="sm" isFlexible>
          <Skeleton width="50%" />
          <Skeleton width="35%" height={spacing.md} />
        </Column>
      </Row>
      <Skeleton />
      <Skeleton width="80%" />
    </SkeletonGroup>
  );
}
