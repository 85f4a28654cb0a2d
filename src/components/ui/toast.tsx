import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, iconSizes, radii, shadows, spacing, type Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { Seal } from './seal';
import { Row } from './stack';
import { Text } from './text';

const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastMessageProps {
  message?: string;
  icon: IconName;
  tone: Tone;
}

function ToastMessage({ message, icon, tone }: ToastMessageProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" gap="md" style={styles.toast}>
      <Seal icon={icon} tone={tone} size={iconSizes.lg + spacing.xs} />
      <Text variant="label" weight="medium" color="inverse" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  info: ({ text1 }) => <ToastMessage message={text1} icon="info" tone="primary" />,
  success: ({ text1 }) => <ToastMessage message={text1} icon="check" tone="green" />,
  error: ({ text1 }) => <ToastMessage message={text1} icon="warningFilled" tone="orange" />,
};

export function showToast(message: string, kind: 'info' | 'success' | 'error' = 'info'): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? INSTANT_ANIMATION : undefined;
  return (
    <Toast config={toastConfig} topOffset={top + spacing.sm} animationConfig={animationConfig} />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    maxWidth: '90%',
    paddingStart: spacing.md,
    paddingEnd: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
});
