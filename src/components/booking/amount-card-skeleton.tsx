import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Skeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

/** The shape of a card with `rowCount` amounts above a total. */
export function AmountCardSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Card variant="surface" gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="50%" />
          <Skeleton width="25%" />
        </Row>
      ))}
      <Divider />
      <Row justify="space-between">
        <Skeleton width="25%" height={spacing.xl} />
        <Skeleton width="40%" height={spacing.xl} />
      </Row>
    </Card>
  );
}
