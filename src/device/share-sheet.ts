import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/services';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    // The file stays, because on Android the receiving app reads it after this call resolves.
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteSharedFile(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
