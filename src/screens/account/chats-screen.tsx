import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONVERSATION_PHOTO_SIZE, ConversationItem } from '@/components/chat/conversation-item';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { SignedOutState } from '@/components/state/signed-out-state';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { LargeHeader } from '@/components/ui/header';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { useConversationList } from '@/hooks/use-conversation-list';
import { useIsSignedIn } from '@/hooks/use-current-user';

function ConversationList(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const list = useConversationList();
  return (
    <>
      {list.currentData && <OfflineBanner hasGutter />}
      <PagedListView
        list={list}
        skeleton={<RowSkeletons rowCount={5} pictureSize={CONVERSATION_PHOTO_SIZE} />}
        renderItem={({ item }) => <ConversationItem conversation={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="chat"
            title={t('list.empty.title')}
            hint={t('list.empty.hint')}
            actionLabel={t('list.empty.action')}
            actionIcon="search"
            onAction={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        }
      />
    </>
  );
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const isSignedIn = useIsSignedIn();
  return (
    <Screen header={<LargeHeader title={t('list.title')} />} isScrollable={!isSignedIn}>
      {isSignedIn ? (
        <ConversationList />
      ) : (
        <SignedOutState
          icon="chat"
          title={t('list.signedOut.title')}
          hint={t('list.signedOut.hint')}
        />
      )}
    </Screen>
  );
}
