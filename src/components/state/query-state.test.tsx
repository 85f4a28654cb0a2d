import { apiMock } from '@test/api-mock';
import { renderWithProviders } from '@test/render';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useGetPropertyQuery } from '@/store/api';
import { refetchSubscribedQueries } from '@/store/api/refetch';

import { OfflineBanner } from './offline-banner';
import { QueryState } from './query-state';

const PROPERTY_URL = '/properties/property-1';

function PropertyName() {
  return (
    <QueryState
      query={useGetPropertyQuery({ id: 'property-1' })}
      skeleton={<Text>Skeleton</Text>}
      notFound={<Text>Listing unavailable</Text>}
    >
      {(property) => <Text>{property.nameEn}</Text>}
    </QueryState>
  );
}

async function renderLoadedProperty() {
  apiMock.onGet(PROPERTY_URL).reply(200, { nameEn: 'Al Hajar' });
  const { store } = renderWithProviders(
    <>
      <OfflineBanner />
      <PropertyName />
    </>,
  );
  await screen.findByText('Al Hajar');
  return { refetch: () => act(async () => store.dispatch(refetchSubscribedQueries())) };
}

test('shows the skeleton until the response arrives', async () => {
  apiMock.onGet(PROPERTY_URL).reply(200, { nameEn: 'Al Hajar' });
  renderWithProviders(<PropertyName />);

  expect(screen.getByText('Skeleton')).toBeVisible();
  expect(await screen.findByText('Al Hajar')).toBeVisible();
});

test('loads the data on a retry after a timeout', async () => {
  apiMock.onGet(PROPERTY_URL).timeoutOnce();
  apiMock.onGet(PROPERTY_URL).reply(200, { nameEn: 'Al Hajar' });
  renderWithProviders(<PropertyName />);
  await screen.findByText(/taking too long/);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Al Hajar')).toBeVisible();
});

test('shows the offline state when nothing is cached', async () => {
  apiMock.onGet(PROPERTY_URL).networkError();
  renderWithProviders(<PropertyName />);

  expect(await screen.findByText('No connection')).toBeVisible();
});

test('offers sign-in for a 401', async () => {
  apiMock.onGet(PROPERTY_URL).reply(401, { code: 'unauthenticated', message: 'Sign in.' });
  renderWithProviders(<PropertyName />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('keeps cached data under the offline banner', async () => {
  const { refetch } = await renderLoadedProperty();
  apiMock.onGet(PROPERTY_URL).networkError();

  await refetch();

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByText('Al Hajar')).toBeVisible();
});

test('replaces cached data after a 404', async () => {
  const { refetch } = await renderLoadedProperty();
  apiMock.onGet(PROPERTY_URL).reply(404, { code: 'listing_unavailable', message: 'Unavailable.' });

  await refetch();

  expect(await screen.findByText('Listing unavailable')).toBeVisible();
});
