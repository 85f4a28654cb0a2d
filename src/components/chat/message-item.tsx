import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import type { MessageRow } from '@/utils/message-rows';

import { Bubble } from './bubble';
import { DaySeparator } from './day-separator';
import { MessageCaption } from './message-caption';
import { MessageRefusal } from './message-refusal';

/** Rows are rebuilt for each new message, so their fields are separate props that `memo` compares. */
export const MessageItem = memo(function MessageItem({
  peerName,
  ...row
}: MessageRow & { peerName: string }): ReactElement {
  const { t } = useTranslation('chat');
  const isOwn = row.status !== 'received';
  return (
    <View style={styles.item}>
      {row.isFirstOfDay && <DaySeparator date={row.date} />}
      <Bubble text={row.text} authorName={isOwn ? t('you') : peerName} isOwn={isOwn}>
        {row.refusal === undefined ? (
          row.isLastOfGroup && <MessageCaption status={row.status} time={row.time} />
        ) : (
          <MessageRefusal clientId={row.clientId} {...row.refusal} />
        )}
      </Bubble>
      {row.containsIban && (
        <View style={styles.warning}>
          <Notice
            tone="warning"
            icon="shield"
            title={t('ibanWarning.title')}
            message={t('ibanWarning.message')}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.xs },
  warning: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
