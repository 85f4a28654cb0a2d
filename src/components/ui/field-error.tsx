import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iconSizes } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="warning" size={iconSizes.sm} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
