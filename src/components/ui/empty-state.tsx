import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { joinLastWords } from '@/utils/text';

import { Button } from './button';
import { EmptyIllustration } from './empty-illustration';
import type { IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

const ILLUSTRATION_SIZES = { short: 120, regular: 200 };
const MIN_ACTION_WIDTH = 220;

interface EmptyStateProps {
  title: string;
  hint: string;
  icon?: IconName;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
  children?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  icon,
  actionLabel,
  actionIcon,
  onAction,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  // The limit gives the state the same width in containers with and without gutters.
  const maxWidth = useWindowDimensions().width - 2 * spacing.gutter;
  return (
    <Column gap="lg" align="center" justify="center" style={[styles.state, { maxWidth }]}>
      <EmptyIllustration
        icon={icon}
        size={ILLUSTRATION_SIZES[isShortWindow ? 'short' : 'regular']}
      />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {joinLastWords(hint)}
        </Text>
      </Column>
      <Column gap="xs" style={styles.actions}>
        {actionLabel && onAction ? (
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
        ) : null}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', width: '100%', padding: spacing.gutter },
  text: { alignSelf: 'stretch' },
  actions: { minWidth: MIN_ACTION_WIDTH, marginTop: spacing.sm },
});
