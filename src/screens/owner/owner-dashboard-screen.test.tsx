import { apiMock } from '@test/api-mock';
import { buildBookingSummary } from '@test/builders/booking';
import {
  buildExternalBooking,
  buildOwnerDashboard,
  buildOwnerProperty,
} from '@test/builders/owner';
import { buildUser } from '@test/builders/user';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { OwnerDashboard, PayoutSummary } from '@/store/api';

import { OwnerDashboardScreen } from './owner-dashboard-screen';

function mockDashboard(overrides: Partial<OwnerDashboard> = {}) {
  apiMock.onGet('/owner/dashboard').reply(200, buildOwnerDashboard(overrides));
}

function mockPayoutSummary(overrides: Partial<PayoutSummary> = {}) {
  const summary = {
    upcomingAmount: 80_000,
    scheduledAmount: 0,
    paidAmount: 0,
    months: [],
    ...overrides,
  };
  apiMock.onGet('/owner/payout-summary').reply(200, summary);
}

function renderDashboard() {
  renderScreen(OwnerDashboardScreen, { user: buildUser({ isOwner: true }) });
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-04-08T06:00:00Z'));
  apiMock.onGet('/owner/properties').reply(200, { items: [buildOwnerProperty()] });
  mockDashboard();
  mockPayoutSummary();
});

describe('payouts', () => {
  it('shows the scheduled payout', async () => {
    mockPayoutSummary({ scheduledAmount: 205_000 });
    renderDashboard();

    expect(await screen.findByRole('button', { name: 'Next payout' })).toHaveTextContent(
      /OMR 205\.000/,
    );
  });

  it('shows the upcoming earnings while no payout is scheduled', async () => {
    renderDashboard();

    expect(await screen.findByRole('button', { name: 'Upcoming earnings' })).toHaveTextContent(
      /OMR 80\.000/,
    );
  });

  it('leads an owner without an IBAN to the bank account form', async () => {
    renderDashboard();

    await pressButton('Add IBAN');

    expect(getCurrentRoute().name).toBe('BankAccount');
  });

  it('does not ask for an IBAN that is stored', async () => {
    mockPayoutSummary({ bankAccount: { iban: 'OM•• 3456', holderName: 'Salim' } });
    renderDashboard();

    await screen.findByText('Upcoming earnings');

    expect(screen.queryByText('Add IBAN')).toBeNull();
  });

  it('still links to Payouts when the summary fails to load', async () => {
    apiMock.onGet('/owner/payout-summary').reply(500);
    renderDashboard();

    await pressButton('Payouts');

    expect(getCurrentRoute().name).toBe('Payouts');
  });
});

describe('pending requests', () => {
  it.each([
    ['2027-04-08T11:59:00Z', '5 h left'],
    ['2027-04-08T06:40:00Z', '40 min left'],
    ['2027-04-08T05:59:00Z', 'Expired'],
  ])('labels the deadline %s as "%s"', async (requestExpiresAt, expectedLabel) => {
    mockDashboard({ pendingRequests: [buildBookingSummary({ requestExpiresAt })] });
    renderDashboard();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a request', async () => {
    mockDashboard({
      pendingRequests: [buildBookingSummary({ id: 'request-1', guestName: 'Noor' })],
    });
    renderDashboard();

    await pressButton('Noor');

    expect(getCurrentRoute()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'request-1' },
    });
  });
});

describe('arrivals', () => {
  it('shows the check-in time in Muscat and the guest count', async () => {
    mockDashboard({
      arrivals: [buildBookingSummary({ checkInAt: '2027-04-08T11:00:00Z', guests: 9 })],
    });
    renderDashboard();

    expect(await screen.findByText(/3:00 PM · 9 guests/)).toBeOnTheScreen();
  });

  it('calls the guest of a phone booking', async () => {
    const booking = buildExternalBooking({ guestName: 'Abu Khalid', phone: '+96899001122' });
    mockDashboard({
      externalArrivals: [{ booking, propertyNameAr: '', propertyNameEn: 'Al Hajar' }],
    });
    renderDashboard();

    await pressButton('Call Abu Khalid');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+96899001122');
  });
});

describe('properties', () => {
  it('counts the properties of every page', async () => {
    const firstPage = { items: [buildOwnerProperty()], nextCursor: 'page-2' };
    const lastPage = { items: [buildOwnerProperty({ id: 'property-2' })] };
    apiMock
      .onGet('/owner/properties')
      .reply(({ params }) => [200, params.cursor ? lastPage : firstPage]);
    renderDashboard();

    expect(await screen.findByText('See all 2')).toBeOnTheScreen();
  });

  it("opens a property's calendar", async () => {
    renderDashboard();

    await pressButton('Calendar of Al Hajar Rest House');

    expect(getCurrentRoute()).toEqual({
      name: 'OwnerCalendar',
      params: { propertyId: 'property-1' },
    });
  });

  it('leads an owner without properties to the editor', async () => {
    apiMock.onGet('/owner/properties').reply(200, { items: [] });
    renderDashboard();

    await pressButton('List your property');

    expect(getCurrentRoute().name).toBe('PropertyEditor');
  });
});
