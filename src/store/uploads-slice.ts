import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Upload {
  /** From 0 to 1 while the upload is queued or running, and undefined after a failure. */
  progress?: number;
  /** The server's reason for refusing the photo. A network failure has none. */
  refusalMessage?: string;
}

const initialState: Partial<Record<string, Upload>> = {};

/** Uploads by photo id. They are not persisted, because no request outlives the app. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    /** A running upload keeps its progress. */
    uploadsQueued: (state, { payload: photoIds }: PayloadAction<string[]>) => {
      for (const photoId of photoIds) {
        state[photoId] = { progress: state[photoId]?.progress ?? 0 };
      }
    },
    uploadChanged: (state, action: PayloadAction<Upload & { photoId: string }>) => {
      const { photoId, ...upload } = action.payload;
      state[photoId] = upload;
    },
    uploadEnded: (state, { payload: photoId }: PayloadAction<string>) => {
      delete state[photoId];
    },
  },
  selectors: {
    selectUpload: (state, photoId: string) => state[photoId],
    selectQueuedPhotoId: (state) =>
      Object.keys(state).find((photoId) => state[photoId]?.progress !== undefined),
    selectIsUploading: (state, photos: { id: string; mediaId?: string }[]) =>
      photos.some(({ id, mediaId }) => !mediaId && state[id]?.progress !== undefined),
  },
});

export const { uploadChanged, uploadEnded, uploadsQueued } = uploadsSlice.actions;
export const { selectIsUploading, selectQueuedPhotoId, selectUpload } = uploadsSlice.selectors;
