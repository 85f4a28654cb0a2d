import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildPayoutSummary } from '@test/builders/payout';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigators';

import { BankAccountScreen } from './bank-account-screen';

const iban = 'om81 0180 0000 0129 9123 456';

async function renderForm({ isOnline = true } = {}) {
  apiMock.onGet('/owner/payout-summary').reply(200, buildPayoutSummary());
  renderScreen(BankAccountScreen, { user: buildUser(), isOnline });
  await screen.findByDisplayValue('Salim Al Abri');
}

async function submitIban(value: string) {
  fireEvent.changeText(screen.getByLabelText('IBAN'), value);
  await userEvent.press(screen.getByRole('button', { name: 'Save bank account' }));
}

test('saves a new IBAN with the current holder name, and goes back', async () => {
  apiMock.onPut('/owner/bank-account').reply(200, {});
  await renderForm();

  await submitIban(iban);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(getRequestBodies('put', '/owner/bank-account')).toEqual([
    { iban, holderName: 'Salim Al Abri' },
  ]);
});

test('closes no other screen when the save ends after the user has left', async () => {
  const { handler, sendReply } = createDeferredReply();
  apiMock.onPut('/owner/bank-account').reply(handler);
  await renderForm();
  await submitIban(iban);
  await userEvent.press(screen.getByLabelText('Back'));
  await act(async () => navigationRef.navigate('Payouts'));

  await sendReply(200, {});
  await screen.findByText('Bank account saved');

  expect(getCurrentRoute().name).toBe('Payouts');
});

test('requires an IBAN', async () => {
  await renderForm();

  await submitIban(' ');

  expect(await screen.findByText('Enter your IBAN.')).toBeVisible();
});

test("shows the server's refusal at the IBAN field", async () => {
  const fields = [{ field: 'iban', code: 'invalid_iban', message: 'Check the IBAN.' }];
  apiMock.onPut('/owner/bank-account').reply(422, { code: 'invalid_input', message: '', fields });
  await renderForm();

  await submitIban('om81 0180 0000 0129 9123 457');

  await screen.findByText('Check the IBAN.');
  expect(screen.getByLabelText('IBAN')).toHaveProp('accessibilityHint', 'Check the IBAN.');
});

test('disables saving offline', async () => {
  await renderForm({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Save bank account' })).toBeDisabled();
});
