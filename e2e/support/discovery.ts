import type { Locator } from '@playwright/test';

import type { Governorate } from '@/store/api';

import type { AppDriver } from './app-driver';
import { getTranslate } from './translator';

export function getPropertyCards(app: AppDriver): Locator {
  return app.page.getByRole('link');
}

export function getCompareBoxes(app: AppDriver): Locator {
  return app.page.getByRole('checkbox', {
    name: getTranslate(app.locale)('search:compare.toggle'),
  });
}

export async function openSearchSheet(app: AppDriver): Promise<void> {
  await app.getText(getTranslate(app.locale)('search:home.searchTitle')).click();
}

/** Starts on Home and ends on Results. */
export async function searchText(app: AppDriver, text: string): Promise<void> {
  const field = app.getTextField(getTranslate(app.locale)('search:home.searchHint'));
  await openSearchSheet(app);
  await field.fill(text);
  await field.press('Enter');
}

/** Searches `governorate` for six guests next weekend. Starts on Home and ends on Results. */
export async function searchNextWeekend(app: AppDriver, governorate: Governorate): Promise<void> {
  const t = getTranslate(app.locale);
  const sheet = app.page.getByRole('dialog');
  await openSearchSheet(app);
  await sheet.getByText(t(`vocabulary:governorate.${governorate}`), { exact: true }).click();
  await sheet.getByRole('checkbox', { name: t('search:sheet.when.nextWeekend') }).click();
  await app.getButton(t('actions.next')).click();
  await sheet.getByRole('radio', { name: t('vocabulary:count.guests', { count: 6 }) }).click();
  await app.getButton(t('search:sheet.submit')).click();
}
