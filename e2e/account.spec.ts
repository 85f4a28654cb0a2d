import { readFile } from 'node:fs/promises';

import type { Route } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/storage';

const ACCOUNT_TAB: Route = ['Tabs', { screen: 'Account' }];

test('sign-out revokes the token and clears the phone', async ({ api, app, t }) => {
  const session = await api.createUser();
  await app.launch({ session, route: ACCOUNT_TAB });
  const logoutResponse = app.page.waitForResponse('**/auth/logout');

  await app.getButton(t('account:signOut.action')).click();
  await app.getButton(t('account:signOut.confirm')).click();
  await logoutResponse;

  await expect(api.sendRequest('GET', '/v1/me', { session })).rejects.toThrow('401');
  const storedText = await app.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(session.token);
  expect(storedText).not.toContain(session.user.id);
});

test('a user downloads their data', async ({ api, app, t }) => {
  const session = await api.createUser();
  await app.launch({ session, route: ACCOUNT_TAB });
  const download = app.page.waitForEvent('download');

  await app.getButton(t('account:about.downloadData')).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain(session.user.phone);
});

test('typing DELETE deletes the account', async ({ api, app, t }) => {
  const session = await api.createUser();
  await app.launch({ session, route: ACCOUNT_TAB });

  await app.getButton(t('account:deletion.title')).click();
  await app.getTextField(t('account:deletion.confirmationLabel')).fill('DELETE');
  await app.getButton(t('account:deletion.submit')).click();

  await app.page.getByRole('tab', { name: t('tabs.account') }).click();
  await expect(app.getButton(t('actions.signIn'))).toBeVisible();
  await expect(api.sendRequest('GET', '/v1/me', { session })).rejects.toThrow('401');
});

test('a blocked deletion names the upcoming booking', async ({ api, app, t }) => {
  const [owner, guest] = await Promise.all([api.createUser(), api.createUser()]);
  const property = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, property.id);

  await app.launch({ session: guest, route: ['DeleteAccount'] });

  await expect(app.getButton(new RegExp(booking.ref))).toBeVisible();
  await expect(app.getButton(t('account:deletion.submit'))).toBeHidden();
});

test('an owner who was last in the owner area returns there on launch', async ({ api, app, t }) => {
  const session = await api.createUser();
  await api.createDraft(session, { mediaIds: [] });
  await app.launch({ session, route: ACCOUNT_TAB });
  await app.getText(t('account:ownerCard.dashboard.title')).click();
  await waitUntilStored(app, 'preferences', '"isInOwnerArea":"true"');

  await app.restart();

  await expect(app.page).toHaveTitle('OwnerDashboard');
});
