import { randomUUID } from 'node:crypto';

import { addDaysToDate } from '@/utils/dates';

import { test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { sendStaffRequest } from '../support/staff';
import { buildFullListing, createReviews, OVERSIZED_HALL } from './booking-samples';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureOffline, captureQueryStates } from './capture-states';
import { scrollToTop } from './scroll';

test('property detail', async ({ api, app, guest, language, owner, t }) => {
  const { id: propertyId, licenceNumber } = await api.publishProperty(
    owner,
    buildFullListing(language),
  );
  await sendStaffRequest(api, `/properties/${propertyId}/verify-licence`, { licenceNumber });
  await createReviews(api, propertyId, language);
  const stay = await api.getWeekendStay();
  await api.createConfirmedBooking(guest, propertyId, {
    startDate: addDaysToDate(stay.endDate, 1),
    endDate: addDaysToDate(stay.endDate, 4),
  });
  await app.launch({ route: ['PropertyDetail', { propertyId, ...stay }] });
  await expect(app.getButton(t('review:showAll', { total: 3 }))).toBeVisible();
  await captureScreen(app, 'property');

  const sectionTitles = {
    amenities: t('property:amenities.title'),
    availability: t('property:availability.title'),
    reviews: t('review:title'),
    rules: t('property:rules.title'),
    location: t('property:location.title'),
  };
  for (const [name, title] of Object.entries(sectionTitles)) {
    await scrollToTop(app.getHeading(title));
    await captureScreen(app, `property-${name}`);
  }

  await app.getButton(t('review:showAll', { total: 3 })).click();
  await expect(app.page.getByRole('img', { name: t('rating.stars', { value: 4 }) })).toBeVisible();
  await captureScreen(app, 'reviews');
  await captureOffline(app, 'reviews-offline-cached');
});

test('property sheets', async ({ api, app, owner, t }) => {
  const { id: propertyId, amenities } = await api.publishProperty(owner);
  await app.launch({ route: ['PropertyDetail', { propertyId }] });

  await app.getButton(t('actions.share')).click();
  await captureSheet(app, 'property-share-sheet');
  await app.getButton(t('property:amenities.seeAll', { total: amenities.length })).click();
  await captureSheet(app, 'property-amenities-sheet');
});

test('a hall with the longest name, the highest price, 30 photos and no reviews', async ({
  api,
  app,
  owner,
  stay,
  t,
}) => {
  const mediaIds = await api.uploadPhotos(owner, 30);
  const { id: propertyId } = await api.publishProperty(owner, { ...OVERSIZED_HALL, mediaIds });
  await app.launch({ route: ['PropertyDetail', { propertyId, ...stay, guests: 400 }] });
  await expect(app.getButton(t('property:availability.clear'))).toBeVisible();
  await captureScreen(app, 'property-hall');
  await scrollToTop(app.getHeading(t('property:prices.title.event')));
  await captureScreen(app, 'property-hall-prices');
  await scrollToTop(app.getHeading(t('review:title')));
  await captureScreen(app, 'property-no-reviews');

  await app.navigate('Gallery', { propertyId, photoIndex: 13 });
  await captureScreen(app, 'gallery');
  await app.navigate('Reviews', { propertyId });
  await expect(app.getHeading(t('review:empty.title'))).toBeVisible();
  await captureScreen(app, 'reviews-empty');
});

test("an owner's preview of a draft", async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.createDraft(owner);
  await app.launch({ session: owner, route: ['PropertyDetail', { propertyId, isPreview: true }] });
  await expect(app.getButton(t('property:ownListing.closePreview'))).toBeVisible();
  await captureScreen(app, 'property-preview');
});

test('a viewed property offline', async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ route: ['PropertyDetail', { propertyId }] });
  await expect(app.getButton(t('calendar.nextMonth'))).toBeVisible();
  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'property-offline-cached');

  await app.getButton(t('actions.back')).click();
  await app.navigate('PropertyDetail', { propertyId });
  await scrollToTop(app.getText(t('property:location.mapError')));
  await captureScreen(app, 'property-map-failed');
});

test('property states', async ({ app, t }) => {
  const openScreen = () => app.launch({ route: ['PropertyDetail', { propertyId: randomUUID() }] });
  await captureQueryStates(app, 'property', { pathPattern: /^\/properties\//, openScreen });

  await openScreen();
  await expect(app.getHeading(t('property:unavailable.title'))).toBeVisible();
  await captureScreen(app, 'property-unavailable');
});

test('gallery states', async ({ app }) => {
  await captureQueryStates(app, 'gallery', {
    pathPattern: /^\/properties\//,
    openScreen: () => app.launch({ route: ['Gallery', { propertyId: randomUUID() }] }),
  });
});

test('review list states', async ({ app }) => {
  await captureQueryStates(app, 'reviews', {
    pathPattern: /\/reviews$/,
    openScreen: () => app.launch({ route: ['Reviews', { propertyId: randomUUID() }] }),
  });
});
