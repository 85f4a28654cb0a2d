import { i18n } from '@/i18n';
import { createFormatter, type Formatter } from '@/utils/formatter';

import { useIsRtl } from './use-is-rtl';

const arabicFormatter = createFormatter(i18n.getFixedT('ar', ['common', 'vocabulary']), 'ar');
const englishFormatter = createFormatter(i18n.getFixedT('en', ['common', 'vocabulary']), 'en');

export function useFormat(): Formatter {
  return useIsRtl() ? arabicFormatter : englishFormatter;
}
