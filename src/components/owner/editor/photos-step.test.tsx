import { apiMock } from '@test/api-mock';
import { buildOwnerProperty } from '@test/builders/owner';
import { buildPhoto } from '@test/builders/property';
import { createDeferredReply } from '@test/deferred-reply';
import { createDeferredValue } from '@test/deferred-value';
import { pressButton } from '@test/interactions';
import { openEditor, openNewEditor, openStep, saveChanges } from '@test/property-editor';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';

import type { OwnerProperty } from '@/store/api';

/** The property has the photos a, b and c, and the picker returns `uris`. */
async function openPhotosStep(uris: string[] = [], property: Partial<OwnerProperty> = {}) {
  const view = await openEditor(property);
  view.services.photoPicker.pickPhotos.mockResolvedValue({ isPermissionDenied: false, uris });
  await openStep('Photos');
  return view;
}

/** Stops uploads at 64%, and returns a function that lets them finish. */
function pauseUploads() {
  const { handler, sendReply } = createDeferredReply();
  apiMock.onPost('/media').reply(({ onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.64 } as AxiosProgressEvent);
    return handler();
  });
  return () => sendReply(200, buildPhoto('d'));
}

describe('uploading', () => {
  it('appends the picked photos in order', async () => {
    apiMock.onPost('/media').replyOnce(200, buildPhoto('d'));
    apiMock.onPost('/media').replyOnce(200, buildPhoto('e'));
    await openPhotosStep(['file:///d.heic', 'file:///e.heic']);

    await pressButton('Add more photos');
    await screen.findByText('5 uploaded');

    expect(await saveChanges()).toMatchObject({
      mediaIds: ['media-a', 'media-b', 'media-c', 'media-d', 'media-e'],
    });
  });

  it('shows the progress', async () => {
    pauseUploads();
    await openPhotosStep(['file:///d.heic']);

    await pressButton('Add more photos');

    expect(await screen.findByText('Uploading 64%')).toBeOnTheScreen();
  });

  it('continues on another step, and enables Publish when it ends', async () => {
    const resumeUploads = pauseUploads();
    await openPhotosStep(['file:///d.heic'], { status: 'draft' });
    await pressButton('Add more photos');
    await pressButton('Next');
    expect(await screen.findByLabelText('Uploading…')).toBeDisabled();

    await resumeUploads();

    expect(await screen.findByLabelText('Publish')).toBeEnabled();
  });

  it('skips a queued photo that was removed', async () => {
    const resumeUploads = pauseUploads();
    const { services } = await openPhotosStep(['file:///d.heic', 'file:///e.heic']);
    await pressButton('Add more photos');

    await pressButton('Remove photo 5');
    await resumeUploads();
    await screen.findByText('4 uploaded');

    expect(services.photoPicker.createUploadBody.mock.calls).toEqual([['file:///d.heic']]);
  });

  it('queues a second selection behind the running upload', async () => {
    pauseUploads();
    const { services } = await openPhotosStep(['file:///d.heic']);
    await pressButton('Add more photos');

    await pressButton('Add more photos');
    await screen.findByLabelText('Photo 5');

    expect(services.photoPicker.createUploadBody).toHaveBeenCalledTimes(1);
  });

  it('retries all failed photos with one press', async () => {
    apiMock.onPost('/media').timeout();
    await openPhotosStep(['file:///d.heic', 'file:///e.heic']);
    await pressButton('Add more photos');
    await waitFor(() => expect(screen.getAllByText('Upload failed')).toHaveLength(2));
    apiMock.onPost('/media').reply(200, buildPhoto('d'));

    await fireEventAsync.press(screen.getAllByLabelText('Retry')[0]!);

    expect(await screen.findByText('5 uploaded')).toBeOnTheScreen();
  });

  it('shows why the server refused a photo', async () => {
    apiMock
      .onPost('/media')
      .reply(422, { code: 'unsupported_image', message: 'This file is damaged.' });
    await openPhotosStep(['file:///d.heic']);

    await pressButton('Add more photos');

    expect(await screen.findByText('This file is damaged.')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  it('limits the selection to a total of 30 photos', async () => {
    const { services } = await openPhotosStep();

    await pressButton('Add more photos');

    expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith(27);
  });

  it('keeps photos that were picked while the draft was being created', async () => {
    const { services } = openNewEditor();
    const { handler, sendReply } = createDeferredReply();
    const selection = createDeferredValue<{ isPermissionDenied: boolean; uris: string[] }>();
    apiMock.onPost('/owner/properties').reply(handler);
    apiMock.onPost('/media').reply(200, buildPhoto('d'));
    services.photoPicker.pickPhotos.mockReturnValue(selection.promise);
    await openStep('Photos');
    await pressButton('Save as draft');
    fireEvent.press(screen.getByLabelText('Choose photos'));

    await sendReply(200, buildOwnerProperty({ status: 'draft', photos: [] }));
    await screen.findByText('Draft saved');
    await selection.resolve({ isPermissionDenied: false, uris: ['file:///d.heic'] });

    expect(await screen.findByText('1 uploaded')).toBeOnTheScreen();
  });

  it('offers Settings when access is denied', async () => {
    const { services } = await openPhotosStep();
    services.photoPicker.pickPhotos.mockResolvedValue({ isPermissionDenied: true, uris: [] });

    await pressButton('Add more photos');
    await pressButton('Open Settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe('arranging', () => {
  it('moves the chosen cover to the front', async () => {
    await openPhotosStep();

    await pressButton('Photo 3');
    await pressButton('Make cover');

    expect(await saveChanges()).toMatchObject({ mediaIds: ['media-c', 'media-a', 'media-b'] });
  });

  it('moves a photo one position later', async () => {
    await openPhotosStep();

    await pressButton('Photo 2');
    await pressButton('Move later');
    await pressButton('Done');

    expect(await saveChanges()).toMatchObject({ mediaIds: ['media-a', 'media-c', 'media-b'] });
  });

  it('removes a photo', async () => {
    await openPhotosStep();

    await pressButton('Remove photo 1');

    expect(await saveChanges()).toMatchObject({ mediaIds: ['media-b', 'media-c'] });
  });
});
