import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

interface GuestRowProps {
  guestName: string;
  propertyName: string;
  details: string;
  onPress: () => void;
  badge?: ReactNode;
  /** A second control. It is a sibling of the row's button, so a screen reader can reach it. */
  action?: ReactNode;
}

export function GuestRow({
  guestName,
  propertyName,
  details,
  onPress,
  badge,
  action,
}: GuestRowProps): ReactElement {
  return (
    <Row gap="sm">
      <Touchable onPress={() => onPress()} style={styles.button}>
        <Avatar name={guestName} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {guestName}
          </Text>
          <Row isWrapping>
            <Text variant="caption" numberOfLines={1} style={styles.propertyName}>
              {propertyName}
            </Text>
            <Text variant="caption" color="secondary">
              {details}
            </Text>
          </Row>
        </Column>
        {badge}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  propertyName: { flexShrink: 1, marginEnd: spacing.sm },
});
