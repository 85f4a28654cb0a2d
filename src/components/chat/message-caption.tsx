import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { iconSizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MessageRow } from '@/utils/message-rows';

const DELIVERY_MARKS = {
  sent: { name: { glyph: 'check' }, color: 'secondary' },
  read: { name: { glyph: 'check-all' }, color: 'primary' },
} as const;

/** The time and delivery state below a group of messages. */
export function MessageCaption({
  status,
  time,
}: Pick<MessageRow, 'status' | 'time'>): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();
  const queuedLabel = t(useIsOnline() ? 'status.sending' : 'status.waiting');
  return (
    <Row gap="xs" style={styles.caption}>
      <Text variant="footnote" color="secondary">
        {time ? formatTime(time) : queuedLabel}
      </Text>
      {status === 'queued' && <Icon name="clock" size={iconSizes.xs} color="secondary" />}
      {(status === 'sent' || status === 'read') && (
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <Icon {...DELIVERY_MARKS[status]} size={iconSizes.sm} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
