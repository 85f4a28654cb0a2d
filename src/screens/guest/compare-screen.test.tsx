import { apiMock } from '@test/api-mock';
import { buildComparedProperty, buildPropertyCard } from '@test/builders/property-card';
import { renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { comparedItemAdded, criteriaChanged, selectComparedItems } from '@/store/search-slice';
import type { SearchCriteria } from '@/utils/search-criteria';

import { CompareScreen } from './compare-screen';

const stay = {
  stayType: 'overnight',
  startDate: '2099-01-22',
  endDate: '2099-01-24',
  total: 89_250,
} as const;
const manor = buildComparedProperty({
  card: buildPropertyCard({ id: 'manor', nameEn: 'Bahla Manor', price: 55_000 }),
  amenities: ['wifi'],
});
const farm = buildComparedProperty({
  card: buildPropertyCard({ id: 'farm', nameEn: 'Al Falaj Farm', price: 35_000, stay }),
});

async function renderComparison(criteria: SearchCriteria = {}, propertyIds = ['manor', 'farm']) {
  const actions = [
    criteriaChanged(criteria),
    ...propertyIds.map((propertyId) => comparedItemAdded({ propertyId })),
  ];
  const { store } = renderScreen(CompareScreen, { actions });
  await screen.findByText('Al Falaj Farm');
  return store;
}

beforeEach(() => {
  apiMock.onGet('/search/cards').reply(200, { items: [manor, farm] });
});

describe('CompareScreen', () => {
  it('marks the lowest price', async () => {
    await renderComparison();

    expect(screen.root).toHaveTextContent(/OMR 55per nightOMR 35lowest price/);
  });

  it('marks no lowest price among different units', async () => {
    const hall = buildComparedProperty({
      card: buildPropertyCard({ id: 'hall', pricingUnit: 'event', price: 30_000 }),
    });
    apiMock.onGet('/search/cards').reply(200, { items: [hall, farm] });

    await renderComparison({}, ['hall', 'farm']);

    expect(screen.root).toHaveTextContent(/OMR 30per eventOMR 35per night/);
  });

  it('prices a property per night when it is unavailable for the searched day use', async () => {
    await renderComparison({ stayType: 'day_use', startDate: stay.startDate });

    expect(screen.root).toHaveTextContent(/OMR 55per nightOMR 35per day/);
  });

  it('shows yes or no for an amenity in each column', async () => {
    await renderComparison();

    const [manorCell, farmCell] = screen.getAllByLabelText(/^(Yes|No)$/);

    expect(manorCell).toHaveAccessibleName('Yes');
    expect(farmCell).toHaveAccessibleName('No');
  });

  it('marks the property that is not free on the searched dates', async () => {
    await renderComparison({ startDate: stay.startDate, endDate: stay.endDate });

    expect(screen.root).toHaveTextContent(/Total \(OMR\)Not available89\.250/);
  });

  it('asks for another property when only one remains', async () => {
    await renderComparison();

    fireEvent.press(screen.getByRole('button', { name: 'Remove Bahla Manor' }));

    expect(screen.getByText('Pick two places to compare')).toBeOnTheScreen();
  });

  it('has no Clear button without a selection', async () => {
    renderScreen(CompareScreen);
    await screen.findByText('Pick two places to compare');

    expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
  });

  it('deselects a property that is no longer published', async () => {
    const store = await renderComparison({}, ['manor', 'unpublished', 'farm']);

    expect(selectComparedItems(store.getState())).toEqual([
      { propertyId: 'manor' },
      { propertyId: 'farm' },
    ]);
  });
});
