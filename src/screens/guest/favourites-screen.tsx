import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultList } from '@/components/search/result-list';
import { OfflineBanner } from '@/components/state/offline-banner';
import { SignedOutState } from '@/components/state/signed-out-state';
import { EmptyState } from '@/components/ui/empty-state';
import { LargeHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { usePagedList } from '@/hooks/use-paged-list';
import { useFavouritePagesInfiniteQuery } from '@/store/api';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const list = usePagedList(useFavouritePagesInfiniteQuery(undefined, { skip: !isSignedIn }));
  const header = <LargeHeader title={t('favourites.title')} />;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignedOutState
          icon="heart"
          title={t('favourites.signedOutTitle')}
          hint={t('favourites.signedOutHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {list.currentData && <OfflineBanner hasGutter />}
      <ResultList
        list={list}
        emptyState={
          <EmptyState
            icon="heart"
            title={t('favourites.emptyTitle')}
            hint={t('favourites.emptyHint')}
            actionLabel={t('favourites.emptyAction')}
            actionIcon="search"
            onAction={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        }
      />
    </Screen>
  );
}
