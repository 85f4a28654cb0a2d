import type { PropertyCardList } from '@/store/api';

import type { Route } from '../support/app-driver';
import {
  getCompareBoxes,
  getPropertyCards,
  openSearchSheet,
  searchNextWeekend,
} from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { failRequests, setAirplaneMode, stallRequests } from '../support/network';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureOffline, captureQueryStates } from './capture-states';
import { scrollToEnd, scrollToTop } from './scroll';

const resultsRoute: Route = ['Tabs', { screen: 'Search', params: { screen: 'Results' } }];
const favouritesRoute: Route = ['Tabs', { screen: 'Favourites' }];

test('home', async ({ app, t }) => {
  await app.launch();
  await searchNextWeekend(app, 'OM-DA');
  await expect(getCompareBoxes(app).first()).toBeVisible();
  await app.getButton(t('actions.back')).click();
  await captureScreen(app, 'home');
  await captureOffline(app, 'home-offline-cached');
  await scrollToTop(app.getHeading(t('search:home.recentSearches')));
  await captureScreen(app, 'home-scrolled');

  await app.getButton(t('search:allGovernorates')).click();
  await captureScreen(app, 'home-governorates');

  await captureQueryStates(app, 'home', {
    pathPattern: /^\/properties$/,
    openScreen: () => app.launch(),
  });
});

test('search sheet', async ({ app, t }) => {
  const sheet = app.page.getByRole('dialog');
  const wilayat = t('vocabulary:wilayat.barka');
  await app.launch();
  await openSearchSheet(app);
  await expect(sheet).toBeVisible();
  await captureScreen(app, 'search-where');

  await app.getTextField(t('search:home.searchHint')).fill('zzz');
  await expect(app.getText(t('search:sheet.where.searchText', { text: 'zzz' }))).toBeVisible();
  await captureScreen(app, 'search-no-suggestions');

  await app.getTextField(t('search:home.searchHint')).fill(wilayat.slice(0, 2));
  await expect(sheet.getByText(wilayat, { exact: true })).toBeVisible();
  await captureScreen(app, 'search-suggestions');

  await sheet.getByText(wilayat, { exact: true }).click();
  await sheet.getByRole('checkbox', { name: t('search:sheet.when.nextWeekend') }).click();
  await captureScreen(app, 'search-when');

  await app.getButton(t('actions.next')).click();
  await sheet.getByRole('radio').nth(1).click();
  await captureScreen(app, 'search-who');
});

test('results', async ({ app, t }) => {
  await app.launch();
  await searchNextWeekend(app, 'OM-DA');
  await expect(getCompareBoxes(app).first()).toBeVisible();
  await captureScreen(app, 'results');

  await app.getText(t('search:sort.newest')).click();
  await captureScreen(app, 'results-sort');
  await app.getButton(t('actions.close')).click();

  await app.getButton(t('search:filters.section.price')).click();
  const maxPriceField = app.getTextField(t('search:filters.maxPrice'));
  // Focusing a field that is still below the viewport scrolls the clipped frame of the sheet.
  await expect(maxPriceField).toBeInViewport({ ratio: 1 });
  await maxPriceField.fill('1,500');
  await captureScreen(app, 'results-price-invalid');
  await app.getButton(t('actions.close')).click();

  await app.getButton(t('search:filters.title')).click();
  await app.page.getByRole('checkbox', { name: t('vocabulary:propertyTypePlural.yacht') }).click();
  await expect(app.getButton(t('search:filters.applyNone'))).toBeVisible();
  await captureScreen(app, 'results-filters');
  await scrollToTop(app.getHeading(t('search:filters.section.stay')));
  await captureScreen(app, 'results-filters-scrolled');

  await app.getButton(t('search:filters.applyNone')).click();
  await expect(app.getButton(t('search:results.reset'))).toBeVisible();
  await captureScreen(app, 'results-empty');

  await app.getButton(t('search:results.reset')).click();
  await expect(getCompareBoxes(app).first()).toBeVisible();
  await captureScreen(app, 'results-all');
  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title')).last()).toBeVisible();
  await captureScreen(app, 'results-offline-cached');
});

test('filter shortcuts', async ({ app, t }) => {
  await app.launch({ route: resultsRoute });
  for (const section of ['type', 'amenities', 'rating'] as const) {
    await app.getButton(t(`search:filters.section.${section}`)).click();
    await captureSheet(app, `results-${section}-sheet`);
  }
});

test('results states', async ({ app, t }) => {
  await app.launch({ route: resultsRoute, deniedPermission: 'location' });
  await app.getText(t('search:sort.newest')).click();
  await captureScreen(app, 'results-sort-location-denied');

  await captureQueryStates(app, 'results', {
    pathPattern: /^\/properties$/,
    openScreen: () => app.launch({ route: resultsRoute }),
  });
});

