import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { renderScreen } from '@test/render';
import { createMockServices } from '@test/services';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { connectionLost } from '@/store/actions';

import { PasskeysScreen } from './passkeys-screen';

const passkey = { id: 'passkey-1', name: 'Old phone', createdAt: '2027-01-07T21:00:00Z' };

async function renderPasskeys(services = createMockServices()) {
  apiMock.onGet('/me/passkeys').reply(200, { items: [passkey] });
  apiMock.onPost('/me/passkey-options').reply(200, { challengeId: 'challenge-1', options: {} });
  apiMock.onPost('/me/passkeys').reply(200, passkey);
  const result = renderScreen(PasskeysScreen, { user: buildUser(), services });
  await screen.findByText('Old phone');
  return result;
}

function getAddButton() {
  return screen.getByRole('button', { name: 'Add a passkey' });
}

test('shows the date in Muscat on which a passkey was added', async () => {
  await renderPasskeys();

  expect(screen.getByText('Added 8 January 2027')).toBeVisible();
});

test("registers a passkey under the device's name", async () => {
  await renderPasskeys();

  await userEvent.press(getAddButton());

  await screen.findByText('Passkey added');
  expect(getRequestBodies('post', '/me/passkeys')).toEqual([
    { challengeId: 'challenge-1', credential: { id: 'credential-1' }, name: 'Test phone' },
  ]);
});

test('registers nothing when the system dialog is cancelled', async () => {
  const services = createMockServices();
  services.passkeys.createCredential.mockResolvedValue(null);
  await renderPasskeys(services);

  await userEvent.press(getAddButton());

  await waitFor(() => expect(getAddButton()).toBeEnabled());
  expect(getRequestBodies('post', '/me/passkeys')).toEqual([]);
});

test('disables adding on a phone without passkey support', async () => {
  const services = createMockServices();
  services.passkeys.isSupported.mockReturnValue(false);

  await renderPasskeys(services);

  expect(getAddButton()).toBeDisabled();
});

test('offers only a retry when the list fails to load', async () => {
  apiMock.onGet('/me/passkeys').reply(500);

  renderScreen(PasskeysScreen, { user: buildUser() });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();
});

test('disables removal while offline', async () => {
  const { store } = await renderPasskeys();

  act(() => {
    store.dispatch(connectionLost());
  });

  expect(screen.getByRole('button', { name: 'Remove Old phone' })).toBeDisabled();
});

test('removes a passkey after a confirmation', async () => {
  await renderPasskeys();
  apiMock.onDelete('/me/passkeys/passkey-1').reply(204);
  apiMock.onGet('/me/passkeys').reply(200, { items: [] });
  await userEvent.press(screen.getByRole('button', { name: 'Remove Old phone' }));

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(screen.queryByText('Old phone')).toBeNull());
  expect(apiMock.history.delete.map(({ url }) => url)).toEqual(['/me/passkeys/passkey-1']);
});
