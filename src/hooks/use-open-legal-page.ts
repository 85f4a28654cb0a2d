import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/context';

export type LegalPage = 'terms' | 'privacy' | 'account-deletion';

/** Returns a function that opens one of the server's legal pages in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl, browser } = useServices();
  const { i18n } = useTranslation();
  return (page) => void browser.openPage(`${apiUrl}/${page}?lang=${i18n.language}`);
}
