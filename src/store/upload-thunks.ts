import type { EditorPhoto } from '@/utils/editor-photos';

import { toApiError } from './api';
import { mediaApi } from './api/media';
import type { AppThunk } from './create-store';
import { photoUploaded, selectEditedPhoto } from './editor-slice';
import { uploadChanged, uploadEnded } from './uploads-slice';

function uploadPhoto({ id: photoId, uri }: EditorPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const upload = {
      body: await services.photoPicker.createUploadBody(uri),
      onProgress: (progress: number) => dispatch(uploadChanged({ photoId, progress })),
    };
    const request = dispatch(mediaApi.endpoints.uploadPhoto.initiate(upload, { track: false }));
    const { mediaId } = await request.unwrap();
    dispatch(photoUploaded({ photoId, mediaId }));
  };
}

/** Uploads one photo at a time, because resizing holds the whole bitmap in memory. */
export function uploadPhotos(photos: EditorPhoto[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const photo of photos) {
      dispatch(uploadChanged({ photoId: photo.id, progress: 0 }));
    }
    for (const photo of photos) {
      try {
        const isRemoved = selectEditedPhoto(getState(), photo.id) === undefined;
        if (!isRemoved) {
          await dispatch(uploadPhoto(photo));
        }
        dispatch(uploadEnded(photo.id));
      } catch (error) {
        const { message, status } = toApiError(error);
        dispatch(
          uploadChanged({ photoId: photo.id, refusalMessage: status ? message : undefined }),
        );
      }
    }
  };
}
