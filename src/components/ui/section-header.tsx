import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinkButton } from './link-button';
import { Row } from './stack';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({
  title,
  detail,
  actionLabel,
  onAction,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="secondary">
          {detail}
        </Text>
      ) : null}
      {actionLabel && onAction ? <LinkButton label={actionLabel} onPress={onAction} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
