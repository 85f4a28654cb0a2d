import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/badge';
import { Thumbnail } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Conversation } from '@/store/api';

import { ConversationPreview } from './conversation-preview';
import { Timestamp } from './timestamp';

export const CONVERSATION_PHOTO_SIZE = 60;
const AVATAR_SIZE = 28;

export const ConversationItem = memo(function ConversationItem({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { formatName } = useFormat();
  const navigation = useNavigation();
  const { id, lastMessageAt, peerName, property, unreadCount } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { conversationId: id })}>
      <Row gap="lg" style={styles.row}>
        <View>
          <Thumbnail
            uri={property.coverPhoto?.url}
            blurhash={property.coverPhoto?.blurhash}
            size={CONVERSATION_PHOTO_SIZE}
          />
          <View style={styles.avatar}>
            <Avatar name={peerName} size={AVATAR_SIZE} />
          </View>
        </View>
        <Column isFlexible>
          <Row gap="sm">
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {peerName}
            </Text>
            {lastMessageAt ? (
              <Timestamp instant={lastMessageAt} color={isUnread ? 'primary' : 'secondary'} />
            ) : null}
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {formatName(property)}
          </Text>
          <Row gap="sm">
            <ConversationPreview conversation={conversation} />
            {isUnread && (
              <View role="img" aria-label={t('list.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md + spacing.xxs },
  avatar: {
    position: 'absolute',
    bottom: -spacing.sm,
    end: -spacing.sm,
    borderRadius: radii.full,
    borderWidth: sizes.outline,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  name: { flex: 1 },
});
