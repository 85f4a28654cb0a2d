import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { type HomeFeed, isFeedEmptyOrFailed } from '@/hooks/use-home-feeds';
import type { Search } from '@/store/search-slice';

import { HomeSection } from './home-section';
import { POSTER_SIZE, PosterCard } from './poster-card';

interface PosterSectionProps {
  title: string;
  feed: HomeFeed;
  onSeeAll: (search: Search) => void;
}

export function PosterSection({ title, feed, onSeeAll }: PosterSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { query, search } = feed;
  const properties = query.currentData?.items;

  if (isFeedEmptyOrFailed(feed)) {
    return null;
  }
  return (
    <HomeSection title={title} actionLabel={t('actions.seeAll')} onAction={() => onSeeAll(search)}>
      {properties ? (
        <ChipRow gap="md">
          {properties.map((property) => (
            <PosterCard key={property.id} property={property} />
          ))}
        </ChipRow>
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton {...POSTER_SIZE} />
          <Skeleton {...POSTER_SIZE} />
          <Skeleton {...POSTER_SIZE} />
        </SkeletonGroup>
      )}
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', overflow: 'hidden', paddingStart: spacing.gutter },
});
