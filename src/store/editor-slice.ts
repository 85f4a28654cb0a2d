import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EditorPhoto } from '@/utils/editor-photos';
import type { PropertyValues } from '@/utils/property-form';

import type { OwnerProperty } from './api';

/** What the owner has changed and not saved. It is persisted, so it survives a restart. */
interface UnsavedEdits {
  values?: Partial<PropertyValues>;
  photos?: EditorPhoto[];
}

interface EditorState {
  editsByKey: Partial<Record<string, UnsavedEdits>>;
}

const initialState: EditorState = { editsByKey: {} };

/** `property` is undefined until its first save. */
export function getEditKey(property: OwnerProperty | undefined): string {
  return property?.id ?? 'new';
}

function findPhoto(state: EditorState, photoId: string): EditorPhoto | undefined {
  return Object.values(state.editsByKey)
    .flatMap((edits) => edits?.photos ?? [])
    .find(({ id }) => id === photoId);
}

function hasSamePhotos(property: OwnerProperty, photos: EditorPhoto[]): boolean {
  return (
    photos.length === property.photos.length &&
    photos.every(({ mediaId }, index) => mediaId === property.photos[index]?.mediaId)
  );
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editsChanged: (state, action: PayloadAction<UnsavedEdits & { editKey: string }>) => {
      const { editKey, ...changes } = action.payload;
      const edits = { ...state.editsByKey[editKey], ...changes };
      if (edits.values || edits.photos) {
        state.editsByKey[editKey] = edits;
      } else {
        delete state.editsByKey[editKey];
      }
    },
    editsDiscarded: (state, { payload: editKey }: PayloadAction<string>) => {
      delete state.editsByKey[editKey];
    },
    /** Keeps the photo list, now under the property's id, while it has photos that were not saved. */
    editsSaved: (state, action: PayloadAction<{ editKey: string; property: OwnerProperty }>) => {
      const { editKey, property } = action.payload;
      const photos = state.editsByKey[editKey]?.photos;
      delete state.editsByKey[editKey];
      if (photos && !hasSamePhotos(property, photos)) {
        state.editsByKey[property.id] = { photos };
      }
    },
    photoUploaded: (state, action: PayloadAction<{ photoId: string; mediaId: string }>) => {
      const photo = findPhoto(state, action.payload.photoId);
      if (photo) {
        photo.mediaId = action.payload.mediaId;
      }
    },
  },
  selectors: {
    selectEdits: (state, editKey: string) => state.editsByKey[editKey],
    selectEditedPhoto: findPhoto,
  },
});

export const { editsChanged, editsDiscarded, editsSaved, photoUploaded } = editorSlice.actions;
export const { selectEditedPhoto, selectEdits } = editorSlice.selectors;
