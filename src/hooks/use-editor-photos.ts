import { randomUUID } from 'expo-crypto';

import type { OwnerProperty } from '@/store/api';
import { editsChanged, getEditKey, selectEdits } from '@/store/editor-slice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { uploadPhotos } from '@/store/upload-thunks';
import { selectIsUploading } from '@/store/uploads-slice';
import { type EditorPhoto, getSavedPhotos, movePhoto } from '@/utils/editor-photos';

export interface EditorPhotos {
  /** In display order. The first is the cover. */
  photos: EditorPhoto[];
  isUploading: boolean;
  addPhotos: (uris: string[]) => void;
  retryUpload: (photo: EditorPhoto) => void;
  movePhoto: (photoId: string, toIndex: number) => void;
  removePhoto: (photoId: string) => void;
}

/** The photos are in the store rather than the form, so that uploads outlive the screen. */
export function useEditorPhotos(property: OwnerProperty | undefined): EditorPhotos {
  const store = useAppStore();
  const editKey = getEditKey(property);
  const editedPhotos = useAppSelector((state) => selectEdits(state, editKey)?.photos);
  const photos = editedPhotos ?? getSavedPhotos(property);
  const isUploading = useAppSelector((state) => selectIsUploading(state, photos));

  function setPhotos(nextPhotos: EditorPhoto[]): void {
    store.dispatch(editsChanged({ editKey, photos: nextPhotos }));
  }

  function addPhotos(uris: string[]): void {
    const addedPhotos = uris.map((uri) => ({ id: randomUUID(), uri }));
    // Uploads may have finished while the picker was open.
    const currentPhotos = selectEdits(store.getState(), editKey)?.photos ?? photos;
    setPhotos([...currentPhotos, ...addedPhotos]);
    void store.dispatch(uploadPhotos(addedPhotos));
  }

  return {
    photos,
    isUploading,
    addPhotos,
    retryUpload: (photo) => void store.dispatch(uploadPhotos([photo])),
    movePhoto: (photoId, toIndex) => setPhotos(movePhoto(photos, photoId, toIndex)),
    removePhoto: (photoId) => setPhotos(photos.filter(({ id }) => id !== photoId)),
  };
}