test('the next page of results', async ({ app, t }) => {
  const retryButton = app.getButton(t('actions.retry'));
  await app.launch({ route: resultsRoute });
  await expect(getCompareBoxes(app).first()).toBeVisible();
  await failRequests(app, /^\/properties$/);
  await scrollToEnd(getCompareBoxes(app).first(), retryButton);
  await captureScreen(app, 'results-next-page-error');

  await stallRequests(app, /^\/properties$/);
  await retryButton.click();
  await expect(app.page.getByRole('progressbar', { name: t('states.loading') })).toBeVisible();
  await captureScreen(app, 'results-next-page-loading');
});

test('compare', async ({ app, t }) => {
  await app.launch();
  await searchNextWeekend(app, 'OM-DA');
  await getCompareBoxes(app).nth(1).click();
  await getCompareBoxes(app).nth(2).click();
  await getCompareBoxes(app).nth(0).click();
  await captureScreen(app, 'results-compare-tray');

  await getCompareBoxes(app).nth(2).scrollIntoViewIfNeeded();
  await app.page.getByRole('checkbox', { checked: false }).first().click();
  await expect(app.getText(t('search:compare.limit', { limit: 3 }))).toBeVisible();
  await captureScreen(app, 'results-compare-limit');
  await expect(app.getText(t('search:compare.limit', { limit: 3 }))).not.toBeInViewport();

  await app.getButton(t('search:compare.open')).click();
  await expect(app.getText(t('search:compare.capacity'))).toBeVisible();
  await captureScreen(app, 'compare');
  await captureOffline(app, 'compare-offline-cached');

  await captureQueryStates(app, 'compare', {
    pathPattern: /^\/search\/cards$/,
    openScreen: async () => {
      await app.restart();
      await app.navigate('Compare');
    },
  });

  await app.launch({ route: ['Compare'] });
  await expect(app.getHeading(t('search:compare.emptyTitle'))).toBeVisible();
  await captureScreen(app, 'compare-empty');
});

test('favourites', async ({ api, app, t }) => {
  const session = await api.createUser();
  const openScreen = () => app.launch({ session, route: favouritesRoute });
  await app.launch({ route: favouritesRoute });
  await expect(app.getButton(t('actions.signIn'))).toBeVisible();
  await captureScreen(app, 'favourites-signed-out');

  await openScreen();
  await expect(app.getHeading(t('search:favourites.emptyTitle'))).toBeVisible();
  await captureScreen(app, 'favourites-empty');

  const { items } = await api.sendRequest<PropertyCardList>(
    'GET',
    '/v1/properties?sort=rating&limit=2',
  );
  await Promise.all(
    items.map(({ id }) => api.sendRequest('PUT', `/v1/favourites/${id}`, { session })),
  );
  await openScreen();
  await expect(app.getButton(t('search:favourites.remove'))).toHaveCount(2);
  await captureScreen(app, 'favourites');
  await captureOffline(app, 'favourites-offline-cached');

  await captureQueryStates(app, 'favourites', { pathPattern: /^\/favourites$/, openScreen });
});

test.describe('without the seed data', () => {
  test.use({ serverMode: 'empty' });

  test('home without listings', async ({ app, t }) => {
    await app.launch();
    await expect(app.getHeading(t('search:home.emptyTitle'))).toBeVisible();
    await captureScreen(app, 'home-empty');
  });

  test('longest name, highest price and no reviews', async ({ api, app, t }) => {
    await api.publishProperty(await api.createUser(), {
      nameAr: 'استراحة ومزرعة جبال الحجر الغربي للعائلات والمناسبات الكبيرة',
      nameEn: 'The Western Hajar Mountains Family Rest House and Palm Grove',
      priceWeekday: 9_999_999,
      priceWeekend: 9_999_999,
    });
    await app.launch();
    await expect(getPropertyCards(app).first()).toBeVisible();
    await captureScreen(app, 'home-long-content');

    await searchNextWeekend(app, 'OM-DA');
    await expect(getCompareBoxes(app)).toBeVisible();
    await captureScreen(app, 'results-long-content');

    await app.launch({ route: ['Map'] });
    await expect(app.getText(t('search:map.empty'))).toBeVisible();
    await captureScreen(app, 'map-empty');

    await app.getButton(t('search:map.showOman')).click();
    await app.page.getByTestId('map').getByRole('button').click();
    await expect(getPropertyCards(app)).toBeVisible();
    await captureScreen(app, 'map-long-content');
  });
});
