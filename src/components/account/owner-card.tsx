import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppStore } from '@/store/hooks';
import { selectCurrentUser } from '@/store/session-slice';

const PICTURE_SIZE = { width: 72, height: 64 };

/** Opens the owner area, or the editor for a user who has no property yet. */
export function OwnerCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const variant = useCurrentUser()?.isOwner ? 'dashboard' : 'invitation';

  // Reads the store, because after a sign-in this closure still sees the signed-out render.
  function openOwnerArea(): void {
    if (selectCurrentUser(store.getState())?.isOwner) {
      navigation.navigate('OwnerDashboard');
    } else {
      navigation.navigate('PropertyEditor');
    }
  }

  return (
    <Card variant="tinted" padding="sm" onPress={() => requireSignIn(openOwnerArea)}>
      <Row gap="md" style={styles.content}>
        <Image
          accessibilityLabel=""
          source={require('@assets/images/owner-invitation.jpg')}
          style={styles.picture}
        />
        <Column isFlexible>
          <Text variant="subheading">{t(`ownerCard.${variant}.title`)}</Text>
          <Text variant="caption" color="secondary">
            {t(`ownerCard.${variant}.hint`)}
          </Text>
        </Column>
        <Icon name="forward" color="primary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingEnd: spacing.sm },
  picture: { ...PICTURE_SIZE, borderRadius: radii.input },
});
