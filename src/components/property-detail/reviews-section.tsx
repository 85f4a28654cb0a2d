import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingSummaryCard } from '@/components/review/rating-summary-card';
import { ReviewItem } from '@/components/review/review-item';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { type Property, useListReviewsQuery } from '@/store/api';

const PREVIEW_COUNT = 2;

function LatestReviews({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { data } = useListReviewsQuery({ id: property.id, limit: PREVIEW_COUNT });
  const reviews = data?.items ?? [];
  return (
    <Column>
      <RatingSummaryCard propertyId={property.id} />
      {reviews.map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewItem review={review} />
        </Fragment>
      ))}
      {property.ratingCount > reviews.length && (
        <Button
          label={t('showAll', { total: property.ratingCount })}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Reviews', { propertyId: property.id })}
        />
      )}
    </Column>
  );
}

export const ReviewsSection = memo(function ReviewsSection({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Column gap="md">
      <SectionHeader title={t('title')} />
      {property.ratingCount > 0 ? (
        <LatestReviews property={property} />
      ) : (
        <Card variant="surface" padding="md">
          <ListRow icon="starFilled" title={t('empty.title')} subtitle={t('empty.hint')} />
        </Card>
      )}
    </Column>
  );
});
