import { selectDates, test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { OVERSIZED_HALL } from './booking-samples';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureLoadingAndError, captureOffline, captureQueryStates } from './capture-states';
import { createOwnerScenario } from './owner-scenario';
import { scrollToTop } from './scroll';

const SCREENS = [
  { name: 'owner-dashboard', routeName: 'OwnerDashboard' },
  { name: 'owner-properties', routeName: 'OwnerProperties' },
  { name: 'owner-bookings', routeName: 'OwnerBookings' },
  { name: 'owner-calendar', routeName: 'OwnerCalendar' },
] as const;

test('dashboard and lists', async ({ api, app, language, t }) => {
  await app.launch({
    session: await createOwnerScenario(api, language),
    route: ['OwnerDashboard'],
  });
  await expect(app.getButton(t('owner:payouts.addIban'))).toBeVisible();
  await captureScreen(app, 'owner-dashboard');
  await app.getButton(t('owner:dashboard.switchToGuest')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'owner-dashboard-scrolled');

  await app.getButton(t('owner:properties.seeAll', { propertyCount: 3 })).click();
  await expect(app.getText(t('owner:properties.missingCount', { count: 1 }))).toBeVisible();
  await captureScreen(app, 'owner-properties');

  await app.getButton(t('actions.back')).click();
  await app.getButton(t('owner:bookings.title')).click();
  await expect(app.getText(t('booking:status.owner.confirmed')).first()).toBeVisible();
  await captureScreen(app, 'owner-bookings');

  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'owner-bookings-cached');
  await app.getButton(t('actions.back')).click();
  await app.getText(t('offline.title')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'owner-dashboard-cached');
  await app.navigate('OwnerProperties');
  await expect(app.getText(t('owner:properties.missingCount', { count: 1 }))).toBeVisible();
  await captureScreen(app, 'owner-properties-cached');
});

test('a hall without bookings', async ({ api, app, owner, t }) => {
  await api.publishProperty(owner, OVERSIZED_HALL);
  await app.launch({ session: owner, route: ['OwnerDashboard'] });
  await expect(app.getButton(t('owner:payouts.addIban'))).toBeVisible();
  await captureScreen(app, 'owner-dashboard-no-bookings');

  await app.navigate('OwnerCalendar');
  await app.getText(t('calendar:rates.empty')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'owner-calendar-no-bookings');
});

test('calendar and selection', async ({ api, app, language, t }) => {
  await app.launch({ session: await createOwnerScenario(api, language), route: ['OwnerCalendar'] });
  await expect(app.getHeading(t('calendar:rates.title'))).toBeVisible();
  await captureScreen(app, 'owner-calendar');

  await app.page.getByRole('button', { name: t('calendar:switcher.currency') }).click();
  await captureSheet(app, 'owner-calendar-switcher');

  await selectDates(app, '2027-01-14', '2027-01-17');
  await captureScreen(app, 'owner-calendar-selection-booked');
  await selectDates(app, '2027-01-24', '2027-01-26');
  await captureScreen(app, 'owner-calendar-selection-mixed');
  await selectDates(app, '2027-01-18', '2027-01-19');
  await captureScreen(app, 'owner-calendar-selection');

  await setAirplaneMode(app, true);
  await app.getText(t('calendar:offline')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'owner-calendar-cached');
});

test('calendar month states', async ({ api, app, owner, t }) => {
  await api.publishProperty(owner);
  await captureLoadingAndError(app, 'owner-calendar-month', {
    pathPattern: /\/calendar$/,
    openScreen: async () => {
      await app.launch({ session: owner, route: ['OwnerCalendar'] });
      await expect(app.page.getByText(t('calendar:switcher.currency'))).toBeVisible();
    },
  });
});

test('calendar sheets', async ({ api, app, language, t }) => {
  await app.launch({ session: await createOwnerScenario(api, language), route: ['OwnerCalendar'] });

  await selectDates(app, '2027-01-21');
  await captureSheet(app, 'owner-phone-booking');
  await selectDates(app, '2027-01-21');
  await app.getButton(t('actions.edit')).click();
  await captureSheet(app, 'owner-phone-booking-edit');
  await selectDates(app, '2027-01-21');
  await app.getButton(t('actions.delete')).click();
  await captureSheet(app, 'owner-phone-booking-delete');

  await app.page
    .getByRole('button', { name: t('calendar:rates.minimumStay', { count: 2 }) })
    .click();
  await captureSheet(app, 'owner-seasonal-price');

  await selectDates(app, '2027-01-18', '2027-01-19');
  await app.getButton(t('calendar:selection.setPrice')).click();
  await app.getButton(t('calendar:rate.save')).click();
  await captureSheet(app, 'owner-seasonal-price-invalid');

  await app.getButton(t('calendar:legend.external')).click();
  await captureOffline(app, 'owner-phone-booking-form-offline');
  await captureSheet(app, 'owner-phone-booking-form');
  await app.getButton(t('calendar:legend.external')).click();
  await app.page.getByRole('button', { name: t('calendar:external.arrival') }).click();
  await scrollToTop(app.getText(t('calendar:external.arrival')));
  await captureSheet(app, 'owner-phone-booking-date');
});

for (const { name, routeName } of SCREENS) {
  test(`states of ${name}`, async ({ app, owner, t }) => {
    const openScreen = () => app.launch({ session: owner, route: [routeName] });
    await captureQueryStates(app, name, { pathPattern: /^\/owner/, openScreen });

    await openScreen();
    const emptyTitle = t(
      routeName === 'OwnerBookings'
        ? 'owner:bookings.empty.upcoming.title'
        : 'owner:properties.empty.title',
    );
    await expect(app.getHeading(emptyTitle)).toBeVisible();
    await captureScreen(app, `${name}-empty`);
  });
}
