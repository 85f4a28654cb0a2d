import { apiMock } from '@test/api-mock';
import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import type { SearchCriteria } from '@/utils/search-criteria';

import { type FilterScope, FilterSheet } from './filter-sheet';

const onSubmit = jest.fn();

async function renderSheet(scope: FilterScope, initialCriteria: SearchCriteria = {}) {
  renderWithProviders(
    <FilterSheet
      isOpen
      onClose={jest.fn()}
      scope={scope}
      initialCriteria={initialCriteria}
      onSubmit={onSubmit}
    />,
  );
  await screen.findByText(/^Show \d/);
}

function getApplyButton() {
  return screen.getByLabelText(/^Show /);
}

beforeEach(() => {
  apiMock
    .onGet('/search/count')
    .reply(({ params }) => [
      200,
      params.type ? { count: 4, isCapped: false } : { count: 100, isCapped: true },
    ]);
});

describe('FilterSheet', () => {
  it('marks a capped count', async () => {
    await renderSheet('type');

    expect(getApplyButton()).toHaveTextContent('Show 100+ places');
  });

  it('updates the count when a filter changes', async () => {
    await renderSheet('type');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Farms' }));

    expect(await screen.findByText('Show 4 places')).toBeOnTheScreen();
  });

  it('submits the filters of every section', async () => {
    await renderSheet('all');

    for (const label of [
      'Up to OMR 50',
      'Farms',
      'Increase Guests',
      'Increase Bedrooms',
      'Rated 4.5 and up',
      'Majlis',
      'Dhofar',
    ]) {
      fireEvent.press(screen.getByLabelText(label));
    }
    fireEvent.press(screen.getByLabelText('Families only'));
    fireEvent.press(getApplyButton());

    expect(onSubmit).toHaveBeenCalledWith({
      maxPrice: 50_000,
      type: ['farm'],
      guests: 1,
      minBedrooms: 1,
      minRating: 4.5,
      amenities: ['majlis'],
      governorate: 'OM-ZU',
      familiesOnly: true,
    });
  });

  it('reads a price in Arabic digits', async () => {
    await renderSheet('price');

    fireEvent.changeText(screen.getByLabelText('Lowest price'), '٤٠٫٥');
    fireEvent.press(getApplyButton());

    expect(onSubmit).toHaveBeenCalledWith({ minPrice: 40_500 });
  });

  it.each([
    ['1,500', /Leave out the comma/],
    ['cheap', /Enter a price in rials/],
    ['100000', /Enter a price under/],
    ['10', /below the lowest price/],
  ])('refuses the highest price %j with its cause', async (text, expectedMessage) => {
    await renderSheet('price', { minPrice: 20_000 });

    fireEvent.changeText(screen.getByLabelText('Highest price'), text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });

  it('clears only the section that it shows', async () => {
    await renderSheet('type', { type: ['farm'], maxPrice: 50_000 });

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
    fireEvent.press(getApplyButton());

    expect(onSubmit).toHaveBeenCalledWith({ maxPrice: 50_000 });
  });
});
