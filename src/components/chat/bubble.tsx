import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/stack';
import { UserText } from '@/components/ui/user-text';
import { colors, radii, spacing } from '@/constants/theme';

interface BubbleProps {
  text: string;
  /** Read out by screen readers, which cannot convey the bubble's side. */
  authorName: string;
  isOwn: boolean;
  /** Shown below the bubble, on its side. */
  children?: ReactNode;
}

export function Bubble({ text, authorName, isOwn, children }: BubbleProps): ReactElement {
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View
        accessible
        role="article"
        aria-label={`${authorName}: ${text}`}
        style={[styles.bubble, isOwn ? styles.own : styles.received]}
      >
        <UserText selectable color={isOwn ? 'inverse' : 'text'}>
          {text}
        </UserText>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
  own: { borderBottomEndRadius: radii.mark, backgroundColor: colors.primary },
  received: { borderBottomStartRadius: radii.mark, backgroundColor: colors.muted },
});
