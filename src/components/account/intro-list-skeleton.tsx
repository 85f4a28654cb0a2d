import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { INTRO_SEAL_SIZE } from '@/components/ui/screen-intro';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';

/** The placeholder of a `ScreenIntro` above a `ListGroup` of `rowCount` rows. */
export function IntroListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup gap="xl">
      <Column gap="lg" align="center">
        <Skeleton width={INTRO_SEAL_SIZE} height={INTRO_SEAL_SIZE} radius={radii.full} />
        <Skeleton width="60%" height={spacing.xl} />
        <Skeleton width="85%" />
      </Column>
      <Card>
        <RowSkeletons rowCount={rowCount} pictureSize={sizes.smallControl} />
      </Card>
    </SkeletonGroup>
  );
}
