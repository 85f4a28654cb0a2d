import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { NewTicketBar } from '@/components/support/new-ticket-bar';
import { TicketCard } from '@/components/support/ticket-card';
import { TicketCardSkeleton } from '@/components/support/ticket-card-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { usePagedList } from '@/hooks/use-paged-list';
import type { RootScreenProps } from '@/navigation/types';
import { useTicketPagesInfiniteQuery } from '@/store/api';

const SKELETON_CARD_COUNT = 3;

export function SupportScreen({ navigation }: RootScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation('support');
  const list = usePagedList(useTicketPagesInfiniteQuery());
  const hasTickets = Boolean(list.currentData?.length);

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('title')} />}
      footer={hasTickets && <NewTicketBar />}
    >
      {list.currentData && <OfflineBanner hasGutter />}
      <PagedListView
        list={list}
        skeleton={Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <TicketCardSkeleton key={index} />
        ))}
        renderItem={({ item }) => <TicketCard ticket={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="support"
            title={t('empty.title')}
            hint={t('empty.hint')}
            actionLabel={t('newTicket')}
            actionIcon="plus"
            onAction={() => navigation.navigate('NewTicket')}
          />
        }
      />
    </Screen>
  );
}
