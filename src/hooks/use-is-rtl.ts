import { useTranslation } from 'react-i18next';

export function useIsRtl(): boolean {
  return useTranslation().i18n.language === 'ar';
}
