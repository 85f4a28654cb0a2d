import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { EditorPhotos } from '@/hooks/use-editor-photos';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import { useSheetState } from '@/hooks/use-sheet-state';
import { type EditorPhoto, listMediaIds, PHOTO_LIMITS } from '@/utils/editor-photos';

import { AddPhotosButton } from './add-photos-button';
import { PhotoOrderSheet } from './photo-order-sheet';
import { PhotoTile } from './photo-tile';
import { StepHeading } from './step-heading';

export function PhotosStep({ photoState }: { photoState: EditorPhotos }): ReactElement {
  const { t } = useTranslation('editor');
  const { clearErrors, control } = usePropertyFormContext();
  const { errors } = useFormState({ control });
  const orderSheet = useSheetState<EditorPhoto>();
  const { addPhotos, movePhoto, photos, removePhoto, retryUploads } = photoState;
  const uploadedCount = listMediaIds(photos).length;

  function handlePick(uris: string[]): void {
    clearErrors('root.mediaIds');
    addPhotos(uris);
  }

  return (
    <>
      <StepHeading
        title={t('photos.title')}
        hint={t('photos.hint', PHOTO_LIMITS)}
        detail={uploadedCount > 0 ? t('photos.uploaded', { count: uploadedCount }) : undefined}
      />
      <FieldError message={errors.root?.mediaIds?.message} />
      {photos.length > 0 && (
        <Row align="stretch" isWrapping style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.cell, index === 0 && styles.coverCell]}>
              <PhotoTile
                photo={photo}
                index={index}
                onPress={() => orderSheet.open(photo)}
                onRetry={retryUploads}
                onRemove={() => removePhoto(photo.id)}
              />
            </View>
          ))}
        </Row>
      )}
      {photos.length < PHOTO_LIMITS.max && (
        <AddPhotosButton photoCount={photos.length} onPick={handlePick} />
      )}
      {photos.length > 1 && (
        <Text variant="caption" color="secondary" isCentered>
          {t('photos.orderHint')}
        </Text>
      )}
      {orderSheet.item && (
        <PhotoOrderSheet
          photo={orderSheet.item}
          photos={photos}
          isOpen={orderSheet.isOpen}
          onMove={movePhoto}
          onClose={orderSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  coverCell: { width: '100%' },
});
