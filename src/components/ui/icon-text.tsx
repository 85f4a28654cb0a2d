import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, iconSizes } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A caption that starts with a small icon. */
export function IconText({ icon, text, color = 'secondary' }: IconTextProps): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} size={iconSizes.sm} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
