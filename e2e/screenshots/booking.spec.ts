import { randomUUID } from 'node:crypto';

import { addDaysToDate } from '@/utils/dates';

import { AUTHORISED_CARD, REFUSED_CARD } from '../support/api-client';
import { getAmountRow, payByCard, selectDates, test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { disconnectServer, setAirplaneMode } from '../support/network';
import { buildFullListing, OVERSIZED_HALL, SAMPLE_TEXTS } from './booking-samples';
import { captureScreen } from './capture';
import { captureLoadingAndError, captureQueryStates } from './capture-states';
import { scrollToTop } from './scroll';

test('booking, payment and confirmation', async ({ api, app, format, guest, owner, stay, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: guest, route: ['Booking', { propertyId, guests: 6 }] });
  await selectDates(app, stay.startDate, stay.endDate);
  await expect(getAmountRow(app, t('booking:price.total'), 105_000)).toBeVisible();
  await captureScreen(app, 'booking-dates-sheet');
  await app.getButton(t('actions.done')).click();
  await captureScreen(app, 'booking');

  await app.getButton(t('booking:form.submit.instant')).click();
  const payButton = app.getButton(
    t('booking:payment.pay', { amount: format.formatMoney(105_000) }),
  );
  await expect(payButton).toBeVisible();
  await captureScreen(app, 'payment');
  const [cardPage] = await Promise.all([app.page.waitForEvent('popup'), payButton.click()]);
  await cardPage.close();
  await expect(app.getButton(t('booking:payment.reopen'))).toBeEnabled();
  await captureScreen(app, 'payment-pending');
  await payByCard(app, app.getButton(t('booking:payment.reopen')), REFUSED_CARD);
  await expect(app.getButton(t('booking:payment.retry'))).toBeEnabled();
  await captureScreen(app, 'payment-refused');

  await payByCard(app, app.getButton(t('booking:payment.retry')), AUTHORISED_CARD);
  await expect(app.getHeading(t('booking:confirmed.title'))).toBeVisible();
  await captureScreen(app, 'booking-confirmed');
});

test('cost split', async ({ api, app, owner, stay, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ route: ['Booking', { propertyId, ...stay, guests: 9 }] });
  await app.getText(t('booking:split.perPerson', { count: 9 })).click();
  await captureScreen(app, 'booking-split-sheet');
});

test('same-day day use, with a note and house rules', async ({
  api,
  app,
  language,
  owner,
  stay,
  t,
}) => {
  const { id: propertyId } = await api.publishProperty(owner, buildFullListing(language));
  await api.setClock(`${stay.startDate}T00:30:00+04:00`);
  await app.launch({ route: ['Booking', { propertyId, ...stay, stayType: 'day_use' }] });
  await expect(app.getButton(t('booking:form.submit.instant'))).toBeEnabled();
  await captureScreen(app, 'booking-day-use');

  await app.getButton(t('booking:form.addNote')).click();
  await app.getTextField(t('booking:form.note')).fill(SAMPLE_TEXTS[language].note);
  await captureScreen(app, 'booking-note');
  await scrollToTop(app.getHeading(t('booking:terms.title')));
  await captureScreen(app, 'booking-rules');
  await app.getButton(t('actions.back')).click();
  await captureScreen(app, 'booking-discard-sheet');
});

test('a request for a hall with the longest name and highest price', async ({
  api,
  app,
  guest,
  owner,
  stay,
  t,
}) => {
  const { id: propertyId } = await api.publishProperty(owner, OVERSIZED_HALL);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay, guests: 400 }] });
  await expect(app.getButton(t('booking:form.submit.request'))).toBeEnabled();
  await captureScreen(app, 'booking-hall');

  await app.getButton(t('booking:form.submit.request')).click();
  await expect(app.getHeading(t('booking:timeline.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail-requested');
});

test('taken dates', async ({ api, app, guest, owner, stay, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await api.createConfirmedBooking(await api.createUser(), propertyId, stay);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });
  await expect(app.getHeading(t('booking:takenDates.alternatives'))).toBeVisible();
  await captureScreen(app, 'booking-dates-taken');

  await app.getButton(t('booking:takenDates.createAlert')).click();
  await expect(app.getText(t('booking:takenDates.alertActive'))).toBeVisible();
  await captureScreen(app, 'booking-alert-active');
});

test('a changed price, and airplane mode', async ({ api, app, guest, owner, stay, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  const endDate = addDaysToDate(stay.startDate, 7);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay, endDate }] });
  const submitButton = app.getButton(t('booking:form.submit.instant'));
  await expect(submitButton).toBeEnabled();
  await api.sendRequest('PATCH', `/v1/owner/properties/${propertyId}`, {
    session: owner,
    body: { priceWeekday: 60_000 },
  });
  await submitButton.click();
  await expect(getAmountRow(app, t('booking:price.total'), 441_000)).toBeVisible();
  await captureScreen(app, 'booking-price-changed');

  await setAirplaneMode(app, true);
  await expect(app.getButton(t('booking:form.book'))).toBeDisabled();
  await captureScreen(app, 'booking-offline-cached');
});

test('booking form states', async ({ app, t }) => {
  const openScreen = () => app.launch({ route: ['Booking', { propertyId: randomUUID() }] });
  await captureLoadingAndError(app, 'booking', { pathPattern: /^\/properties\//, openScreen });

  await disconnectServer(app);
  await openScreen();
  await expect(app.getHeading(t('booking:form.notCached.title'))).toBeVisible();
  await captureScreen(app, 'booking-offline');
});

test('dates sheet and quote states', async ({ api, app, owner, stay, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await captureLoadingAndError(app, 'booking-dates-sheet', {
    pathPattern: /\/availability$/,
    openScreen: async () => {
      await app.launch({ route: ['Booking', { propertyId }] });
      await expect(app.getButton(t('actions.done'))).toBeInViewport();
    },
  });
  await captureLoadingAndError(app, 'booking-quote', {
    pathPattern: /\/quote$/,
    openScreen: async () => {
      await app.launch({ route: ['Booking', { propertyId, ...stay }] });
      await expect(app.getButton(t('booking:form.addNote'))).toBeVisible();
    },
  });
});

test('payment states', async ({ api, app, guest, owner, t }) => {
  const booking = await api.createBooking(guest, (await api.publishProperty(owner)).id);
  const openScreen = () =>
    app.launch({ session: guest, route: ['Payment', { bookingId: booking.id }] });
  await captureQueryStates(app, 'payment', { pathPattern: /^\/bookings\//, openScreen });

  await openScreen();
  await expect(app.page.getByRole('timer')).toBeVisible();
  await setAirplaneMode(app, true);
  await expect(app.getText(t('booking:payment.offline'))).toBeVisible();
  await captureScreen(app, 'payment-offline-cached');
});

test('confirmation states', async ({ app, guest }) => {
  await captureQueryStates(app, 'booking-confirmed', {
    pathPattern: /^\/bookings\//,
    openScreen: () =>
      app.launch({ session: guest, route: ['BookingConfirmed', { bookingId: randomUUID() }] }),
  });
});
