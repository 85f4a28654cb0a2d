import { apiMock } from '@test/api-mock';
import { buildPropertyCard, buildPropertyCards } from '@test/builders/property-card';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createMockServices } from '@test/services';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { criteriaChanged } from '@/store/search-slice';
import type { SearchCriteria } from '@/utils/search-criteria';

import { ResultsScreen } from './results-screen';

jest.useFakeTimers();

const stay = {
  stayType: 'overnight',
  startDate: '2099-01-22',
  endDate: '2099-01-24',
  total: 105_000,
} as const;

function renderResults(criteria: SearchCriteria = {}, services = createMockServices()) {
  return renderScreen(ResultsScreen, { services, actions: [criteriaChanged(criteria)] });
}

function getLastSearchParams() {
  return apiMock.history.get.findLast((request) => request.url === '/properties')?.params;
}

async function openSortSheet() {
  await screen.findByText('Al Hajar Rest House');
  fireEvent.press(screen.getByRole('button', { name: 'Sort by: Newest' }));
}

beforeEach(() => {
  apiMock.onGet('/properties').reply(200, { items: [buildPropertyCard({ stay })] });
});

describe('cards', () => {
  it('shows the total of the searched stay', async () => {
    renderResults();

    expect(await screen.findByText('OMR 105.000 total')).toBeOnTheScreen();
  });

  it('prices a hall per event', async () => {
    apiMock
      .onGet('/properties')
      .reply(200, { items: [buildPropertyCard({ pricingUnit: 'event' })] });

    renderResults();

    expect(await screen.findByText('From OMR 40 / event')).toBeOnTheScreen();
  });

  it('carries the dates and guests into the property detail', async () => {
    renderResults({ guests: 6 });

    fireEvent.press(await screen.findByText('Al Hajar Rest House'));

    expect(getCurrentRoute()).toEqual({
      name: 'PropertyDetail',
      params: {
        propertyId: 'property-1',
        startDate: stay.startDate,
        endDate: stay.endDate,
        stayType: 'overnight',
        guests: 6,
      },
    });
  });
});

describe('loading', () => {
  it('appends the next page at the end of the list', async () => {
    const [first, second] = buildPropertyCards(2);
    apiMock
      .onGet('/properties')
      .reply(({ params }) => [
        200,
        params.cursor === 'page-2' ? { items: [second] } : { items: [first], nextCursor: 'page-2' },
      ]);

    renderResults();

    await waitFor(() => expect(screen.getAllByText(/^Place \d$/)).toHaveLength(2));
  });

  it('never replaces a newer response with a slow one', async () => {
    const slowReply = createDeferredReply();
    apiMock
      .onGet('/properties')
      .reply(async ({ params }) =>
        params.q === 'slow'
          ? slowReply.handler()
          : [200, { items: [buildPropertyCard({ nameEn: 'Newer result' })] }],
      );
    const { store } = renderResults({ q: 'slow' });
    await waitFor(() => expect(getLastSearchParams()).toEqual({ q: 'slow' }));
    act(() => void store.dispatch(criteriaChanged({ q: 'fast' })));
    await screen.findByText('Newer result');

    await slowReply.sendReply(200, { items: [buildPropertyCard({ nameEn: 'Older result' })] });

    expect(screen.getByText(/ result$/)).toHaveTextContent('Newer result');
  });

  it('offers a retry, not the empty state, after a server error', async () => {
    apiMock.onGet('/properties').reply(500);

    renderResults();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No places match; clear filters')).toBeNull();
  });

  it('omits dates that have passed', async () => {
    renderResults({ startDate: '2020-01-01', endDate: '2020-01-03', guests: 6 });

    await screen.findByText('Al Hajar Rest House');

    expect(getLastSearchParams()).toEqual({ guests: 6 });
  });
});

describe('filters', () => {
  it('removes one filter with its chip', async () => {
    renderResults({ amenities: ['majlis', 'wifi'] });
    await screen.findByText('Al Hajar Rest House');

    fireEvent.press(screen.getByRole('button', { name: 'Remove filter: Majlis' }));

    await waitFor(() => expect(getLastSearchParams()).toEqual({ amenities: ['wifi'] }));
  });

  it('resets every filter from the empty state', async () => {
    apiMock.onGet('/properties').reply(200, { items: [] });
    renderResults({ type: ['yacht'], governorate: 'OM-BU' });

    fireEvent.press(await screen.findByRole('button', { name: 'Reset filters' }));

    await waitFor(() => expect(getLastSearchParams()).toEqual({}));
  });
});

describe('sorting', () => {
  it('sends the position with "Near me"', async () => {
    renderResults();
    await openSortSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Near me' }));

    await waitFor(() =>
      expect(getLastSearchParams()).toEqual({ sort: 'distance', lat: 23.588, lng: 58.383 }),
    );
  });

  it('hides "Near me" when location is denied', async () => {
    const services = createMockServices();
    services.location.getPermissionStatus.mockResolvedValue('denied');
    renderResults({}, services);

    await openSortSheet();

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(screen.queryByText('Near me')).toBeNull();
  });
});

describe('comparison', () => {
  async function selectForComparison(...propertyNumbers: number[]) {
    apiMock.onGet('/properties').reply(200, { items: buildPropertyCards(4) });
    renderResults();
    for (const propertyNumber of propertyNumbers) {
      fireEvent.press(await screen.findByLabelText(`Compare Place ${propertyNumber}`));
    }
  }

  it('refuses a fourth property', async () => {
    await selectForComparison(1, 2, 3, 4);

    expect(screen.getByText('Compare up to 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Compare Place 4')).not.toBeChecked();
  });

  it('needs more than one property', async () => {
    await selectForComparison(1);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  it('opens from the tray', async () => {
    await selectForComparison(1, 2);

    fireEvent.press(screen.getByRole('button', { name: 'Compare' }));

    expect(getCurrentRoute().name).toBe('Compare');
  });
});
