import { createInstance, type TFunction } from 'i18next';

import { ar } from '@/i18n/ar';
import { en } from '@/i18n/en';
import type { Locale } from '@/store/api';
import { createFormatter, type Formatter } from '@/utils/formatter';

/** Takes a key with its namespace, such as `booking:form.title`. */
export type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

const i18n = createInstance();
void i18n.init({
  resources: { ar, en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getTranslate(locale: Locale): Translate {
  return i18n.getFixedT(locale);
}

export function getFormatter(locale: Locale): Formatter {
  return createFormatter(i18n.getFixedT(locale, ['common', 'vocabulary']), locale);
}
