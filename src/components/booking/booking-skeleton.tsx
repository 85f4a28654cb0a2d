import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii } from '@/constants/theme';

import { BOOKING_PHOTO_SIZE } from './booking-card';

export function BookingCardSkeleton(): ReactElement {
  return (
    <Card padding="md">
      <Row gap="md">
        <Skeleton width={BOOKING_PHOTO_SIZE} aspectRatio={1} radius={radii.row} />
        <Column gap="md" isFlexible>
          <Skeleton width="45%" />
          <Skeleton width="85%" />
          <Skeleton width="60%" />
        </Column>
      </Row>
    </Card>
  );
}

/** The shape of a screen with a property, its stay and a price breakdown. */
export function BookingSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="lg">
      <BookingCardSkeleton />
      <Skeleton aspectRatio={3} />
      <Skeleton aspectRatio={1.8} />
    </SkeletonGroup>
  );
}
