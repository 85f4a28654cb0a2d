import { randomUUID } from 'node:crypto';

import type { Route } from '../support/app-driver';
import { test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { buildFullListing, OVERSIZED_HALL, SAMPLE_TEXTS } from './booking-samples';
import { captureScreen } from './capture';
import { captureLoadingAndError, captureOffline, captureQueryStates } from './capture-states';
import { scrollToTop } from './scroll';

const BOOKINGS_TAB: Route = ['Tabs', { screen: 'Bookings' }];

test('my bookings', async ({ api, app, guest, owner, stay, t }) => {
  await api.createBooking(guest, (await api.publishProperty(owner)).id);
  await api.createConfirmedBooking(guest, (await api.publishProperty(owner)).id);
  const hall = await api.publishProperty(owner, OVERSIZED_HALL);
  await api.createBooking(guest, hall.id, { startDate: stay.endDate, guests: 400 });
  await app.launch({ session: guest, route: BOOKINGS_TAB });
  await expect(app.page.getByRole('timer')).toBeVisible();
  await captureScreen(app, 'my-bookings');
  await captureOffline(app, 'my-bookings-offline-cached');

  await app.page.getByRole('tab', { name: t('booking:list.group.past') }).click();
  await expect(app.getHeading(t('booking:list.empty.past.title'))).toBeVisible();
  await captureScreen(app, 'my-bookings-empty');
});

test('my bookings states', async ({ app, guest }) => {
  await app.launch({ route: BOOKINGS_TAB });
  await captureScreen(app, 'my-bookings-signed-out');
  await captureQueryStates(app, 'my-bookings', {
    pathPattern: /^\/bookings/,
    openScreen: () => app.launch({ session: guest, route: BOOKINGS_TAB }),
  });
});

test('a confirmed booking and its cancellation', async ({
  api,
  app,
  guest,
  language,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner, buildFullListing(language));
  const booking = await api.createConfirmedBooking(guest, property.id);
  await app.launch({ session: guest, route: ['BookingDetail', { bookingId: booking.id }] });
  await expect(app.getHeading(t('booking:timeline.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail');
  await captureOffline(app, 'booking-detail-offline-cached');
  await scrollToTop(app.getHeading(t('booking:timeline.title')));
  await captureScreen(app, 'booking-detail-timeline');

  await app.getButton(t('booking:cancel.action')).click();
  await expect(app.getButton(t('booking:cancel.confirm'))).toBeEnabled();
  await captureScreen(app, 'booking-cancellation-sheet');
  await app.getButton(t('booking:cancel.confirm')).click();
  await expect(app.getText(t('booking:status.guest.cancelled_guest'))).toBeVisible();
  await captureScreen(app, 'booking-detail-cancelled');
});

test('the cancellation of an unpaid booking', async ({ api, app, guest, owner, t }) => {
  const booking = await api.createBooking(guest, (await api.publishProperty(owner)).id);
  const route: Route = ['BookingDetail', { bookingId: booking.id }];
  await app.launch({ session: guest, route });
  await expect(app.getHeading(t('booking:timeline.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail-unpaid');

  await app.getButton(t('booking:cancel.action')).click();
  await expect(app.getText(t('booking:cancel.unpaid'))).toBeInViewport();
  await captureScreen(app, 'booking-cancellation-sheet-unpaid');

  await captureLoadingAndError(app, 'booking-cancellation-sheet', {
    pathPattern: /\/refund-quote$/,
    openScreen: async () => {
      await app.launch({ session: guest, route });
      await app.getButton(t('booking:cancel.action')).click();
      await expect(app.getButton(t('booking:cancel.keep'))).toBeInViewport();
    },
  });
});

test("an owner's request, and its expiry", async ({ api, app, guest, language, owner, t }) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  const booking = await api.createBooking(guest, property.id, {
    note: SAMPLE_TEXTS[language].note,
  });
  const route: Route = ['BookingDetail', { bookingId: booking.id }];
  await app.launch({ session: owner, route });
  await expect(app.getButton(t('booking:request.accept'))).toBeVisible();
  await captureScreen(app, 'request-detail');
  await app.getButton(t('booking:request.decline')).click();
  await captureScreen(app, 'request-decline-sheet');

  await api.advanceClock({ hours: 24 });
  await app.launch({ session: guest, route });
  await expect(app.getButton(t('booking:detail.bookAgain'))).toBeVisible();
  await captureScreen(app, 'booking-detail-expired');
});

test('a declined request', async ({ api, app, guest, owner, t }) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  const booking = await api.createBooking(guest, property.id);
  await api.sendRequest('POST', `/v1/bookings/${booking.id}/decline`, { session: owner });
  await app.launch({ session: guest, route: ['BookingDetail', { bookingId: booking.id }] });
  await expect(app.getText(t('booking:statusHint.guest.declined'))).toBeVisible();
  await captureScreen(app, 'booking-detail-declined');
});

test("an owner's cancellation", async ({ api, app, guest, owner, t }) => {
  const booking = await api.createConfirmedBooking(guest, (await api.publishProperty(owner)).id);
  await app.launch({ session: owner, route: ['BookingDetail', { bookingId: booking.id }] });
  await expect(app.getHeading(t('booking:timeline.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail-owner');

  await app.getButton(t('booking:cancel.action')).click();
  await expect(app.getButton(t('booking:cancel.confirm'))).toBeEnabled();
  await captureScreen(app, 'booking-cancellation-sheet-owner');
});

test('past and cancelled bookings', async ({ api, app, guest, owner, t }) => {
  const property = await api.publishProperty(owner);
  await api.cancelBooking(guest, (await api.createBooking(guest, property.id)).id);
  await api.setClock((await api.createConfirmedBooking(guest, property.id)).checkOutAt);
  await app.launch({ session: guest, route: BOOKINGS_TAB });

  await app.page.getByRole('tab', { name: t('booking:list.group.past') }).click();
  await expect(app.getButton(t('review:form.title'))).toBeVisible();
  await captureScreen(app, 'my-bookings-past');

  await app.page.getByRole('tab', { name: t('booking:list.group.cancelled') }).click();
  await expect(app.getText(t('booking:status.guest.cancelled_guest'))).toBeVisible();
  await captureScreen(app, 'my-bookings-cancelled');
});

test('review form', async ({ api, app, guest, language, owner, t }) => {
  const booking = await api.createConfirmedBooking(guest, (await api.publishProperty(owner)).id);
  const params = { bookingId: booking.id };
  await app.launch({ session: guest, route: ['ReviewForm', params] });
  await expect(app.getHeading(t('review:closed.title'))).toBeVisible();
  await captureScreen(app, 'review-form-closed');

  await api.setClock(booking.checkOutAt);
  await app.launch({ session: guest, route: ['BookingDetail', params] });
  await expect(app.getButton(t('review:form.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail-completed');
  await app.getButton(t('review:form.title')).click();
  await app.getButton(t('review:form.submit')).click();
  await captureScreen(app, 'review-form-invalid');

  await app.page.getByRole('radio', { name: t('rating.stars', { value: 4 }) }).click();
  await app.getTextField(t('review:form.text')).fill(SAMPLE_TEXTS[language].reviews[0][1]);
  await captureScreen(app, 'review-form');
  await captureOffline(app, 'review-form-offline-cached');
  await app.getButton(t('review:form.submit')).click();
  await expect(app.getHeading(t('review:ownReview.guest'))).toBeVisible();
  await captureScreen(app, 'booking-detail-reviewed');

  await app.launch({ session: guest, route: ['ReviewForm', params] });
  await expect(app.getHeading(t('review:alreadyReviewed.title'))).toBeVisible();
  await captureScreen(app, 'review-form-reviewed');
});

test('review form states', async ({ app, guest }) => {
  await captureQueryStates(app, 'review-form', {
    pathPattern: /^\/bookings\//,
    openScreen: () =>
      app.launch({ session: guest, route: ['ReviewForm', { bookingId: randomUUID() }] }),
  });
});

test('booking detail states', async ({ app, guest, t }) => {
  const route: Route = ['BookingDetail', { bookingId: randomUUID() }];
  const openScreen = () => app.launch({ session: guest, route });
  await captureQueryStates(app, 'booking-detail', { pathPattern: /^\/bookings\//, openScreen });

  await openScreen();
  await expect(app.getHeading(t('booking:detail.notFound.title'))).toBeVisible();
  await captureScreen(app, 'booking-detail-not-found');
});
