import type { PropertyInput } from '@/store/api';

import type { ApiClient } from './support/api-client';
import {
  getCompareBoxes,
  getPropertyCards,
  searchNextWeekend,
  searchText,
} from './support/discovery';
import { expect, test } from './support/fixtures';
import { stallRequests } from './support/network';
import { waitUntilStored } from './support/storage';

test.use({ serverMode: 'empty' });

const alHamraRestHouse: PropertyInput = { nameEn: 'Al Sidra Rest House' };
const nizwaFarm: PropertyInput = {
  type: 'farm',
  nameAr: 'مزرعة الفلج',
  nameEn: 'Al Falaj Farm',
  lat: 22.93,
  lng: 57.53,
  priceWeekday: 30_000,
  priceWeekend: 30_000,
  amenities: ['garden'],
};
const bahlaManor: PropertyInput = {
  type: 'manor',
  nameAr: 'بيت بهلاء',
  nameEn: 'Bait Bahla',
  lat: 22.97,
  lng: 57.3,
  capacity: 4,
};
const barkaFarm: PropertyInput = {
  type: 'farm',
  nameAr: 'مزرعة الليمون',
  nameEn: 'Lime Grove',
  lat: 23.66,
  lng: 57.89,
};

async function publishProperties(api: ApiClient, inputs: PropertyInput[]): Promise<void> {
  const owner = await api.createUser('Salim');
  for (const input of inputs) {
    await api.publishProperty(owner, input);
  }
}

test('acceptance 1: a search without listings shows the empty state with a reset button', async ({
  app,
}) => {
  await app.launch();

  await searchNextWeekend(app, 'OM-DA');

  await expect(app.getHeading('No places match; clear filters')).toBeVisible();
  await expect(app.getButton('Reset filters')).toBeVisible();
});

test('acceptance 12: a fourth property cannot be compared', async ({ api, app }) => {
  await publishProperties(api, [alHamraRestHouse, nizwaFarm, bahlaManor, barkaFarm]);
  await app.launch();
  await app.getButton('See all').first().click();

  for (const { nameEn } of [barkaFarm, bahlaManor, nizwaFarm, alHamraRestHouse]) {
    await app.page.getByRole('checkbox', { name: `Compare ${nameEn}` }).click();
  }

  await expect(app.getText('Compare up to 3')).toBeVisible();
  await expect(app.getText('3 of 3')).toBeVisible();
});

test('a family searches, compares two properties and saves one', async ({ api, app }) => {
  await publishProperties(api, [alHamraRestHouse, nizwaFarm, bahlaManor, barkaFarm]);
  await app.launch({ session: await api.createUser() });

  await searchNextWeekend(app, 'OM-DA');
  await expect(getPropertyCards(app)).toHaveText([
    /Al Falaj Farm.*OMR\s63\.000 total/,
    /Al Sidra Rest House.*OMR\s105\.000 total/,
  ]);

  await getCompareBoxes(app).first().click();
  await getCompareBoxes(app).last().click();
  await app.getButton('Compare').click();
  await expect(app.getText('lowest price')).toBeVisible();

  await app.getButton('Clear').click();
  await app.getButton('Save to favourites').first().click();
  await app.page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(getPropertyCards(app)).toHaveText([/Al Falaj Farm/]);
});

test('a filtered search shows its one match on the map', async ({ api, app }) => {
  await publishProperties(api, [alHamraRestHouse, nizwaFarm]);
  await app.launch();
  await searchText(app, 'dakhiliyah');

  await app.getButton('Price').click();
  await app.getTextField('Highest price').fill('٣٥');
  await app.getButton('Show 1 place').click();
  await app.getButton('Show map').click();
  await app.getButton(/^OMR/).click();

  await expect(getPropertyCards(app)).toHaveText([/Al Falaj Farm/]);
});

test('a warm start paints Home before any response', async ({ api, app }) => {
  await publishProperties(api, [nizwaFarm]);
  await app.launch();
  await waitUntilStored(app, 'api', 'Al Falaj Farm');
  await stallRequests(app, /./);

  await app.restart();

  await expect(getPropertyCards(app).first()).toContainText('Al Falaj Farm');
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a plural type with a spelling variant of a wilayat finds the listing', async ({
    api,
    app,
  }) => {
    await publishProperties(api, [nizwaFarm, barkaFarm]);
    await app.launch();

    await searchText(app, 'مزارع بركا');

    await expect(getPropertyCards(app)).toHaveText([/مزرعة الليمون/]);
  });
});
