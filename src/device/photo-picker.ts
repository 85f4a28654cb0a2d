import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '@/services/services';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Always re-encodes, because a file named `.jpg` can hold HEIC, which the server refuses. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded photo holds tens of megabytes of native memory until it is released or collected.
  for (const nativeObject of [resized, original, context]) {
    nativeObject.release();
  }
  return jpeg.uri;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) {
      return { isPermissionDenied: true, uris: [] };
    }
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // Android's fallback document picker ignores `selectionLimit`.
    const uris = (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
    return { isPermissionDenied: false, uris };
  },
  async createUploadBody(uri) {
    const file = { uri: await convertToJpeg(uri), name: 'photo.jpg', type: 'image/jpeg' };
    const body = new FormData();
    // React Native's FormData streams a part from its `uri`, which the DOM types do not describe.
    body.append('file', file as unknown as Blob);
    return body;
  },
};
