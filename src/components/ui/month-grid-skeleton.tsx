import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/utils/dates';

import { Skeleton } from './skeleton';
import { Column, Row } from './stack';

const WEEK_COUNT = 5;

export function MonthGridSkeleton({ rowHeight }: { rowHeight: number }): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Skeleton width="40%" height={sizes.mark} />
        <Skeleton width={2 * sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
      </Row>
      <Skeleton height={spacing.xxl} radius={radii.input} />
      {Array.from({ length: WEEK_COUNT }, (_week, weekIndex) => (
        <Row key={weekIndex} gap="sm">
          {Array.from({ length: DAYS_PER_WEEK }, (_day, weekday) => (
            <Column key={weekday} isFlexible>
              <Skeleton height={rowHeight - spacing.sm} radius={radii.input} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
