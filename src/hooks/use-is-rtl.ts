import { useSyncExternalStore } from 'react';

import { i18n } from '@/i18n';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

function getIsRtl(): boolean {
  return i18n.language === 'ar';
}

/** Every text and icon calls this, so it avoids `useTranslation`, which copies `i18n` on mount. */
export function useIsRtl(): boolean {
  return useSyncExternalStore(subscribeToLanguage, getIsRtl);
}
