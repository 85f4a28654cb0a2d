import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeHeader } from '@/components/home/home-header';
import { PosterSection } from '@/components/home/poster-section';
import { RecentSearches } from '@/components/home/recent-searches';
import { TypeShortcuts } from '@/components/home/type-shortcuts';
import { SearchBar } from '@/components/search/search-bar';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { isFeedEmptyOrFailed, useHomeFeeds } from '@/hooks/use-home-feeds';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useSearchSheet } from '@/hooks/use-search-sheet';
import type { SearchStackParamList } from '@/navigation/discovery-screens';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  homeGovernorateChanged,
  type Search,
  searchStarted,
  selectHomeGovernorate,
} from '@/store/search-slice';

function NoListingsState(): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      icon="home"
      title={t('home.emptyTitle')}
      hint={t('home.emptyHint')}
      actionLabel={t('home.emptyAction')}
      onAction={() => requireSignIn(() => navigation.navigate('PropertyEditor', {}))}
    />
  );
}

export function HomeScreen({
  navigation,
}: NativeStackScreenProps<SearchStackParamList, 'Home'>): ReactElement {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const governorate = useAppSelector(selectHomeGovernorate);
  const feeds = useHomeFeeds(governorate);
  const { refreshing, onRefresh } = usePullToRefresh(refetchFeeds);

  function refetchFeeds(): Promise<unknown> {
    return Promise.all(Object.values(feeds).map(({ query }) => query.refetch()));
  }

  function startSearch(search: Search): void {
    dispatch(searchStarted(search));
    navigation.navigate('Results');
  }

  const { searchSheet, openSearchSheet } = useSearchSheet({ governorate }, (criteria) =>
    startSearch({ criteria }),
  );

  return (
    <Screen
      header={
        <HomeHeader
          governorate={governorate}
          onGovernorateChange={(value) => dispatch(homeGovernorateChanged(value))}
        />
      }
      isRefreshing={refreshing}
      onRefresh={onRefresh}
    >
      <SearchBar
        title={t('home.searchTitle')}
        subtitle={t('home.searchHint')}
        isRaised
        onPress={() => openSearchSheet('where')}
        end={
          <Button
            label={t('home.dates')}
            icon="calendar"
            variant="tinted"
            size="small"
            onPress={() => openSearchSheet('when')}
          />
        }
      />
      {feeds.newest.query.currentData && <OfflineBanner message={t('results.offline')} />}
      {isFeedEmptyOrFailed(feeds.newest) ? (
        <QueryState query={{ ...feeds.newest.query, refetch: refetchFeeds }} skeleton={null}>
          {() => <NoListingsState />}
        </QueryState>
      ) : (
        <TypeShortcuts
          onSelect={(type) => startSearch({ criteria: { governorate, type: [type] } })}
        />
      )}
      <PosterSection title={t('home.newest')} feed={feeds.newest} onSeeAll={startSearch} />
      <RecentSearches onSelect={(criteria) => startSearch({ criteria })} />
      <PosterSection
        title={t('home.availableThisWeekend')}
        feed={feeds.availableThisWeekend}
        onSeeAll={startSearch}
      />
      <PosterSection title={t('home.topRated')} feed={feeds.topRated} onSeeAll={startSearch} />
      {searchSheet}
    </Screen>
  );
}
