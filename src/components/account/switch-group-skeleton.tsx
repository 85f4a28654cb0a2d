import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

const SWITCH_SIZE = { width: 48, height: 28 };

/** The placeholder of a titled `ListGroup` of `rowCount` switches. */
export function SwitchGroupSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" />
      <Card gap="xxl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <Column gap="sm" isFlexible>
              <Skeleton width="35%" />
              <Skeleton width="85%" height={spacing.md} />
            </Column>
            <Skeleton {...SWITCH_SIZE} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
