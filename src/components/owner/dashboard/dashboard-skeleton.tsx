import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';

import { PAYOUT_CARD_HEIGHT } from './payout-card';
import { TILE_PHOTO_SIZE } from './property-carousel';

function GuestSectionSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Skeleton width="40%" height={sizes.mark} />
      <Card padding="md">
        <Row gap="md">
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
          <Column gap="sm" isFlexible>
            <Skeleton width="50%" />
            <Skeleton width="75%" />
          </Column>
        </Row>
      </Card>
    </Column>
  );
}

export function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="section">
      <Skeleton height={PAYOUT_CARD_HEIGHT} radius={radii.sheet} />
      <GuestSectionSkeleton />
      <GuestSectionSkeleton />
      <Column gap="lg">
        <Skeleton width="35%" height={sizes.mark} />
        <Row gap="md">
          <Column isFlexible>
            <Skeleton height={TILE_PHOTO_SIZE.height} radius={radii.row} />
          </Column>
          <Column isFlexible>
            <Skeleton height={TILE_PHOTO_SIZE.height} radius={radii.row} />
          </Column>
        </Row>
      </Column>
    </SkeletonGroup>
  );
}
