import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText } from '@/components/ui/icon-text';
import { LinkButton } from '@/components/ui/link-button';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { messageDequeued, messageRetried, type Refusal } from '@/store/chat-slice';
import { useAppDispatch } from '@/store/hooks';

interface MessageRefusalProps extends Refusal {
  clientId: string;
}

export function MessageRefusal({
  clientId,
  reason,
  isPermanent,
}: MessageRefusalProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();
  return (
    <Column style={styles.refusal}>
      <Column accessible role="alert" aria-live="polite">
        <IconText icon="warning" color="danger" text={t('status.refused', { reason })} />
      </Column>
      <Row gap="lg" justify="flex-end">
        <LinkButton
          label={t('common:actions.delete')}
          color="secondary"
          onPress={() => dispatch(messageDequeued({ clientId }))}
        />
        {!isPermanent && (
          <LinkButton label={t('resend')} onPress={() => dispatch(messageRetried({ clientId }))} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  refusal: { maxWidth: '80%', paddingHorizontal: spacing.xs },
});
