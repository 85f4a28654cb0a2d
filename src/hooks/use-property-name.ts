import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format';

/** Returns a formatter of property names that also names a draft without one. */
export function usePropertyName(): (names: { nameAr?: string; nameEn?: string }) => string {
  const { t } = useTranslation('owner');
  const { formatName } = useFormat();
  return (names) => formatName(names) || t('properties.untitled');
}
