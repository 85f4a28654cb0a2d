import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';

import { AmountCardSkeleton } from './amount-card-skeleton';
import { BADGE_SIZE } from './confirmation-badge';
import { PropertyHeadingSkeleton } from './property-heading';

const NOTICE_HEIGHT = 64;

function LabelledValueSkeleton(): ReactElement {
  return (
    <Column gap="sm" isFlexible>
      <Skeleton width="40%" />
      <Skeleton width="65%" />
    </Column>
  );
}

function FieldSkeleton(): ReactElement {
  return (
    <Row>
      <LabelledValueSkeleton />
      <Skeleton width="20%" />
    </Row>
  );
}

function StayCardSkeleton(): ReactElement {
  return (
    <Card gap="lg">
      <PropertyHeadingSkeleton />
      <Divider />
      <Row gap="xl">
        <LabelledValueSkeleton />
        <LabelledValueSkeleton />
      </Row>
    </Card>
  );
}

export function BookingFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="lg">
      <PropertyHeadingSkeleton />
      <Card gap="lg">
        <FieldSkeleton />
        <Divider />
        <FieldSkeleton />
        <Divider />
        <Skeleton width="60%" />
      </Card>
      <AmountCardSkeleton />
    </SkeletonGroup>
  );
}

export function PaymentSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={NOTICE_HEIGHT} radius={radii.row} />
      <StayCardSkeleton />
      <AmountCardSkeleton />
    </SkeletonGroup>
  );
}

export function ConfirmationSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xl">
      <Column gap="md" align="center">
        <Skeleton width={BADGE_SIZE} aspectRatio={1} radius={radii.full} />
        <Skeleton width="55%" />
        <Skeleton width="75%" />
      </Column>
      <StayCardSkeleton />
    </SkeletonGroup>
  );
}

export function BookingDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={NOTICE_HEIGHT} radius={radii.row} />
      <Row gap="md">
        <Skeleton width={sizes.touchTarget} aspectRatio={1} radius={radii.full} />
        <LabelledValueSkeleton />
        <Skeleton width="28%" height={sizes.touchTarget} radius={radii.full} />
      </Row>
      <StayCardSkeleton />
      <AmountCardSkeleton />
    </SkeletonGroup>
  );
}
