import { apiMock } from '@test/api-mock';
import { buildPropertyCard } from '@test/builders/property-card';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { searchRecorded, selectCriteria } from '@/store/search-slice';

import { HomeScreen } from './home-screen';

async function renderHome(options: Parameters<typeof renderScreen>[1] = {}) {
  const { store } = renderScreen(HomeScreen, options);
  await screen.findAllByText('Al Hajar Rest House');
  return store;
}

beforeEach(() => {
  apiMock.onGet('/properties').reply(200, { items: [buildPropertyCard()] });
});

describe('HomeScreen', () => {
  it('opens Results from a type shortcut', async () => {
    await renderHome();

    fireEvent.press(screen.getByLabelText('Farms'));

    expect(getCurrentRoute().name).toBe('Results');
  });

  it('limits a type shortcut to the chosen governorate', async () => {
    const store = await renderHome();
    fireEvent.press(screen.getByText('All Oman'));
    fireEvent.press(screen.getByRole('radio', { name: 'Dhofar' }));
    await screen.findAllByText('Al Hajar Rest House');

    fireEvent.press(screen.getByLabelText('Farms'));

    expect(selectCriteria(store.getState())).toEqual({ governorate: 'OM-ZU', type: ['farm'] });
  });

  it('repeats a recent search without its past dates', async () => {
    const recordSearch = searchRecorded({
      criteria: { type: ['camp'], wilayat: 'bidiyah', startDate: '2020-01-01' },
    });
    const store = await renderHome({ actions: [recordSearch] });

    fireEvent.press(screen.getByText('Camps in Bidiyah'));

    expect(selectCriteria(store.getState())).toEqual({ type: ['camp'], wilayat: 'bidiyah' });
  });

  it('invites owners when there are no listings', async () => {
    apiMock.onGet('/properties').reply(200, { items: [] });

    renderScreen(HomeScreen);

    expect(await screen.findByLabelText('List your place')).toBeOnTheScreen();
  });

  it('hides the type shortcuts when the listings fail to load', async () => {
    apiMock.onGet('/properties').reply(500);

    renderScreen(HomeScreen);
    await screen.findByLabelText('Retry');

    expect(screen.queryByLabelText('Farms')).not.toBeOnTheScreen();
  });

  it('loads the listings on retry', async () => {
    apiMock.onGet('/properties').reply(500);
    renderScreen(HomeScreen);
    const retryButton = await screen.findByLabelText('Retry');
    apiMock.onGet('/properties').reply(200, { items: [buildPropertyCard()] });

    fireEvent.press(retryButton);

    expect(await screen.findAllByText('Al Hajar Rest House')).toHaveLength(3);
  });
});
