import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';

export function TicketCardSkeleton(): ReactElement {
  return (
    <Card gap="md">
      <Row gap="md">
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
        <Column gap="sm" isFlexible>
          <Skeleton width="70%" />
          <Skeleton width="30%" height={spacing.md} />
        </Column>
        <Skeleton width="20%" height={spacing.xl} />
      </Row>
      <Skeleton height={spacing.md} />
      <Skeleton width="60%" height={spacing.md} />
    </Card>
  );
}
