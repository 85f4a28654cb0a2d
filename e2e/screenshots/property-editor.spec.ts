import { editorSteps } from '@/utils/editor-steps';

import { test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { failRequests, setAirplaneMode, stallRequests } from '../support/network';
import { openEditorStep, pickFiles, pickPhotos } from '../support/owner';
import { sendStaffRequest } from '../support/staff';
import { waitUntilStored } from '../support/storage';
import { OVERSIZED_HALL } from './booking-samples';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureQueryStates } from './capture-states';

test('a new property', async ({ app, owner, t }) => {
  await app.launch({ session: owner, route: ['PropertyEditor'], deniedPermission: 'photos' });
  await expect(app.getHeading(t('editor:basics.title'))).toBeVisible();
  await captureScreen(app, 'editor-new');

  await openEditorStep(app, 'rules');
  await app.getButton(t('editor:rules.night.checkIn')).click();
  await captureSheet(app, 'editor-time-picker');
  await app.getButton(t('editor:footer.publish')).click();
  await captureSheet(app, 'editor-checklist');

  await openEditorStep(app, 'photos');
  await app.getButton(t('editor:photos.choose')).click();
  await expect(app.getButton(t('actions.openSettings'))).toBeVisible();
  await captureScreen(app, 'editor-photos-denied');

  await openEditorStep(app, 'location');
  await app.getButton(t('editor:location.coordinates')).click();
  // Focusing the field while the sheet is opening makes the browser scroll the sheet's container.
  await expect(app.getButton(t('editor:location.placePin'))).toBeInViewport({ ratio: 1 });
  await app.getTextField(t('editor:location.coordinatesLabel')).fill('25.2048, 55.2708');
  await captureScreen(app, 'editor-coordinates');
  await app.getButton(t('editor:location.placePin')).click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'editor-outside-oman');

  await app.getButton(t('actions.close')).click();
  await captureSheet(app, 'editor-unsaved');
});

test('the steps of a complete draft', async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.createDraft(owner, {
    bedroomCount: 3,
    priceWeekend: 9_999_999,
    dayUsePriceWeekday: 25_000,
    dayUseEndTime: '22:00',
    securityDeposit: 20_000,
    familiesOnly: true,
    licenceNumber: 'MHT-2027-0412',
  });
  await app.launch({ session: owner, route: ['PropertyEditor', { propertyId }] });

  for (const step of editorSteps) {
    await openEditorStep(app, step);
    await captureScreen(app, `editor-${step}`);
  }
  for (const step of ['basics', 'rules', 'location'] as const) {
    await openEditorStep(app, step);
    await app.page.getByRole('textbox').last().scrollIntoViewIfNeeded();
    await captureScreen(app, `editor-${step}-scrolled`);
  }
  await app.page.getByRole('button', { name: t('editor:location.wilayat') }).click();
  await captureSheet(app, 'editor-wilayat');

  await openEditorStep(app, 'rules');
  await app.getButton(t('editor:footer.publish')).click();
  await captureSheet(app, 'editor-published');
});

test('photo uploads', async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.createDraft(owner);
  await app.launch({ session: owner, route: ['PropertyEditor', { propertyId }] });
  await openEditorStep(app, 'photos');

  // The server refuses this source file, because it is not an image.
  await pickFiles(app, [__filename]);
  await app.getButton(t('editor:photos.retry')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'editor-photo-refused');
  await app.getButton(t('editor:photos.remove', { number: 4 })).click();

  await failRequests(app, /^\/media$/);
  await pickPhotos(app, 1);
  await expect(app.getText(t('editor:photos.failed'))).toBeVisible();
  await stallRequests(app, /^\/media$/);
  await pickPhotos(app, 1);
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(app, 'editor-photos-uploading');

  await app.getButton(t('actions.close')).click();
  await captureSheet(app, 'editor-unsaved-uploading');
  await setAirplaneMode(app, true);
  await app.getButton(t('actions.close')).click();
  await expect(app.getText(t('editor:leave.offlineMessage'))).toBeVisible();
  await captureSheet(app, 'editor-unsaved-offline');
});

test('a pin without a map', async ({ app, owner, t }) => {
  await app.launch({ session: owner, route: ['PropertyEditor'] });
  await setAirplaneMode(app, true);
  await openEditorStep(app, 'location');
  await app.getText(t('editor:location.mapFailed')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'editor-map-failed');
});

test('a pin without the location permission', async ({ app, owner, t }) => {
  await app.launch({ session: owner, route: ['PropertyEditor'], deniedPermission: 'location' });
  await openEditorStep(app, 'location');
  await app.getButton(t('editor:location.myLocation')).click();
  await app.getButton(t('actions.openSettings')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'editor-location-denied');
});

test('a suspended listing', async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await sendStaffRequest(api, `/properties/${propertyId}/suspend`);
  await app.launch({ session: owner, route: ['PropertyEditor', { propertyId }] });
  await expect(app.getText(t('editor:notices.suspended'))).toBeVisible();
  await captureScreen(app, 'editor-suspended');
});

test('a published hall with a long name and 30 photos', async ({ api, app, owner, t }) => {
  const mediaIds = await api.uploadPhotos(owner, 30);
  const hall = await api.publishProperty(owner, { ...OVERSIZED_HALL, mediaIds });
  await app.launch({ session: owner, route: ['PropertyEditor', { propertyId: hall.id }] });
  await openEditorStep(app, 'photos');
  await captureScreen(app, 'editor-photos-30');

  await app.getButton(t('editor:menu.title')).click();
  await captureSheet(app, 'editor-menu');
  for (const action of ['unpublish', 'delete'] as const) {
    await app.getButton(t('editor:menu.title')).click();
    await app.getButton(t(`editor:${action}.action`)).click();
    await captureSheet(app, `editor-${action}`);
  }
  await app.getButton(t('editor:photos.photo', { number: 2 })).click();
  await captureSheet(app, 'editor-photo-order');

  await openEditorStep(app, 'prices');
  await setAirplaneMode(app, true);
  await expect(app.getText(t('editor:notices.offline'))).toBeVisible();
  await captureScreen(app, 'editor-cached');
});

test('edits restored after a restart', async ({ app, owner, t }) => {
  await app.launch({ session: owner, route: ['PropertyEditor'] });
  await app.page.getByRole('radio', { name: t('vocabulary:propertyType.farm') }).click();
  await waitUntilStored(app, 'editor', 'farm');
  await app.restart();
  await app.navigate('PropertyEditor');
  await expect(app.getText(t('editor:notices.restored'))).toBeVisible();
  await captureScreen(app, 'editor-restored');
});

test('states of the editor', async ({ api, app, owner, t }) => {
  const { id: propertyId } = await api.createDraft(owner, { mediaIds: [] });
  await captureQueryStates(app, 'editor', {
    pathPattern: /^\/owner/,
    openScreen: () => app.launch({ session: owner, route: ['PropertyEditor', { propertyId }] }),
  });

  await app.launch({ route: ['PropertyEditor'] });
  await expect(app.getHeading(t('editor:signedOut.title'))).toBeVisible();
  await captureScreen(app, 'editor-signed-out');
});
