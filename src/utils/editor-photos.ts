import type { OwnerProperty } from '@/store/api';

export const PHOTO_LIMITS = { min: 3, max: 30 };

export interface EditorPhoto {
  id: string;
  /** The URL of a saved photo, or the phone's file of a newly picked one. */
  uri: string;
  blurhash?: string;
  /** Undefined until the upload succeeds. */
  mediaId?: string;
}

export function getSavedPhotos(property: OwnerProperty | undefined): EditorPhoto[] {
  return (property?.photos ?? []).map(({ mediaId, cardUrl, blurhash }) => ({
    id: mediaId,
    uri: cardUrl,
    blurhash,
    mediaId,
  }));
}

export function listMediaIds(photos: EditorPhoto[]): string[] {
  return photos.flatMap((photo) => photo.mediaId ?? []);
}

export function movePhoto(photos: EditorPhoto[], photoId: string, toIndex: number): EditorPhoto[] {
  const movedPhotos = photos.filter(({ id }) => id === photoId);
  const otherPhotos = photos.filter(({ id }) => id !== photoId);
  return [...otherPhotos.slice(0, toIndex), ...movedPhotos, ...otherPhotos.slice(toIndex)];
}
