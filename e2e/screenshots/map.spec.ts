import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { getCompareBoxes, getPropertyCards, searchNextWeekend } from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { failRequests, restoreRequests, setAirplaneMode, stallRequests } from '../support/network';
import { getTranslate } from '../support/translator';
import { captureScreen } from './capture';
import { captureOffline } from './capture-states';

const PINS_PATH = /^\/search\/pins$/;
const CARDS_PATH = /^\/search\/cards$/;

function getPricePins(app: AppDriver): Locator {
  const currency = getTranslate(app.locale)('search:filters.currency');
  return app.page.getByTestId('map').getByRole('button', { name: currency });
}

/** Opens the map of the stored search with no cached pins or cards. */
async function reopenMap(app: AppDriver): Promise<void> {
  await app.restart();
  await app.navigate('Map');
}

test('map of a search', async ({ app, t }) => {
  const skeleton = app.page.getByRole('progressbar', { name: t('states.loading') });
  await app.launch();
  await searchNextWeekend(app, 'OM-DA');
  await expect(getCompareBoxes(app).first()).toBeVisible();
  await app.getButton(t('search:results.showMap')).click();
  await expect(getPricePins(app).first()).toBeVisible();
  await captureOffline(app, 'map-offline-cached');

  await failRequests(app, CARDS_PATH);
  await getPricePins(app).first().click();
  await expect(app.getButton(t('actions.retry'))).toBeVisible();
  await captureScreen(app, 'map-card-error');

  await restoreRequests(app);
  await app.getButton(t('actions.retry')).click();
  await expect(getPropertyCards(app)).toBeVisible();
  await captureScreen(app, 'map-selected');

  await stallRequests(app, CARDS_PATH);
  await reopenMap(app);
  await getPricePins(app).first().click();
  await expect(skeleton).toBeVisible();
  await captureScreen(app, 'map-card-loading');

  await stallRequests(app, PINS_PATH);
  await reopenMap(app);
  await expect(skeleton).toBeVisible();
  await captureScreen(app, 'map-loading');
});

test('map states', async ({ app, t }) => {
  await app.launch({ deniedPermission: 'location' });
  await expect(getPropertyCards(app).first()).toBeVisible();
  await setAirplaneMode(app, true);
  await app.navigate('Map');
  await expect(app.getButton(t('search:map.showList'))).toBeVisible();
  await expect(app.getButton(t('actions.retry'))).toBeVisible();
  await captureScreen(app, 'map-offline');

  await setAirplaneMode(app, false);
  await expect(app.getText(t('search:map.unavailableTitle'))).toBeVisible();
  await captureScreen(app, 'map-tiles-failed');

  await app.getButton(t('actions.retry')).click();
  await expect(getPricePins(app).first()).toBeVisible();
  await captureScreen(app, 'map-location-denied');

  await stallRequests(app, PINS_PATH);
  await reopenMap(app);
  await expect(app.getText(t('search:map.loading'))).toBeVisible();
  await captureScreen(app, 'map-pins-loading');

  await failRequests(app, PINS_PATH);
  await reopenMap(app);
  await expect(app.getText(t('search:map.pinsError'))).toBeVisible();
  await captureScreen(app, 'map-error');
});
