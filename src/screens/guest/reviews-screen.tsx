import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingSummaryCard, SUMMARY_CARD_HEIGHT } from '@/components/review/rating-summary-card';
import { ReviewItem } from '@/components/review/review-item';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePagedList } from '@/hooks/use-paged-list';
import type { RootScreenProps } from '@/navigation/types';
import { useReviewPagesInfiniteQuery } from '@/store/api';

export function ReviewsScreen({ navigation, route }: RootScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation('review');
  const { propertyId } = route.params;
  const list = usePagedList(useReviewPagesInfiniteQuery({ id: propertyId }));

  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false}>
      {list.currentData && <OfflineBanner hasGutter />}
      <PagedListView
        list={list}
        skeleton={
          <>
            <Skeleton height={SUMMARY_CARD_HEIGHT} />
            <RowSkeletons rowCount={4} />
          </>
        }
        renderItem={({ item }) => <ReviewItem review={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          list.currentData?.length ? <RatingSummaryCard propertyId={propertyId} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="star"
            title={t('empty.title')}
            hint={t('empty.hint')}
            actionLabel={t('empty.action')}
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
