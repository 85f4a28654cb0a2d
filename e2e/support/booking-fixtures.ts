import type { Locator } from '@playwright/test';

import type { DateRange, Session } from '@/store/api';

import type { AppDriver } from './app-driver';
import { expect, test as base } from './fixtures';
import { getFormatter, getTranslate } from './translator';

const OWNER_NAMES = { en: 'Salim Al Abri', ar: 'سالم العبري' };

interface BookingFixtures {
  guest: Session;
  owner: Session;
  /** The dates that `api.createBooking` books by default. */
  stay: DateRange;
}

/** Adds a new guest and a new owner, on a private server without listings. */
export const test = base.extend<BookingFixtures>({
  serverMode: 'empty',
  guest: async ({ api }, provide) => provide(await api.createUser()),
  owner: async ({ api, language }, provide) => provide(await api.createUser(OWNER_NAMES[language])),
  stay: async ({ api }, provide) => provide(await api.getWeekendStay()),
});

export function getAmountRow(app: AppDriver, label: string, amount: number): Locator {
  const name = `${label}: ${getFormatter(app.locale).formatMoney(amount)}`;
  return app.page.getByRole('group', { name, exact: true });
}

/** Pages the visible calendar forward to the month of `date`, which is this month or the next. */
export async function findCalendarDay(app: AppDriver, date: string): Promise<Locator> {
  const format = getFormatter(app.locale);
  const nextMonthButton = app.getButton(getTranslate(app.locale)('calendar.nextMonth'));
  await expect(nextMonthButton).toBeVisible();
  if (!(await app.getHeading(format.formatMonth(date)).isVisible())) {
    await nextMonthButton.click();
  }
  return app.page.getByRole('button', { name: format.formatDatePattern(date, 'EEEE d MMMM yyyy') });
}

export async function selectDates(app: AppDriver, ...dates: string[]): Promise<void> {
  for (const date of dates) {
    await (await findCalendarDay(app, date)).click();
  }
}

/** Opens the hosted card form with `button`, submits `cardNumber` and returns to the app. */
export async function payByCard(
  app: AppDriver,
  button: Locator,
  cardNumber: string,
): Promise<void> {
  const [cardPage] = await Promise.all([app.page.waitForEvent('popup'), button.click()]);
  await cardPage.locator('input[name=cardNumber]').fill(cardNumber);
  await Promise.all([
    // On a phone, this link closes the in-app browser.
    cardPage.waitForRequest(/^areesh:\/\/payment-return/),
    cardPage.locator('button[type=submit]').click(),
  ]);
  await cardPage.close();
}
