import { generatePhone } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import { disconnectServer, setAirplaneMode } from '../support/network';
import { requestCode } from '../support/sign-in';
import { captureScreen } from './capture';
import { captureOffline } from './capture-states';

test.use({ serverMode: 'empty' });

test('welcome', async ({ app, t }) => {
  await app.launch({ isFirstLaunch: true });
  await captureScreen(app, 'welcome');

  await app.getTextField(t('auth:phone.label')).fill('2412 3456');
  await app.getButton(t('auth:phone.submit')).click();
  await expect(app.getText(t('auth:phone.invalid'))).toBeVisible();
  await captureScreen(app, 'welcome-invalid-number');

  await disconnectServer(app);
  await app.restart();
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'welcome-offline');
});

test('sign-in, code and profile setup', async ({ api, app, t }) => {
  const phone = generatePhone();
  const codeField = app.getTextField(t('auth:code.label'));
  await app.launch({ route: ['SignIn'] });
  await captureScreen(app, 'sign-in');
  await captureOffline(app, 'sign-in-offline');

  await requestCode(app, phone);
  await codeField.fill('123');
  await captureScreen(app, 'verify-code');

  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'verify-code-offline');
  await setAirplaneMode(app, false);
  await expect(app.getText(t('offline.title'))).toBeHidden();

  const code = await api.getSignInCode(phone);
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'verify-code-incorrect');

  await codeField.fill(code);
  await expect(app.getHeading(t('auth:profile.title'))).toBeVisible();
  await captureScreen(app, 'profile-setup');

  await app.getButton(t('auth:profile.submit')).click();
  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'profile-setup-invalid-offline');
});

test('expired session', async ({ api, app, t }) => {
  const session = await api.createUser();
  await api.sendRequest('POST', '/v1/auth/logout', { session });
  await app.launch({ session });
  await expect(app.getHeading(t('auth:signIn.expiredTitle'))).toBeVisible();
  await captureScreen(app, 'sign-in-expired');
});
