import type { ReactElement } from 'react';

import { PropertyHeadingSkeleton } from '@/components/booking/property-heading';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';

import { STAR_VALUES } from './star-picker';

export function ReviewFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xxl">
      <Card padding="md">
        <PropertyHeadingSkeleton />
      </Card>
      <Column gap="md" align="center">
        <Skeleton width="60%" height={spacing.xl} />
        <Row gap="sm">
          {STAR_VALUES.map((starValue) => (
            <Icon key={starValue} name="starFilled" color="skeleton" size={sizes.touchTarget} />
          ))}
        </Row>
      </Column>
      <Column gap="sm">
        <Skeleton width="25%" />
        <Skeleton aspectRatio={3} radius={radii.input} />
      </Column>
    </SkeletonGroup>
  );
}
