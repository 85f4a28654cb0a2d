import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  /** Whether the content is centred on the screen. By default, only `title` is. */
  isCentered?: boolean;
  end?: ReactNode;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
}

export function Header({
  title,
  children,
  isCentered = !children,
  end,
  backIcon = 'back',
  onBack,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={backIcon}
        label={t(`actions.${backIcon}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Row gap="md" isFlexible>
        {children ??
          (title ? (
            <Text
              role="heading"
              variant="subheading"
              isCentered
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
          ) : null)}
      </Row>
      <Row gap="sm" justify="flex-end" style={isCentered && styles.end}>
        {end}
      </Row>
    </Row>
  );
}

interface LargeHeaderProps {
  title: string;
  end?: ReactNode;
}

export function LargeHeader({ title, end }: LargeHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginTop: spacing.xs, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  // Matches the back button's width, which centres the title.
  end: { minWidth: sizes.touchTarget },
});
