import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Stars } from '@/components/ui/rating';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UserText } from '@/components/ui/user-text';
import type { BookingRole } from '@/hooks/use-booking';
import type { BookingReview } from '@/store/api';

interface BookingReviewCardProps {
  review: BookingReview;
  role: BookingRole;
}

export function BookingReviewCard({ review, role }: BookingReviewCardProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Card gap="sm">
      <Row justify="space-between" isWrapping>
        <Text role="heading" weight="semibold">
          {t(`ownReview.${role}`)}
        </Text>
        <Stars value={review.stars} />
      </Row>
      <UserText variant="label">{review.text}</UserText>
    </Card>
  );
}
