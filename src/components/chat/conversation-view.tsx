import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/state/offline-banner';
import { ActionBar } from '@/components/ui/action-bar';
import { Avatar } from '@/components/ui/avatar';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Conversation } from '@/store/api';
import type { MessageRow } from '@/utils/message-rows';

import { ConversationIntro } from './conversation-intro';
import { ConversationProperty } from './conversation-property';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

export function ConversationView({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isGuest = conversation.guestId === useCurrentUser()?.id;
  const { isPeerDeleted } = conversation;

  return (
    <Screen
      isScrollable={false}
      header={
        <Header>
          <Avatar name={conversation.peerName} />
          <Column isFlexible style={styles.peer}>
            <Text role="heading" variant="subheading" numberOfLines={1}>
              {conversation.peerName}
            </Text>
            <Text variant="caption" color="secondary">
              {t(isGuest ? 'role.owner' : 'role.guest')}
            </Text>
          </Column>
        </Header>
      }
      footer={
        isPeerDeleted ? (
          <ActionBar>
            <Notice tone="neutral" icon="lock" message={t('peerDeleted')} />
          </ActionBar>
        ) : (
          <MessageComposer
            conversationId={conversation.id}
            onQueued={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        )
      }
    >
      <ConversationProperty conversation={conversation} isGuest={isGuest} />
      <OfflineBanner hasGutter message={isPeerDeleted ? undefined : t('offline')} />
      <MessageList
        listRef={listRef}
        conversation={conversation}
        emptyState={
          isPeerDeleted ? null : (
            <ConversationIntro conversationId={conversation.id} isGuest={isGuest} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  peer: { paddingVertical: spacing.xs },
});
