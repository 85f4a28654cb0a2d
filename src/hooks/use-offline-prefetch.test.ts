import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { renderHookWithProviders } from '@test/render';
import { waitFor } from '@testing-library/react-native';

import { useOfflinePrefetch } from './use-offline-prefetch';

test('fetches the details of confirmed upcoming bookings only', async () => {
  const items = [
    { id: 'a', status: 'requested' },
    { id: 'b', status: 'confirmed' },
  ];
  apiMock.onGet('/bookings').reply(200, { items });

  renderHookWithProviders(useOfflinePrefetch, { user: buildUser() });

  const listRequestedUrls = () => apiMock.history.get.map(({ url }) => url);
  await waitFor(() => expect(listRequestedUrls()).toContain('/bookings/b'));
  expect(listRequestedUrls()).not.toContain('/bookings/a');
});
