import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { renderSignInFlow, submitPhone } from '@test/render-sign-in-flow';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

function pressPasskeyButton() {
  apiMock.onPost('/auth/passkey/options').reply(200, { challengeId: 'challenge-1', options: {} });
  apiMock.onPost('/auth/passkey/verify').reply(200, { token: 'new-token', user: buildUser() });
  return userEvent.press(screen.getByRole('button', { name: 'Sign in with a passkey' }));
}

test('opens Home without an account', async () => {
  renderSignInFlow();

  await userEvent.press(screen.getByRole('button', { name: 'Browse without signing in' }));

  expect(screen.getByText('Home')).toBeVisible();
});

test('requests a code for a number typed in Arabic digits', async () => {
  renderSignInFlow();

  await submitPhone('٩٢١٢ ٣٤٥٦');

  await screen.findByLabelText('Verification code');
  expect(getRequestBodies('post', '/auth/otp/request')).toEqual([{ phone: '+96892123456' }]);
});

test('refuses a landline at its field and keeps the input', async () => {
  renderSignInFlow();

  await submitPhone('24123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/starting with 7 or 9/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('24123456');
});

test('shows the message of a rate limit', async () => {
  renderSignInFlow();
  apiMock.onPost('/auth/otp/request').reply(429, { code: 'too_many_codes', message: 'Wait.' });

  await submitPhone();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wait.');
});

test('opens the code screen for a number that has just received a code', async () => {
  renderSignInFlow();
  apiMock.onPost('/auth/otp/request').reply(429, { code: 'code_too_soon', message: 'Wait.' });

  await submitPhone();

  expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
});

test('stays on Home when a code is sent after sign-in was skipped', async () => {
  const { handler, sendReply } = createDeferredReply();
  renderSignInFlow();
  apiMock.onPost('/auth/otp/request').reply(handler);
  await submitPhone();
  await userEvent.press(screen.getByRole('button', { name: 'Browse without signing in' }));

  await sendReply(204);

  expect(screen.queryByLabelText('Verification code')).toBeNull();
});

test('disables sending a code while offline', () => {
  renderSignInFlow({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('signs in with a passkey', async () => {
  renderSignInFlow();

  await pressPasskeyButton();

  expect(await screen.findByText('Home')).toBeVisible();
  expect(getRequestBodies('post', '/auth/passkey/verify')).toEqual([
    { challengeId: 'challenge-1', credential: { id: 'credential-1' } },
  ]);
});

test('suggests a code when the phone has no passkey', async () => {
  const { services } = renderSignInFlow();
  services.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));

  await pressPasskeyButton();

  expect(await screen.findByText(/Sign in with a code instead/)).toBeOnTheScreen();
});

test('switches to Arabic', async () => {
  const { services } = renderSignInFlow();

  await userEvent.press(screen.getByRole('button', { name: 'العربية' }));

  await waitFor(() => expect(services.layoutDirection.setRtl).toHaveBeenCalledWith(true));
  expect(screen.getByRole('button', { name: 'أرسل الرمز' })).toBeVisible();
});

test("opens the privacy policy in the app's language", async () => {
  const { services } = renderSignInFlow({ locale: 'ar' });

  await userEvent.press(screen.getByRole('link', { name: 'سياسة الخصوصية' }));

  expect(services.browser.openPage).toHaveBeenCalledWith('https://areesh.test/privacy?lang=ar');
});
