import {
  buildCalendarBooking,
  buildExternalBooking,
  buildOwnerCalendar,
  buildSeasonalRate,
} from '@test/builders/owner';

import {
  countBookedDates,
  extendSelection,
  getBarCellCount,
  getDateDetails,
  summarizeRange,
} from './owner-calendar';

const APRIL = { fromDate: '2027-04-01', toDate: '2027-04-30' };

describe('getDateDetails', () => {
  it('leaves the check-out date of a booking free', () => {
    const calendar = buildOwnerCalendar({
      bookings: [buildCalendarBooking({ toDate: '2027-04-16' })],
    });

    expect(getDateDetails(calendar, '2027-04-17').occupancy).toBeUndefined();
  });

  it('labels a date with the newest of its seasonal rates', () => {
    const seasonalRates = [
      buildSeasonalRate({ label: 'Newer' }),
      buildSeasonalRate({ label: 'Older' }),
    ];

    expect(getDateDetails(buildOwnerCalendar({ seasonalRates }), '2027-04-19').seasonalLabel).toBe(
      'Newer',
    );
  });
});

describe('countBookedDates', () => {
  it('counts only the dates inside the range', () => {
    const externalBookings = [
      buildExternalBooking({ fromDate: '2027-04-29', toDate: '2027-05-02' }),
    ];

    expect(countBookedDates(buildOwnerCalendar({ externalBookings }), APRIL)).toBe(2);
  });

  it('does not count a hold', () => {
    const bookings = [buildCalendarBooking({ status: 'awaiting_payment' })];

    expect(countBookedDates(buildOwnerCalendar({ bookings }), APRIL)).toBe(0);
  });
});

describe('summarizeRange', () => {
  it('separates free, blocked and booked dates', () => {
    const calendar = buildOwnerCalendar({
      blockedDates: ['2027-04-12', '2027-04-14'],
      bookings: [buildCalendarBooking({ fromDate: '2027-04-15', toDate: '2027-04-16' })],
    });

    expect(summarizeRange(calendar, { fromDate: '2027-04-13', toDate: '2027-04-17' })).toEqual({
      freeCount: 2,
      blockedCount: 1,
      hasBooking: true,
    });
  });
});

describe('getBarCellCount', () => {
  // Friday 26 March to Friday 2 April.
  const range = { fromDate: '2027-03-26', toDate: '2027-04-02' };

  it.each([
    ['ends a bar with its week', '2027-03-26', 2],
    ['starts no bar inside another', '2027-03-27', 0],
    ['continues on Sunday until the month ends', '2027-03-28', 4],
    ['continues on the first of the month until the range ends', '2027-04-01', 2],
  ])('%s', (_behaviour, date, expectedCount) => {
    expect(getBarCellCount(range, date)).toBe(expectedCount);
  });
});

describe('extendSelection', () => {
  const singleDate = { fromDate: '2027-04-15', toDate: '2027-04-15' };

  it('extends a single date forward', () => {
    expect(extendSelection(singleDate, '2027-04-18')).toEqual({
      fromDate: '2027-04-15',
      toDate: '2027-04-18',
    });
  });

  it('extends a single date backward', () => {
    expect(extendSelection(singleDate, '2027-04-12')).toEqual({
      fromDate: '2027-04-12',
      toDate: '2027-04-15',
    });
  });

  it('clears a single date that is tapped again', () => {
    expect(extendSelection(singleDate, '2027-04-15')).toBeUndefined();
  });

  it('replaces a complete range', () => {
    expect(extendSelection(APRIL, '2027-04-15')).toEqual(singleDate);
  });
});
