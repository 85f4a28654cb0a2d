import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Photo } from '@/components/ui/photo';
import { Seal } from '@/components/ui/seal';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { SheetState } from '@/hooks/use-sheet-state';
import type { OwnerProperty } from '@/store/api';

export function PublishedSheet({
  sheet,
}: {
  sheet: SheetState<OwnerProperty>;
}): ReactElement | null {
  const { t } = useTranslation('editor');
  const { formatName } = useFormat();
  const navigation = useNavigation();
  const property = sheet.item;

  if (!property) {
    return null;
  }

  function openDashboard(): void {
    navigation.dispatch(StackActions.popTo('OwnerDashboard'));
  }

  function openListing(propertyId: string): void {
    navigation.navigate('PropertyDetail', { propertyId, isPreview: true });
  }

  const [cover] = property.photos;
  const footer = (
    <ActionBar isVertical>
      <Button label={t('published.openDashboard')} onPress={openDashboard} />
      <Button
        label={t('menu.preview')}
        variant="secondary"
        onPress={() => openListing(property.id)}
      />
    </ActionBar>
  );

  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('published.title')} footer={footer}>
      <Column gap="xs">
        <Photo uri={cover?.cardUrl} blurhash={cover?.blurhash} style={styles.cover} />
        <View style={styles.seal}>
          <Seal icon="check" tone="green" size={sizes.header} />
        </View>
        <Text variant="heading" isCentered>
          {formatName(property)}
        </Text>
        <Text color="secondary" isCentered>
          {t('published.message')}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radii.card },
  seal: {
    alignSelf: 'center',
    marginTop: -spacing.xxl - spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
