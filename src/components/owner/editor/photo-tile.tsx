import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, iconSizes, radii, spacing } from '@/constants/theme';
import type { EditorPhoto } from '@/utils/editor-photos';

import { UploadOverlay } from './upload-overlay';

const MIN_TILE_HEIGHTS = { cover: 164, other: 112 };

function CoverBadge(): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Row gap="xs" style={styles.coverBadge}>
      <Icon name="starFilled" size={iconSizes.xs} color="star" />
      <Text variant="caption" weight="semibold">
        {t('photos.cover')}
      </Text>
    </Row>
  );
}

interface PhotoTileProps {
  photo: EditorPhoto;
  index: number;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  index,
  onPress,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('editor');
  const isCover = index === 0;
  const isUploaded = photo.mediaId !== undefined;
  const number = index + 1;
  return (
    <View style={[styles.tile, isCover && styles.cover]}>
      <Touchable
        aria-label={t('photos.photo', { number })}
        accessibilityHint={t('photos.orderHint')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <Photo uri={photo.uri} blurhash={photo.blurhash} style={StyleSheet.absoluteFill} />
        {isCover && isUploaded && <CoverBadge />}
      </Touchable>
      {!isUploaded && <UploadOverlay photoId={photo.id} onRetry={onRetry} />}
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          variant="overlay"
          size="small"
          label={t('photos.remove', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TILE_HEIGHTS.other,
    overflow: 'hidden',
    borderRadius: radii.row,
  },
  cover: { minHeight: MIN_TILE_HEIGHTS.cover },
  coverBadge: {
    alignSelf: 'flex-start',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  removeButton: { position: 'absolute', top: 0, end: 0 },
});
