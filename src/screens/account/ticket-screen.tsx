import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadSkeleton } from '@/components/chat/thread-skeleton';
import { QueryScreen } from '@/components/state/query-screen';
import { TicketView } from '@/components/support/ticket-view';
import { EmptyState } from '@/components/ui/empty-state';
import type { RootScreenProps } from '@/navigation/types';
import { useGetTicketQuery } from '@/store/api';

export function TicketScreen({ navigation, route }: RootScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation('support');
  const { ticketId } = route.params;
  const query = useGetTicketQuery({ id: ticketId }, { refetchOnMountOrArgChange: true });
  return (
    <QueryScreen
      query={query}
      title={t('thread.title')}
      skeleton={<ThreadSkeleton />}
      notFound={
        <EmptyState
          icon="support"
          title={t('notFound.title')}
          hint={t('notFound.hint')}
          actionLabel={t('notFound.action')}
          onAction={() => navigation.popTo('Support')}
        />
      }
    >
      {(thread) => <TicketView {...thread} />}
    </QueryScreen>
  );
}
