import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Thumbnail } from '@/components/ui/photo';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useSearchSummary } from '@/hooks/use-search-summary';
import { useToday } from '@/hooks/use-server-time';
import type { CardPhoto } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  getRecentSearchKey,
  recentSearchesCleared,
  selectRecentSearches,
} from '@/store/search-slice';
import { removePastDates, type SearchCriteria } from '@/utils/search-criteria';

import { HomeSection } from './home-section';

const MAX_TEXT_WIDTH = 200;

interface RecentSearchesProps {
  onSelect: (criteria: SearchCriteria) => void;
}

interface RecentSearchCardProps extends RecentSearchesProps {
  criteria: SearchCriteria;
  photo?: CardPhoto;
}

function RecentSearchCard({ criteria, photo, onSelect }: RecentSearchCardProps): ReactElement {
  const { title, subtitle } = useSearchSummary(criteria);
  return (
    <Card padding="sm" gap="md" onPress={() => onSelect(criteria)} style={styles.card}>
      <Thumbnail uri={photo?.url} blurhash={photo?.blurhash} />
      <Column style={styles.text}>
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(selectRecentSearches);
  const today = useToday();

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <HomeSection
      title={t('home.recentSearches')}
      actionLabel={t('common:actions.clear')}
      onAction={() => dispatch(recentSearchesCleared())}
    >
      <ChipRow gap="md">
        {recentSearches.map(({ criteria, photo }) => (
          <RecentSearchCard
            key={getRecentSearchKey(criteria)}
            criteria={removePastDates(criteria, today)}
            photo={photo}
            onSelect={onSelect}
          />
        ))}
      </ChipRow>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.row },
  text: { maxWidth: MAX_TEXT_WIDTH, paddingEnd: spacing.sm },
});
