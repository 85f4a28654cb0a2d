import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import type { EditorPhoto } from '@/utils/editor-photos';
import { playSelectionHaptic } from '@/utils/haptics';

interface PhotoOrderSheetProps {
  photo: EditorPhoto;
  photos: EditorPhoto[];
  isOpen: boolean;
  onMove: (photoId: string, toIndex: number) => void;
  onClose: () => void;
}

export function PhotoOrderSheet({
  photo,
  photos,
  isOpen,
  onMove,
  onClose,
}: PhotoOrderSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const index = photos.findIndex(({ id }) => id === photo.id);

  function moveToIndex(toIndex: number): void {
    playSelectionHaptic();
    onMove(photo.id, toIndex);
  }

  function makeCover(): void {
    moveToIndex(0);
    onClose();
  }

  const footer = (
    <ActionBar>
      <Button
        label={t('photos.makeCover')}
        variant="secondary"
        disabled={index === 0}
        onPress={makeCover}
      />
      <Button label={t('common:actions.done')} onPress={onClose} />
    </ActionBar>
  );
  const positionControl = (
    <Row gap="md">
      <IconButton
        icon="back"
        label={t('photos.moveEarlier')}
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <Text aria-live="polite" variant="subheading">
        {t('photos.positionValue', { number: index + 1, photoCount: photos.length })}
      </Text>
      <IconButton
        icon="forward"
        label={t('photos.moveLater')}
        disabled={index === photos.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('photos.orderTitle')} footer={footer}>
      <Photo uri={photo.uri} blurhash={photo.blurhash} style={styles.photo} />
      <ListRow title={t('photos.position')} end={positionControl} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
