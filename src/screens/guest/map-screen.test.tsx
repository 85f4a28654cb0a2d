import { apiMock } from '@test/api-mock';
import { buildComparedProperty, buildMapPin } from '@test/builders/property-card';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MUSCAT_CAMERA } from '@/services/map';
import { criteriaChanged } from '@/store/search-slice';
import type { SearchCriteria } from '@/utils/search-criteria';

import { MapScreen } from './map-screen';

const bounds = { north: 24, south: 22, east: 59, west: 57 };

async function renderMap(criteria: SearchCriteria = {}) {
  const { services } = renderScreen(MapScreen, { actions: [criteriaChanged(criteria)] });
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, 'viewportChange', { ...MUSCAT_CAMERA, bounds }));
  return screen.UNSAFE_getByType(services.MapView);
}

async function applyFarmFilter() {
  apiMock.onGet('/search/count').reply(200, { count: 1, isCapped: false });
  apiMock.onGet('/search/pins').reply(200, { items: [buildMapPin({ id: 'farm', price: 35_000 })] });
  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(screen.getByLabelText('Farms'));
  fireEvent.press(await screen.findByLabelText('Show 1 place'));
  await screen.findByText('OMR 35');
}

beforeEach(() => {
  apiMock.onGet('/search/pins').reply(200, { items: [buildMapPin()] });
  apiMock.onGet('/search/cards').reply(200, { items: [buildComparedProperty()] });
});

describe('MapScreen', () => {
  it('starts at Muscat without the location permission', async () => {
    const map = await renderMap();

    expect(map.props.initialCamera).toEqual(MUSCAT_CAMERA);
  });

  it('starts at the matches of a search with a location', async () => {
    apiMock.onGet('/search/pins').reply(200, { items: [buildMapPin({ lat: 17.02, lng: 54.09 })] });

    const map = await renderMap({ governorate: 'OM-ZU' });

    expect(map.props.initialCamera.center).toEqual({
      // The pin is at 17.02, above the centre, to leave room for its card.
      lat: expect.closeTo(16.97),
      lng: expect.closeTo(54.09),
    });
  });

  it('keeps the map mounted when a filter changes', async () => {
    await renderMap({ governorate: 'OM-DA' });
    const map = screen.getByTestId('map');

    await applyFarmFilter();

    expect(map).toBeOnTheScreen();
  });

  it('closes the card when a filter changes', async () => {
    await renderMap();
    await pressButton('OMR 40');
    await screen.findByText('Al Hajar Rest House');

    await applyFarmFilter();

    expect(screen.queryByText('Al Hajar Rest House')).not.toBeOnTheScreen();
  });

  it('requests the pins of the search inside the viewport', async () => {
    await renderMap({ type: ['farm'] });

    await screen.findByText('OMR 40');

    expect(apiMock.history.get.at(-1)?.params).toEqual({ type: ['farm'], ...bounds });
  });

  it('shows the card of a tapped pin', async () => {
    await renderMap();

    fireEvent.press(await screen.findByRole('button', { name: 'OMR 40' }));

    expect(await screen.findByText('Al Hajar Rest House')).toBeOnTheScreen();
  });

  it('selects each of the pins at one position in turn', async () => {
    apiMock
      .onGet('/search/pins')
      .reply(200, { items: [buildMapPin({ id: 'first' }), buildMapPin({ id: 'second' })] });
    await renderMap();

    fireEvent.press(await screen.findByRole('button', { name: '2 places' }));
    fireEvent.press(screen.getByRole('button', { name: '2 places' }));
    await screen.findByText('Al Hajar Rest House');

    expect(apiMock.history.get.flatMap((request) => request.params.ids ?? [])).toEqual([
      'first',
      'second',
    ]);
  });

  it('shows a notice when the tiles fail', async () => {
    const map = await renderMap();

    fireEvent(map, 'error');

    expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
  });

  it('hides the notice while a card is open', async () => {
    fireEvent(await renderMap(), 'error');

    await pressButton('OMR 40');
    await screen.findByText('Al Hajar Rest House');

    expect(screen.queryByText("The map isn't available")).not.toBeOnTheScreen();
  });

  it('clears the tile error on retry', async () => {
    fireEvent(await renderMap(), 'error');

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.queryByText("The map isn't available")).toBeNull();
  });

  it('shows a notice when the viewport has no matches', async () => {
    apiMock.onGet('/search/pins').reply(200, { items: [] });

    await renderMap();

    expect(await screen.findByText('No places in this area.')).toBeOnTheScreen();
  });
});
