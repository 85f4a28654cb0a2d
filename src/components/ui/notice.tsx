import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { LinkButton } from './link-button';
import { Column, Row } from './stack';
import { Text } from './text';

/** The action wraps below the icon and text if they would get less than this, at font scale 1. */
const MIN_MESSAGE_WIDTH = 165;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  end?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = tone === 'danger' ? 'warning' : 'info',
  actionLabel,
  onAction,
  end,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const border = tone === 'warning' ? 'warningBorder' : background;
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row
      gap="md"
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <View style={styles.content}>
        <Row gap="md" style={[styles.message, { flexBasis }]}>
          <Icon name={icon} color={foreground} />
          <Column
            accessible
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            isFlexible
            style={styles.text}
          >
            {title ? (
              <Text weight="semibold" color={foreground}>
                {title}
              </Text>
            ) : null}
            <Text variant={title ? 'caption' : 'label'} color={foreground}>
              {message}
            </Text>
          </Column>
        </Row>
        {actionLabel && onAction ? (
          <LinkButton label={actionLabel} color={foreground} isUnderlined onPress={onAction} />
        ) : null}
      </View>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, borderRadius: radii.row, borderWidth: sizes.hairline },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  text: { paddingVertical: spacing.md },
});
