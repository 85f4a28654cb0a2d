import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { renderScreen } from '@test/render';
import { enterCode, renderSignInFlow, signInAs } from '@test/render-sign-in-flow';
import { screen, userEvent } from '@testing-library/react-native';

import { VerifyCodeScreen } from './verify-code-screen';

const phone = '+96892123456';
const incorrectCodeError = { code: 'code_incorrect', message: 'That code is not right.' };

test('stores the token and opens Home for a returning user', async () => {
  const { services } = renderSignInFlow();

  await signInAs(buildUser());

  expect(await screen.findByText('Home')).toBeVisible();
  expect(await services.tokenStorage.readToken()).toBe('new-token');
});

test('submits a code typed in Arabic digits as Latin digits', async () => {
  apiMock.onPost('/auth/otp/verify').reply(422, incorrectCodeError);
  renderScreen(VerifyCodeScreen, { params: { phone } });

  await enterCode('٠١٢ ٣٤٥');

  await screen.findByRole('alert');
  expect(getRequestBodies('post', '/auth/otp/verify')).toEqual([{ phone, code: '012345' }]);
});

test('shows why a code was refused and keeps it', async () => {
  apiMock.onPost('/auth/otp/verify').reply(422, incorrectCodeError);
  renderScreen(VerifyCodeScreen, { params: { phone } });

  await enterCode('111111');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is not right.');
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('111111');
});

test('replaces a partial code with a pasted one', async () => {
  apiMock.onPost('/auth/otp/verify').reply(422, incorrectCodeError);
  renderScreen(VerifyCodeScreen, { params: { phone } });
  await enterCode('12');

  await enterCode('12654321');

  await screen.findByRole('alert');
  expect(getRequestBodies('post', '/auth/otp/verify')).toEqual([{ phone, code: '654321' }]);
});

test('submits no second code while the first is being verified', async () => {
  const { handler, sendReply } = createDeferredReply();
  apiMock.onPost('/auth/otp/verify').reply(handler);
  renderScreen(VerifyCodeScreen, { params: { phone } });
  await enterCode('111111');

  await enterCode('111112');

  await sendReply(422, incorrectCodeError);
  await screen.findByRole('alert');
  expect(getRequestBodies('post', '/auth/otp/verify')).toHaveLength(1);
});

test('lets the system fill in the code from an SMS', () => {
  renderScreen(VerifyCodeScreen, { params: { phone } });

  expect(screen.getByLabelText('Verification code')).toHaveProp('autoComplete', 'one-time-code');
});

test('does not submit five digits', async () => {
  renderScreen(VerifyCodeScreen, { params: { phone } });

  await enterCode('12345');

  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
  expect(getRequestBodies('post', '/auth/otp/verify')).toEqual([]);
});

test('offers no new code during the first minute', () => {
  renderScreen(VerifyCodeScreen, { params: { phone } });

  expect(screen.getByText('You can ask for a new code in 1:00')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('sends a new code once the delay is over', async () => {
  apiMock.onPost('/auth/otp/request').reply(204);
  renderScreen(VerifyCodeScreen, { params: { phone, resendDelaySeconds: 0 } });

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText(/You can ask for a new code in/);
  expect(getRequestBodies('post', '/auth/otp/request')).toEqual([{ phone }]);
});
