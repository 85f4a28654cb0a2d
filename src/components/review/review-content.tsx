import type { ReactElement, ReactNode } from 'react';

import { PersonRow } from '@/components/ui/person-row';
import { Stars } from '@/components/ui/rating';
import { Column } from '@/components/ui/stack';
import { UserText } from '@/components/ui/user-text';
import { useFormat } from '@/hooks/use-format';
import type { Review } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

interface ReviewContentProps {
  review: Review;
  /** Truncates the review's text. */
  numberOfLines?: number;
  /** The button beside the author's name. */
  children?: ReactNode;
}

export function ReviewContent({
  review,
  numberOfLines,
  children,
}: ReviewContentProps): ReactElement {
  const { formatMonth } = useFormat();
  return (
    <Column gap="sm">
      <PersonRow name={review.authorName} detail={formatMonth(getMuscatDate(review.createdAt))}>
        {children}
      </PersonRow>
      <Stars value={review.stars} />
      <UserText numberOfLines={numberOfLines}>{review.text}</UserText>
    </Column>
  );
}
