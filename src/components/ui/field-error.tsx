import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/constants/theme';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <View style={styles.icon}>
        <Icon name="warning" size={iconSizes.sm} color="danger" />
      </View>
      <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
});
