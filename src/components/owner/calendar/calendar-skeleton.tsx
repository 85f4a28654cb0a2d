import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/utils/dates';

import { CELL_HEIGHT } from './date-cell';

const WEEK_COUNT = 5;

export function CalendarSkeleton({ hasSwitcher }: { hasSwitcher?: boolean }): ReactElement {
  return (
    <SkeletonGroup gap="sm">
      {hasSwitcher && <Skeleton height={sizes.tabBar} radius={radii.row} />}
      <Row justify="space-between">
        <Skeleton width="40%" height={sizes.mark} />
        <Skeleton width={2 * sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
      </Row>
      <Skeleton height={spacing.xxl} radius={radii.input} />
      {Array.from({ length: WEEK_COUNT }, (_week, weekIndex) => (
        <Row key={weekIndex} gap="sm">
          {Array.from({ length: DAYS_PER_WEEK }, (_day, weekday) => (
            <Column key={weekday} isFlexible>
              <Skeleton height={CELL_HEIGHT - spacing.sm} radius={radii.input} />
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
