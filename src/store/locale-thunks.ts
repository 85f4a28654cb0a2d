import { getLocales } from 'expo-localization';

import { i18n } from '@/i18n';

import type { Locale } from './api';
import type { AppThunk } from './create-store';
import { localeChanged, selectLocale } from './preferences-slice';

/** Switches the language, and reloads the app if the layout direction changes with it. */
export function changeLocale(locale: Locale): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushStorage }) => {
    dispatch(localeChanged(locale));
    await flushStorage();
    await i18n.changeLanguage(locale);

    const isRtl = locale === 'ar';
    services.layoutDirection.setRtl(isRtl);
    if (services.layoutDirection.isRtl() !== isRtl) {
      await services.system.reloadApp();
    }
  };
}

/** Only the first launch can reload, so a direction that fails to apply causes no reload loop. */
export function restoreLocale(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedLocale = selectLocale(getState());
    if (storedLocale) {
      await i18n.changeLanguage(storedLocale);
    } else {
      await dispatch(changeLocale(getLocales()[0].languageCode === 'ar' ? 'ar' : 'en'));
    }
  };
}
