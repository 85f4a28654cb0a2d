import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/utils/formatter';

export function useFormat(): Formatter {
  const { t, i18n } = useTranslation(['common', 'vocabulary']);
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
}
