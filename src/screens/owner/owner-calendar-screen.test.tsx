import { apiMock } from '@test/api-mock';
import {
  buildCalendarBooking,
  buildExternalBooking,
  buildOwnerCalendar,
  buildOwnerProperty,
} from '@test/builders/owner';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { pressHardwareBack } from '@test/hardware-back';
import { pressButton } from '@test/interactions';
import { getDateCell, openCalendar, pressDates } from '@test/owner-calendar';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { connectionLost } from '@/store/actions';

import { OwnerCalendarScreen } from './owner-calendar-screen';

const BLOCKED_DAYS_PATH = '/owner/properties/property-1/blocked-days';

describe('dates', () => {
  it.each([
    ['OMR 40', { prices: [{ date: '2027-04-15', price: 40_000 }] }],
    ['Blocked', { blockedDates: ['2027-04-15'] }],
    ['Confirmed · Maryam Al Harthi', { bookings: [buildCalendarBooking()] }],
    [
      'On hold · Maryam Al Harthi',
      { bookings: [buildCalendarBooking({ status: 'awaiting_payment' })] },
    ],
    [
      'Phone booking · Abu Khalid',
      { externalBookings: [buildExternalBooking({ fromDate: '2027-04-15' })] },
    ],
  ])('labels a date as "%s"', async (expectedState, calendar) => {
    await openCalendar(calendar);

    expect(getDateCell('15 April')).toHaveAccessibleName(
      `Thursday 15 April 2027 · ${expectedState}`,
    );
  });

  it('disables a past date', async () => {
    await openCalendar();

    expect(getDateCell('7 April')).toBeDisabled();
  });

  it('opens the booking of a date', async () => {
    await openCalendar({ bookings: [buildCalendarBooking()] });

    await pressDates('16 April');

    expect(getCurrentRoute()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-1' },
    });
  });
});

describe("Android's back button", () => {
  it('clears the selection', async () => {
    await openCalendar();
    await pressDates('19 April');

    pressHardwareBack();

    expect(getDateCell('19 April')).toHaveAccessibleName('Monday 19 April 2027');
  });

  it('closes an open sheet before it clears the selection', async () => {
    await openCalendar();
    await pressDates('19 April');
    await pressButton('Set price');

    pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Block this day' })).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it('blocks a range that spans two months', async () => {
    await openCalendar();
    apiMock.onPut(BLOCKED_DAYS_PATH).reply(204);

    await pressDates('29 April');
    await pressButton('Next month');
    await pressDates('2 May');
    await pressButton('Block 4 days');

    expect(await screen.findByText('Closed to new bookings')).toBeOnTheScreen();
    expect(apiMock.history.put[0]?.params).toEqual({
      fromDate: '2027-04-29',
      toDate: '2027-05-02',
    });
  });

  it('unblocks a blocked date', async () => {
    await openCalendar({ blockedDates: ['2027-04-19'] });
    apiMock.onDelete(BLOCKED_DAYS_PATH).reply(204);

    await pressDates('19 April');
    await pressButton('Unblock this day');

    expect(await screen.findByText('Open for booking again')).toBeOnTheScreen();
    expect(apiMock.history.delete[0]?.params).toEqual({
      fromDate: '2027-04-19',
      toDate: '2027-04-19',
    });
  });

  it('offers both actions for a range of free and blocked dates', async () => {
    await openCalendar({ blockedDates: ['2027-04-19'] });

    await pressDates('18 April', '20 April');

    expect(screen.getAllByLabelText(/^(Block|Unblock)$/)).toHaveLength(2);
  });

  it('offers only a price for a range that includes a booking', async () => {
    await openCalendar({ bookings: [buildCalendarBooking()] });

    await pressDates('14 April', '17 April');

    expect(screen.queryByLabelText(/^Block/)).toBeNull();
    expect(screen.getByLabelText('Phone booking')).toBeDisabled();
    expect(screen.getByLabelText('Set price')).toBeEnabled();
  });

  it('keeps the selection when the server refuses', async () => {
    await openCalendar();
    apiMock.onPut(BLOCKED_DAYS_PATH).reply(409, { code: 'dates_booked', message: 'Just booked' });

    await pressDates('19 April', '20 April');
    await pressButton('Block 2 days');

    expect(await screen.findByText('Just booked')).toBeOnTheScreen();
    expect(screen.getByText('2 days selected')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { store } = await openCalendar();
    await act(async () => store.dispatch(connectionLost()));

    await pressDates('19 April');

    expect(screen.getByLabelText('Block this day')).toBeDisabled();
  });
});

it('shows the dates of the property chosen in the switcher', async () => {
  const farm = buildOwnerProperty({ id: 'property-2', nameEn: 'Al Falaj Farm' });
  const farmCalendar = buildOwnerCalendar({ bookings: [buildCalendarBooking()] });
  apiMock.onGet('/owner/properties/property-2/calendar').reply(200, farmCalendar);
  await openCalendar({}, [buildOwnerProperty(), farm]);

  await pressButton('Al Hajar Rest House');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Al Falaj Farm' }));

  expect(await screen.findByText('2 nights booked · Prices in OMR')).toBeOnTheScreen();
});

it('shows no other calendar while the page of the requested property loads', async () => {
  const firstPage = { items: [buildOwnerProperty()], nextCursor: 'page-2' };
  const requestLastPage = jest.fn(createDeferredReply().handler);
  apiMock.onGet('/owner/properties').replyOnce(200, firstPage);
  apiMock.onGet('/owner/properties').replyOnce(requestLastPage);

  renderScreen(OwnerCalendarScreen, { user: buildUser(), params: { propertyId: 'property-2' } });
  await waitFor(() => expect(requestLastPage).toHaveBeenCalled());

  await waitFor(() => expect(screen.queryByText('Al Hajar Rest House')).toBeNull());
});
