import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/ui/photo';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Photo } from '@/store/api';

export const THUMBNAIL_COUNT = 5;

interface PhotoStripProps {
  photos: Photo[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

/** Thumbnails of the active photo and its neighbours. */
export function PhotoStrip({ photos, activeIndex, onSelect }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('property');
  const centeredStartIndex = activeIndex - Math.floor(THUMBNAIL_COUNT / 2);
  const startIndex = Math.max(Math.min(centeredStartIndex, photos.length - THUMBNAIL_COUNT), 0);

  return (
    <Row role="tablist" gap="xs" justify="center">
      {photos.slice(startIndex, startIndex + THUMBNAIL_COUNT).map((photo, offset) => {
        const index = startIndex + offset;
        return (
          <Touchable
            key={photo.mediaId}
            role="tab"
            aria-label={t('gallery.photo', { position: index + 1, total: photos.length })}
            aria-selected={index === activeIndex}
            onPress={() => onSelect(index)}
            style={[styles.thumbnail, index === activeIndex && styles.active]}
          >
            <Thumbnail uri={photo.cardUrl} blurhash={photo.blurhash} size={sizes.button} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    padding: spacing.xxs,
    borderRadius: radii.row,
    borderWidth: sizes.outline,
    borderColor: colors.transparent,
  },
  active: { borderColor: colors.inverse },
});
