import { showToast } from '@/components/ui/toast';
import type { ShareSheet } from '@/services/services';

/** Shows shared text in a toast, and downloads a shared file. */
export const fakeShareSheet: ShareSheet = {
  async shareText(text) {
    showToast(text);
  },
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  // A download leaves no copy in the app.
  deleteSharedFile() {},
};
