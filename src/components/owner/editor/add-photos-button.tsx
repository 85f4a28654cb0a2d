import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Seal } from '@/components/ui/seal';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/context';
import { PHOTO_LIMITS } from '@/utils/editor-photos';

interface AddPhotosButtonProps {
  photoCount: number;
  onPick: (uris: string[]) => void;
}

export function AddPhotosButton({ photoCount, onPick }: AddPhotosButtonProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { photoPicker, system } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const isEmpty = photoCount === 0;
  const label = t(isEmpty ? 'photos.choose' : 'photos.addMore');

  const [pickPhotos, isPicking] = useAsyncAction(async () => {
    const { isPermissionDenied, uris } = await photoPicker.pickPhotos(
      PHOTO_LIMITS.max - photoCount,
    );
    setIsDenied(isPermissionDenied);
    if (uris.length > 0) {
      onPick(uris);
    }
  });

  return (
    <>
      {isDenied && (
        <Notice
          tone="warning"
          icon="lock"
          message={t('photos.permissionDenied')}
          actionLabel={t('common:actions.openSettings')}
          onAction={system.openSettings}
        />
      )}
      <Touchable
        aria-label={label}
        disabled={isPicking}
        onPress={pickPhotos}
        style={[styles.button, isEmpty && styles.large]}
      >
        {isEmpty && <Seal icon="galleryAdd" size={sizes.tabBar} />}
        <Row gap="sm">
          {!isEmpty && <Icon name="galleryAdd" size={iconSizes.lg} color="primary" />}
          <Text variant="subheading" color="primary">
            {label}
          </Text>
        </Row>
        {isEmpty && (
          <Text variant="caption" color="secondary" isCentered>
            {t('photos.tip')}
          </Text>
        )}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  large: { padding: spacing.xxl },
});
