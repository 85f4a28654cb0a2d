import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
const ImagePicker = jest.requireMock('expo-image-picker');
const { ImageManipulator } = jest.requireMock('expo-image-manipulator');

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  const resize = jest.fn(() => ({ renderAsync }));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, resize, release: jest.fn() });
  return { resize, saveAsync };
}

test('reports a denied permission', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photoPicker.pickPhotos(3)).toEqual({ isPermissionDenied: true, uris: [] });
});

test('returns no photos when the picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual({ isPermissionDenied: false, uris: [] });
});

test('returns at most maxCount photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });

  expect((await photoPicker.pickPhotos(1)).uris).toEqual(['a']);
});

test.each([
  { width: 4032, height: 3024, expectedWidth: 2048 },
  { width: 3024, height: 4032, expectedWidth: 1536 },
  { width: 800, height: 600, expectedWidth: 800 },
])('resizes $width×$height to width $expectedWidth', async ({ width, height, expectedWidth }) => {
  const { resize } = mockImage(width, height);

  await photoPicker.createUploadBody('file:///a.png');

  expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});

test('uploads a re-encoded copy even of a small file named .jpg', async () => {
  const { saveAsync } = mockImage(400, 300);
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  await photoPicker.createUploadBody('file:///a.jpg');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///converted.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
