import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UserText } from '@/components/ui/user-text';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Conversation } from '@/store/api';
import { selectQueuedMessages } from '@/store/chat-slice';
import { useAppSelector } from '@/store/hooks';

const PREFIX_COLORS = { refused: 'danger', queued: 'warning', own: 'secondary' } as const;

interface Preview {
  text?: string;
  prefix?: keyof typeof PREFIX_COLORS;
}

/** A message that has not reached the server takes precedence over the last stored one. */
function usePreview({ id, lastMessage }: Conversation): Preview {
  const userId = useCurrentUser()?.id;
  const unsentMessage = useAppSelector((state) =>
    selectQueuedMessages(state).findLast(({ conversationId }) => conversationId === id),
  );
  if (unsentMessage) {
    return { text: unsentMessage.text, prefix: unsentMessage.refusal ? 'refused' : 'queued' };
  }
  return { text: lastMessage?.text, prefix: lastMessage?.senderId === userId ? 'own' : undefined };
}

/** The last message of a conversation, on one line. */
export function ConversationPreview({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { prefix, text } = usePreview(conversation);
  const isUnread = conversation.unreadCount > 0;
  return (
    <Row gap="xs" isFlexible>
      {prefix && (
        <Text variant="label" weight="medium" color={PREFIX_COLORS[prefix]}>
          {t(`list.prefix.${prefix}`)}
        </Text>
      )}
      <UserText
        variant="label"
        weight={isUnread ? 'semibold' : 'regular'}
        color={isUnread ? 'text' : 'secondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </UserText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
