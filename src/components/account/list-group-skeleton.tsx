import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { sizes } from '@/constants/theme';

export function ListGroupSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" />
      <Card>
        <RowSkeletons rowCount={3} pictureSize={sizes.smallControl} />
      </Card>
    </SkeletonGroup>
  );
}
