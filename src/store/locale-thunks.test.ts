import { createMockServices } from '@test/services';
import { launchTestStore } from '@test/store';
import { getLocales } from 'expo-localization';

import { i18n } from '@/i18n';

import { changeLocale, restoreLocale } from './locale-thunks';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function launchApp({ phoneLanguage = 'en', isRtl = false }) {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode: phoneLanguage }]);
  const services = createMockServices();
  services.layoutDirection.isRtl.mockReturnValue(isRtl);
  const { store } = await launchTestStore(services);
  await store.dispatch(restoreLocale());
  return { store, services };
}

test.each([
  { phoneLanguage: 'ar', isRtl: true, expectedLocale: 'ar', expectedReloadCount: 0 },
  { phoneLanguage: 'en', isRtl: false, expectedLocale: 'en', expectedReloadCount: 0 },
  { phoneLanguage: 'ur', isRtl: true, expectedLocale: 'en', expectedReloadCount: 1 },
])(
  'the first launch on a phone set to $phoneLanguage uses $expectedLocale',
  async ({ expectedLocale, expectedReloadCount, ...phone }) => {
    const { services } = await launchApp(phone);

    expect(i18n.language).toBe(expectedLocale);
    expect(services.system.reloadApp).toHaveBeenCalledTimes(expectedReloadCount);
  },
);

test.each([
  { phoneLanguage: 'en', isRtl: false, locale: 'ar' as const },
  { phoneLanguage: 'ar', isRtl: true, locale: 'en' as const },
])('choosing $locale reverses the direction with one reload', async ({ locale, ...phone }) => {
  const { store, services } = await launchApp(phone);

  await store.dispatch(changeLocale(locale));

  expect(services.layoutDirection.setRtl).toHaveBeenLastCalledWith(!phone.isRtl);
  expect(services.system.reloadApp).toHaveBeenCalledTimes(1);
});

test('a later launch does not reload, even if the direction failed to apply', async () => {
  const { store } = await launchApp({ phoneLanguage: 'en' });
  await store.dispatch(changeLocale('ar'));

  const { services } = await launchApp({ phoneLanguage: 'en', isRtl: false });

  expect(i18n.language).toBe('ar');
  expect(services.system.reloadApp).not.toHaveBeenCalled();
});
