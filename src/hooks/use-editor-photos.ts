import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import type { OwnerProperty } from '@/store/api';
import { editsChanged, getEditKey, selectEdits } from '@/store/editor-slice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { queueUploads } from '@/store/upload-thunks';
import { selectIsUploading } from '@/store/uploads-slice';
import { type EditorPhoto, getSavedPhotos, movePhoto } from '@/utils/editor-photos';

export interface EditorPhotos {
  /** In display order. The first is the cover. */
  photos: EditorPhoto[];
  isUploading: boolean;
  addPhotos: (uris: string[]) => void;
  /** Retries every failed upload, because a lost connection fails them all. */
  retryUploads: () => void;
  movePhoto: (photoId: string, toIndex: number) => void;
  removePhoto: (photoId: string) => void;
}

/** The photos are in the store rather than the form, so that uploads outlive the screen. */
export function useEditorPhotos(property: OwnerProperty | undefined): EditorPhotos {
  const store = useAppStore();
  const editedPhotos = useAppSelector((state) => selectEdits(state, getEditKey(property))?.photos);
  const photos = editedPhotos ?? getSavedPhotos(property);
  const isUploading = useAppSelector((state) => selectIsUploading(state, photos));
  const propertyRef = useRef(property);

  useEffect(() => {
    propertyRef.current = property;
  }, [property]);

  /** Reads the latest photos, because a save or an upload can finish while the picker is open. */
  function updatePhotos(getNextPhotos: (currentPhotos: EditorPhoto[]) => EditorPhoto[]): void {
    const editKey = getEditKey(propertyRef.current);
    const currentPhotos =
      selectEdits(store.getState(), editKey)?.photos ?? getSavedPhotos(propertyRef.current);
    store.dispatch(editsChanged({ editKey, photos: getNextPhotos(currentPhotos) }));
  }

  function uploadPhotos(candidates: EditorPhoto[]): void {
    const photoIds = candidates.filter(({ mediaId }) => !mediaId).map(({ id }) => id);
    store.dispatch(queueUploads(photoIds));
  }

  function addPhotos(uris: string[]): void {
    const addedPhotos = uris.map((uri) => ({ id: randomUUID(), uri }));
    updatePhotos((current) => [...current, ...addedPhotos]);
    uploadPhotos(addedPhotos);
  }

  return {
    photos,
    isUploading,
    addPhotos,
    retryUploads: () => uploadPhotos(photos),
    movePhoto: (photoId, toIndex) =>
      updatePhotos((current) => movePhoto(current, photoId, toIndex)),
    removePhoto: (photoId) => updatePhotos((current) => current.filter(({ id }) => id !== photoId)),
  };
}
