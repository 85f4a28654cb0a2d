import { api } from './cache-rules';
import type { Photo } from './generated';

/** The default timeout is too short for a photo on a slow mobile network. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface PhotoUpload {
  body: FormData;
  /** Receives the fraction of `body` that has been sent. */
  onProgress: (progress: number) => void;
}

/** The generated `uploadMedia` takes a plain object as its body and reports no progress. */
export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<Photo, PhotoUpload>({
      query: ({ body, onProgress }) => ({
        url: '/media',
        method: 'POST',
        body,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
      }),
    }),
  }),
});
