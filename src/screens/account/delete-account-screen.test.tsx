import { apiMock } from '@test/api-mock';
import { buildBookingSummary } from '@test/builders/booking';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

import type { DeletionCheck } from '@/store/api';
import { selectIsSignedIn } from '@/store/session-slice';

import { DeleteAccountScreen } from './delete-account-screen';

function mockDeletionCheck(overrides: Partial<DeletionCheck> = {}) {
  const check = { blockingBookings: [], owedAmount: 0, isBankAccountRequired: false, ...overrides };
  apiMock.onGet('/me/deletion-check').reply(200, check);
}

function renderDeletion(check?: Partial<DeletionCheck>) {
  mockDeletionCheck(check);
  return renderScreen(DeleteAccountScreen, { user: buildUser() });
}

async function submitConfirmation(text: string) {
  await userEvent.paste(await screen.findByLabelText('Type DELETE to confirm'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

test.each(['DELETE', 'delete '])('deletes the account after "%s" is typed', async (text) => {
  apiMock.onDelete('/me').reply(204);
  const { store } = renderDeletion();

  await submitConfirmation(text);

  await screen.findByText('Your account has been deleted');
  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('sends nothing for another word', async () => {
  renderDeletion();

  await submitConfirmation('yes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Type the word DELETE/);
  expect(apiMock.history.delete).toEqual([]);
});

test('links to each booking that blocks the deletion', async () => {
  renderDeletion({ blockingBookings: [buildBookingSummary({ id: 'booking-7', ref: 'K7M2Q9XA' })] });

  await userEvent.press(await screen.findByRole('button', { name: /K7M2Q9XA/ }));

  expect(getCurrentRoute()).toEqual({ name: 'BookingDetail', params: { bookingId: 'booking-7' } });
});

test('shows a blocking booking that was confirmed after the screen opened', async () => {
  renderDeletion();
  await screen.findByLabelText('Type DELETE to confirm');
  apiMock.onDelete('/me').reply(409, { code: 'deletion_blocked', message: 'Blocked.' });
  mockDeletionCheck({ blockingBookings: [buildBookingSummary()] });

  await submitConfirmation('DELETE');

  expect(await screen.findByText('You have upcoming bookings')).toBeVisible();
});

test('asks for a bank account while money is owed', async () => {
  renderDeletion({ owedAmount: 100_000, isBankAccountRequired: true });
  await screen.findByText(/OMR 100.000 is waiting/);

  await userEvent.press(screen.getByRole('button', { name: 'Add a bank account' }));

  expect(getCurrentRoute().name).toBe('BankAccount');
});
