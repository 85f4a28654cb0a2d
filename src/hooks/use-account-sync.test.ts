import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { renderHookWithProviders } from '@test/render';
import { createMockServices } from '@test/services';
import { act, waitFor } from '@testing-library/react-native';

import { localeChanged } from '@/store/preferences-slice';
import { selectCurrentUser } from '@/store/session-slice';

import { useAccountSync } from './use-account-sync';

async function renderSync(services = createMockServices()) {
  apiMock.onGet('/me').reply(200, buildUser({ isOwner: true }));
  const { store } = renderHookWithProviders(useAccountSync, { user: buildUser(), services });
  await waitFor(() => expect(selectCurrentUser(store.getState())?.isOwner).toBe(true));
  return { store, services };
}

test('does not ask for the notification permission at launch', async () => {
  const { services } = await renderSync();

  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

test('registers the push token when the permission is already granted', async () => {
  const services = createMockServices();
  services.push.getPermissionStatus.mockResolvedValue('granted');

  await renderSync(services);

  await waitFor(() => expect(getRequestBodies('put', '/me/push-token')).toHaveLength(1));
});

test("tells the server the app's language", async () => {
  const { store } = await renderSync();

  await act(async () => store.dispatch(localeChanged('ar')));

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ locale: 'ar' }]));
});
