import { toApiError } from './api';
import { mediaApi } from './api/media';
import type { AppThunk } from './create-store';
import { photoUploaded, selectEditedPhoto } from './editor-slice';
import { selectQueuedPhotoId, uploadChanged, uploadEnded, uploadsQueued } from './uploads-slice';

/** Skips a photo that was removed while it was queued. */
function uploadPhoto(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const photo = selectEditedPhoto(getState(), photoId);
    if (!photo) {
      return;
    }
    const upload = {
      body: await services.photoPicker.createUploadBody(photo.uri),
      onProgress: (progress: number) => dispatch(uploadChanged({ photoId, progress })),
    };
    const request = dispatch(mediaApi.endpoints.uploadPhoto.initiate(upload, { track: false }));
    const { mediaId } = await request.unwrap();
    dispatch(photoUploaded({ photoId, mediaId }));
  };
}

function processUploadQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let photoId = selectQueuedPhotoId(getState());
    while (photoId !== undefined) {
      try {
        await dispatch(uploadPhoto(photoId));
        dispatch(uploadEnded(photoId));
      } catch (error) {
        const { message, status } = toApiError(error);
        dispatch(uploadChanged({ photoId, refusalMessage: status ? message : undefined }));
      }
      photoId = selectQueuedPhotoId(getState());
    }
  };
}

/** The queue uploads one photo at a time, because resizing holds the whole bitmap in memory. */
export function queueUploads(photoIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const isQueueIdle = selectQueuedPhotoId(getState()) === undefined;
    dispatch(uploadsQueued(photoIds));
    if (isQueueIdle) {
      void dispatch(processUploadQueue());
    }
  };
}
