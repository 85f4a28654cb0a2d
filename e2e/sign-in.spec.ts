import { generatePhone } from './support/api-client';
import { expect, test } from './support/fixtures';
import { requestCode, signInWithCode } from './support/sign-in';

for (const language of ['en', 'ar'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a new user signs in, enters a name and stays signed in', async ({ api, app, t }) => {
      await app.launch({ isFirstLaunch: true });

      await signInWithCode(app, api, generatePhone());
      await app.getTextField(t('auth:profile.nameLabel')).fill('Salim Al Abri');
      await app.getButton(t('auth:profile.submit')).click();
      await expect(app.page.getByRole('tab', { name: t('tabs.account') })).toBeVisible();
      await app.restart();

      await app.page.getByRole('tab', { name: t('tabs.account') }).click();
      await expect(app.getText('Salim Al Abri')).toBeVisible();
    });
  });
}

test('choosing Arabic reloads the app once, right to left', async ({ app }) => {
  await app.launch({ isFirstLaunch: true });
  let loadCount = 0;
  app.page.on('domcontentloaded', () => loadCount++);

  await app.getButton('العربية').click();

  await expect(app.getButton('أرسل الرمز')).toHaveCSS('direction', 'rtl');
  expect(loadCount).toBe(1);
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('the code runs left to right', async ({ app, t }) => {
    await app.launch({ isFirstLaunch: true });
    await requestCode(app, generatePhone());

    await app.getTextField(t('auth:code.label')).fill('١٢');

    const firstDigit = await app.getText('1').boundingBox();
    const secondDigit = await app.getText('2').boundingBox();
    expect(firstDigit?.x).toBeLessThan(Number(secondDigit?.x));
  });
});

test.describe('with a revoked session', () => {
  test.use({ serverMode: 'empty' });

  test('a 401 leads to sign-in and back to the form with its input', async ({ api, app, t }) => {
    const session = await api.createUser();
    // The number may receive its next code after one minute.
    await api.advanceClock({ minutes: 2 });
    await app.launch({ session, route: ['EditProfile'] });
    await app.getTextField(t('auth:profile.nameLabel')).fill('Maryam Al Busaidi');
    await api.sendRequest('POST', '/v1/auth/logout', { session });

    await app.getButton(t('actions.save')).click();
    await signInWithCode(app, api, session.user.phone);

    await expect(app.getTextField(t('auth:profile.nameLabel'))).toHaveValue('Maryam Al Busaidi');
    await app.getButton(t('actions.save')).click();
    await expect(app.getText(t('account:profile.saved'))).toBeVisible();
  });
});

test('a passkey signs its user in after a sign-out', async ({ api, app, t }) => {
  const session = await api.createUser();
  await app.launch({ session, route: ['Tabs', { screen: 'Account' }] });
  await app.getButton(t('account:passkeys.title')).click();
  await app.getButton(t('account:passkeys.add')).click();
  await expect(app.getText('Browser preview')).toBeVisible();
  await app.getButton(t('actions.back')).click();
  await app.getButton(t('account:signOut.action')).click();
  await app.getButton(t('account:signOut.confirm')).click();

  await app.getButton(t('actions.signIn')).click();
  await app.getButton(t('auth:signIn.passkey')).click();

  await expect(app.getText(session.user.displayName)).toBeVisible();
});
