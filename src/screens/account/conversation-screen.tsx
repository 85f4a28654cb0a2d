import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationView } from '@/components/chat/conversation-view';
import { ThreadSkeleton } from '@/components/chat/thread-skeleton';
import { QueryScreen } from '@/components/state/query-screen';
import { SignInGuard } from '@/components/state/sign-in-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { useConversation } from '@/hooks/use-conversation';
import type { RootScreenProps } from '@/navigation/types';

export function ConversationScreen({
  navigation,
  route,
}: RootScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation('chat');
  const query = useConversation(route.params.conversationId);
  const notFound = (
    <EmptyState
      icon="chat"
      title={t('notFound.title')}
      hint={t('notFound.hint')}
      actionLabel={t('notFound.action')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Chats' })}
    />
  );
  return (
    <SignInGuard title={t('title')}>
      <QueryScreen
        query={query}
        title={t('title')}
        skeleton={<ThreadSkeleton />}
        notFound={notFound}
      >
        {(conversation) => <ConversationView conversation={conversation} />}
      </QueryScreen>
    </SignInGuard>
  );
}
