import { expect, test } from './support/fixtures';
import { disconnectServer, restoreRequests, stallRequests } from './support/network';
import { waitUntilStored } from './support/storage';

test('a booking that was never opened is readable after an offline restart', async ({
  api,
  app,
  t,
}) => {
  const [owner, guest] = await Promise.all([api.createUser(), api.createUser()]);
  const property = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, property.id);
  await app.launch({ session: guest });
  // Only the booking's detail has the owner's number.
  await waitUntilStored(app, 'api', owner.user.phone);

  await disconnectServer(app);
  await app.restart();
  await app.page.getByRole('tab', { name: t('tabs.bookings') }).click();
  await app.getButton(new RegExp(property.nameEn)).click();

  await expect(app.getText(new RegExp(booking.ref))).toBeVisible();
  await expect(app.getText(t('offline.title'))).toBeVisible();
});

test('a favourite and its viewed detail are readable after an offline restart', async ({
  api,
  app,
  t,
}) => {
  const [owner, guest] = await Promise.all([api.createUser(), api.createUser()]);
  const property = await api.publishProperty(owner);
  await api.sendRequest('PUT', `/v1/favourites/${property.id}`, { session: guest });
  await app.launch({ session: guest, route: ['PropertyDetail', { propertyId: property.id }] });
  await waitUntilStored(app, 'api', 'favouritePages');
  await waitUntilStored(app, 'api', property.descriptionEn);

  await disconnectServer(app);
  await app.restart();
  await app.page.getByRole('tab', { name: t('tabs.favourites') }).click();
  await app.page.getByRole('link', { name: property.nameEn }).click();

  await expect(app.getText(property.descriptionEn)).toBeVisible();
});

test.describe('with listings that no other test changes', () => {
  test.use({ serverMode: 'empty' });

  test('a warm start paints Home from the cache before any response', async ({ api, app }) => {
    const property = await api.publishProperty(await api.createUser());
    await app.launch();
    await waitUntilStored(app, 'api', property.nameEn);

    await stallRequests(app, /./);
    await app.restart();

    await expect(app.getText(property.nameEn).first()).toBeVisible();
  });
});

test('the offline banner disappears by itself when the server is back', async ({ app, t }) => {
  await disconnectServer(app);
  await app.launch({ isFirstLaunch: true });
  await expect(app.getText(t('offline.title'))).toBeVisible();

  await restoreRequests(app);

  await expect(app.getText(t('offline.title'))).toBeHidden();
});
