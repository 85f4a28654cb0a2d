import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { AccountScreen } from './account-screen';

beforeEach(() => {
  apiMock.onGet('/notifications/unread-count').reply(200, { count: 2 });
  apiMock.onGet('/me/passkeys').reply(200, { items: [] });
  apiMock
    .onGet('/support/tickets')
    .reply(200, { items: [{ status: 'answered' }, { status: 'open' }] });
});

async function renderSignedIn(user = buildUser()) {
  const context = renderScreen(AccountScreen, { user });
  await screen.findByRole('button', { name: 'Inbox, 2 unread' });
  return context;
}

test('offers sign-in instead of account settings when signed out', () => {
  renderScreen(AccountScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

test('counts the answered support tickets', async () => {
  await renderSignedIn();

  expect(await screen.findByText('1 reply')).toBeVisible();
});

test('opens the editor for a user without a property', async () => {
  await renderSignedIn();

  await userEvent.press(screen.getByRole('button', { name: /List your property/ }));

  expect(getCurrentRoute().name).toBe('PropertyEditor');
});

test('opens the dashboard for an owner', async () => {
  await renderSignedIn(buildUser({ isOwner: true }));

  await userEvent.press(screen.getByRole('button', { name: /Switch to hosting/ }));

  expect(getCurrentRoute().name).toBe('OwnerDashboard');
});

test('changes the language', async () => {
  renderScreen(AccountScreen);
  await userEvent.press(screen.getByRole('button', { name: /Language/ }));

  await userEvent.press(screen.getByRole('radio', { name: 'العربية' }));

  expect(await screen.findByRole('heading', { name: 'حسابي' })).toBeVisible();
});

test('shares the downloaded data as a JSON file', async () => {
  apiMock.onGet('/me/export').reply(200, { bookings: [] });
  const { services } = await renderSignedIn();

  await userEvent.press(screen.getByRole('button', { name: 'Download my data' }));

  await waitFor(() =>
    expect(services.shareSheet.shareJsonFile).toHaveBeenCalledWith(
      'areesh-data.json',
      '{\n  "bookings": []\n}',
    ),
  );
});

test('signs out after a confirmation', async () => {
  await renderSignedIn();
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await userEvent.press(screen.getByRole('button', { name: 'Yes, sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
