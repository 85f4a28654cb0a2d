import { storageKeys } from '@dev/storage-keys';

import type { Route } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureOffline, captureQueryStates } from './capture-states';

const ACCOUNT_TAB: Route = ['Tabs', { screen: 'Account' }];
const LONGEST_NAMES = {
  en: 'Abdulrahman bin Mohammed bin Abdullah bin Sulaiman Al Harthi',
  ar: 'عبد الرحمن بن محمد بن عبد الله بن سليمان بن إبراهيم الحارثي',
};

test.use({ serverMode: 'empty' });

test('account tab', async ({ api, app, t }) => {
  await app.launch({ session: await api.createUser(), route: ACCOUNT_TAB });
  await captureScreen(app, 'account');

  await app.getText(t('account:version', { version: '1.0.0' })).scrollIntoViewIfNeeded();
  await captureScreen(app, 'account-scrolled');

  await app.getButton(t('account:signOut.action')).click();
  await expect(app.getButton(t('account:signOut.confirm'))).toBeInViewport();
  await captureScreen(app, 'account-sign-out-sheet');
});

test('account tab when signed out', async ({ app, t }) => {
  await app.launch({ route: ACCOUNT_TAB });
  await captureScreen(app, 'account-signed-out');

  await app.getText(t('account:language.title')).click();
  await expect(app.getText(t('account:language.hint'))).toBeInViewport();
  await captureScreen(app, 'account-language-sheet');

  await app.navigate('Licences');
  await captureScreen(app, 'licences');
});

test('owner with a long name', async ({ api, app, language, t }) => {
  const session = await api.createUser(LONGEST_NAMES[language]);
  await api.createDraft(session, { mediaIds: [] });
  await app.launch({ session, route: ACCOUNT_TAB });
  await expect(app.getText(t('account:ownerCard.dashboard.title'))).toBeVisible();
  await captureScreen(app, 'account-owner');

  await setAirplaneMode(app, true);
  await expect(app.getText(t('account:offline'))).toBeVisible();
  await captureScreen(app, 'account-offline');

  await app.getButton(t('account:signOut.action')).click();
  await captureSheet(app, 'account-sign-out-sheet-offline');
});

test('edit profile', async ({ api, app, language, t }) => {
  await app.launch({ session: await api.createUser(), route: ['EditProfile'] });
  await captureScreen(app, 'edit-profile');

  await app.getTextField(t('auth:profile.nameLabel')).fill(LONGEST_NAMES[language]);
  await setAirplaneMode(app, true);
  await expect(app.getText(t('account:offline'))).toBeVisible();
  await captureScreen(app, 'edit-profile-offline');

  await app.getButton(t('actions.back')).click();
  await captureSheet(app, 'edit-profile-discard-sheet');
});

test('notification settings', async ({ api, app, t }) => {
  const session = await api.createUser();
  await app.launch({ session, route: ['NotificationSettings'], deniedPermission: 'push' });
  await expect(app.getButton(t('actions.openSettings'))).toBeVisible();
  await captureScreen(app, 'notification-settings-denied');

  await app.launch({ session, route: ['NotificationSettings'] });
  await expect(app.getButton(t('account:notifications.enable'))).toBeVisible();
  await captureScreen(app, 'notification-settings-undetermined');

  await app.getButton(t('account:notifications.enable')).click();
  await expect(app.getButton(t('account:notifications.enable'))).toBeHidden();
  await captureScreen(app, 'notification-settings');
  await captureOffline(app, 'notification-settings-offline-cached');
});

test('passkeys', async ({ api, app, t }) => {
  await app.launch({ session: await api.createUser(), route: ['Passkeys'] });
  await expect(app.getHeading(t('account:passkeys.introTitle'))).toBeVisible();
  await captureScreen(app, 'passkeys-empty');

  await app.getButton(t('account:passkeys.add')).click();
  await expect(app.getText('Browser preview')).toBeVisible();
  await captureScreen(app, 'passkeys-added');

  await expect(app.getText(t('account:passkeys.added'))).not.toBeInViewport();
  await captureScreen(app, 'passkeys');
  await captureOffline(app, 'passkeys-offline-cached');

  await app.getButton(t('account:passkeys.removeLabel', { name: 'Browser preview' })).click();
  await expect(app.getButton(t('actions.remove'))).toBeInViewport();
  await captureScreen(app, 'passkeys-remove-sheet');
});

test('passkeys on a phone that does not support them', async ({ api, app, t }) => {
  await app.launch({ session: await api.createUser() });
  await app.page.evaluate(
    (key) => localStorage.setItem(key, 'false'),
    storageKeys.hasPasskeySupport,
  );
  await app.navigate('Passkeys');
  await expect(app.getHeading(t('account:passkeys.introTitle'))).toBeVisible();
  await captureScreen(app, 'passkeys-unsupported');
});

test('account deletion', async ({ api, app, t }) => {
  const [owner, guest] = await Promise.all([api.createUser(), api.createUser()]);
  const openScreen = () => app.launch({ session: owner, route: ['DeleteAccount'] });
  await openScreen();
  await expect(app.getHeading(t('account:deletion.introTitle'))).toBeVisible();
  await captureScreen(app, 'delete-account');
  await captureOffline(app, 'delete-account-offline-cached');

  await api.createConfirmedBooking(guest, (await api.publishProperty(owner)).id);
  await openScreen();
  await expect(app.getHeading(t('account:deletion.blockedTitle'))).toBeVisible();
  await captureScreen(app, 'delete-account-blocked');

  await api.advanceClock({ days: 30 });
  await openScreen();
  await expect(app.getButton(t('account:deletion.addBankAccount'))).toBeVisible();
  await captureScreen(app, 'delete-account-money-owed');
});

const QUERY_SCREENS: { name: string; route: Route; pathPattern: RegExp }[] = [
  { name: 'notification-settings', route: ['NotificationSettings'], pathPattern: /-settings$/ },
  { name: 'passkeys', route: ['Passkeys'], pathPattern: /passkeys$/ },
  { name: 'delete-account', route: ['DeleteAccount'], pathPattern: /deletion-check$/ },
];

for (const { name, route, pathPattern } of QUERY_SCREENS) {
  test(`${name} query states`, async ({ api, app }) => {
    const session = await api.createUser();
    const openScreen = () => app.launch({ session, route });
    await captureQueryStates(app, name, { pathPattern, openScreen });
  });
}
