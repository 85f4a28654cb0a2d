import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { sizes, spacing } from '@/constants/theme';

const ROW_COUNT = 3;

export function ListGroupSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" />
      <Card gap="xl">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width={sizes.smallControl} height={sizes.smallControl} />
            <Column gap="sm" isFlexible>
              <Skeleton width="45%" />
              <Skeleton width="80%" height={spacing.md} />
            </Column>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
