import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fontScaleLimits, iconSizes, typography } from '@/constants/theme';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.flowing);
  const firstLineHeight = typography.caption.lineHeight * fontScale;
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name="warning" size={iconSizes.sm} color="danger" />
      </View>
      <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
