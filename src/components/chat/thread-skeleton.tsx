import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';

const BUBBLE_WIDTHS = ['70%', '78%', '55%', '64%'] as const;
const SUBJECT_CARD_HEIGHT = 72;

export function BubbleSkeletons(): ReactElement {
  return (
    <Column gap="xl">
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
          <Skeleton width={width} height={sizes.header} />
        </Column>
      ))}
    </Column>
  );
}

/** The placeholder of a conversation or ticket: the card of its subject, then its messages. */
export function ThreadSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xl">
      <Skeleton height={SUBJECT_CARD_HEIGHT} />
      <BubbleSkeletons />
    </SkeletonGroup>
  );
}
