import type { PhotoPicker } from '@/services/services';

import { requestPermission } from './permissions';

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = true;
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Opens the browser's file dialog, and uploads each file as it is. */
export const fakePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    if ((await requestPermission('photos')) !== 'granted') {
      return { isPermissionDenied: true, uris: [] };
    }
    const files = (await chooseFiles()).slice(0, maxCount);
    return { isPermissionDenied: false, uris: files.map((file) => URL.createObjectURL(file)) };
  },
  async createUploadBody(uri) {
    const response = await fetch(uri);
    const body = new FormData();
    body.append('file', await response.blob(), 'photo');
    return body;
  },
};
