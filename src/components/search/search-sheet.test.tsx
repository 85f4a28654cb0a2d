import { apiMock } from '@test/api-mock';
import { renderWithProviders } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SearchCriteria } from '@/utils/search-criteria';

import { SearchSheet } from './search-sheet';
import type { SearchStep } from './step-switch';

// A Monday.
jest.mock('@/hooks/use-server-time', () => ({ useToday: () => '2027-04-12' }));

const onSubmit = jest.fn();

function renderSheet(initialStep: SearchStep, initialCriteria: SearchCriteria = {}) {
  renderWithProviders(
    <SearchSheet
      isOpen
      onClose={jest.fn()}
      initialStep={initialStep}
      initialCriteria={initialCriteria}
      onSubmit={onSubmit}
    />,
  );
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Name or wilayat'), text);
}

function submitSearch() {
  fireEvent.press(screen.getByRole('tab', { name: /Who/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
}

describe('Where', () => {
  it('moves on to When after a governorate is chosen', () => {
    renderSheet('where');

    fireEvent.press(screen.getByRole('button', { name: /Dhofar/ }));

    expect(screen.getByRole('tab', { name: /When/ })).toBeSelected();
  });

  it('searches the suggested wilayat instead of the typed text', async () => {
    apiMock
      .onGet('/search/suggestions', { params: { q: 'bark' } })
      .reply(200, { items: [{ governorate: 'OM-BJ', wilayat: 'barka' }] });
    renderSheet('where');

    typeQuery('bark');
    fireEvent.press(await screen.findByText('Barka'));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({ governorate: 'OM-BJ', wilayat: 'barka' });
  });

  it('drops the previous suggestions when the next request fails', async () => {
    apiMock
      .onGet('/search/suggestions')
      .reply(({ params }) =>
        params.q === 'bark'
          ? [200, { items: [{ governorate: 'OM-BJ', wilayat: 'barka' }] }]
          : [500],
      );
    renderSheet('where');
    typeQuery('bark');
    await screen.findByText('Barka');

    typeQuery('nizwa');

    await waitFor(() => expect(screen.queryByText('Barka')).not.toBeOnTheScreen());
  });

  it('searches all of Oman for typed text', () => {
    renderSheet('where', { governorate: 'OM-MA' });

    typeQuery('  farms in Barka ');
    fireEvent(screen.getByLabelText('Name or wilayat'), 'submitEditing');

    expect(onSubmit).toHaveBeenCalledWith({ q: 'farms in Barka' });
  });
});

describe('When', () => {
  it('selects the dates of a shortcut', () => {
    renderSheet('when');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Next weekend' }));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({ startDate: '2027-04-22', endDate: '2027-04-24' });
  });

  it('accepts a single date', () => {
    renderSheet('when');

    fireEvent.press(screen.getByLabelText('Friday 16 April 2027'));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({ startDate: '2027-04-16' });
  });

  it('reduces a range to its first date for day use', () => {
    renderSheet('when', { startDate: '2027-04-15', endDate: '2027-04-17' });

    fireEvent.press(screen.getByRole('switch', { name: 'Day use' }));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({ startDate: '2027-04-15', stayType: 'day_use' });
  });
});

describe('Who', () => {
  it('adjusts a suggested group size with the counter', () => {
    renderSheet('who');

    fireEvent.press(screen.getByRole('radio', { name: '6 guests' }));
    fireEvent.press(screen.getByRole('button', { name: 'Increase Guests' }));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({ guests: 7 });
  });

  it('omits a guest count of zero', () => {
    renderSheet('who', { guests: 1 });

    fireEvent.press(screen.getByRole('button', { name: 'Decrease Guests' }));
    submitSearch();

    expect(onSubmit).toHaveBeenCalledWith({});
  });
});
