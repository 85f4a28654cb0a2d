import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { HomeFeed } from '@/hooks/use-home-feeds';
import type { Search } from '@/store/search-slice';

import { HomeSection } from './home-section';
import { POSTER_SIZE, PosterCard } from './poster-card';

interface PosterSectionProps {
  title: string;
  feed: HomeFeed;
  onSeeAll: (search: Search) => void;
  /** Replaces the section when `feed` is empty or has failed. */
  fallback?: ReactElement;
}

export function PosterSection({
  title,
  feed: { query, search },
  onSeeAll,
  fallback,
}: PosterSectionProps): ReactNode {
  const { t } = useTranslation();
  const properties = query.currentData?.items;
  const hasFailed = !properties && Boolean(query.error) && !query.isFetching;

  if (hasFailed || properties?.length === 0) {
    return fallback;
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
