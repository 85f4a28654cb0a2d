import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingSummaryCard } from '@/components/review/rating-summary-card';
import { ReviewItem } from '@/components/review/review-item';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';
import { useListContentStyle } from '@/hooks/use-list-content-style';
import { usePagedList } from '@/hooks/use-paged-list';
import type { RootScreenProps } from '@/navigation/types';
import { useReviewPagesInfiniteQuery } from '@/store/api';

function ReviewSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md">
        <Skeleton width={sizes.touchTarget} aspectRatio={1} radius={radii.full} />
        <Skeleton width="40%" />
      </Row>
      <Skeleton />
      <Skeleton width="75%" />
    </Column>
  );
}

export function ReviewsScreen({ navigation, route }: RootScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation('review');
  const { propertyId } = route.params;
  const list = usePagedList(useReviewPagesInfiniteQuery({ id: propertyId }));
  const contentStyle = useListContentStyle();
  const skeleton = (
    <SkeletonGroup gap="xl" style={contentStyle}>
      <Skeleton aspectRatio={2.8} />
      <ReviewSkeleton />
      <ReviewSkeleton />
      <ReviewSkeleton />
    </SkeletonGroup>
  );

  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false}>
      <OfflineBanner hasGutter />
      <QueryState query={list} skeleton={skeleton}>
        {(reviews) =>
          reviews.length === 0 ? (
            <EmptyState
              icon="star"
              title={t('empty.title')}
              hint={t('empty.hint')}
              actionLabel={t('empty.action')}
              onAction={navigation.goBack}
            />
          ) : (
            <FlashList
              data={reviews}
              keyExtractor={(review) => review.id}
              renderItem={({ item }) => <ReviewItem review={item} />}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={<RatingSummaryCard propertyId={propertyId} />}
              ListFooterComponent={<PagedListFooter list={list} />}
              contentContainerStyle={contentStyle}
              {...list.listProps}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
