import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/state/offline-banner';
import { Logo } from '@/components/ui/logo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';

import { LegalConsent } from './legal-consent';
import { PasskeySignInButton } from './passkey-sign-in-button';
import { PhoneForm } from './phone-form';

const MIN_PICTURE_HEIGHT = 180;
/** Keeps the field's error and the submit button above the keyboard. */
const KEYBOARD_OFFSET = 2 * sizes.button + spacing.lg;

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  /** Shown on the picture, opposite the logo. */
  headerAction: ReactNode;
  /** Shown below the two ways to sign in. */
  children?: ReactNode;
}

export function SignInLayout({
  title,
  subtitle,
  headerAction,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBarOffset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.picture, { paddingTop: top }]}>
        <Image
          accessibilityLabel=""
          source={require('@assets/images/welcome.jpg')}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        <Row justify="space-between" style={styles.header}>
          <Logo color="inverse" />
          {headerAction}
        </Row>
      </View>
      <Column gap="lg" style={[styles.panel, { paddingBottom }]}>
        <Column gap="xs">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="secondary">{subtitle}</Text>
        </Column>
        <OfflineBanner message={t('signIn.offline')} />
        <Column>
          <Column gap="md">
            <PhoneForm />
            <PasskeySignInButton />
          </Column>
          {children}
          <LegalConsent />
        </Column>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT, backgroundColor: colors.text },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
