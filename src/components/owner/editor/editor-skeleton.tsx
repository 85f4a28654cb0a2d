import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';
import { editorSteps } from '@/utils/editor-steps';

import { STEP_SEAL_SIZE } from './stepper';

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xl">
      <Row justify="space-between">
        {editorSteps.map((step) => (
          <Skeleton key={step} width={STEP_SEAL_SIZE} height={STEP_SEAL_SIZE} radius={radii.full} />
        ))}
      </Row>
      <Skeleton width="60%" height={spacing.xl} />
      <Skeleton aspectRatio={3 / 2} />
      <Skeleton height={sizes.button} radius={radii.input} />
      <Skeleton height={sizes.button} radius={radii.input} />
    </SkeletonGroup>
  );
}
