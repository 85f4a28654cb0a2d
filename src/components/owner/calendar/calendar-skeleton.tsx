import type { ReactElement } from 'react';

import { MonthGridSkeleton } from '@/components/ui/month-grid-skeleton';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, sizes } from '@/constants/theme';

import { CELL_HEIGHT } from './date-cell';

export function CalendarSkeleton({ hasSwitcher }: { hasSwitcher?: boolean }): ReactElement {
  return (
    <SkeletonGroup gap="sm">
      {hasSwitcher && <Skeleton height={sizes.tabBar} radius={radii.row} />}
      <MonthGridSkeleton rowHeight={CELL_HEIGHT} />
    </SkeletonGroup>
  );
}
