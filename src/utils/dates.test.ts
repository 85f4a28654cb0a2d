import { addDaysToDate, countNights, getMonthWeeks, getMuscatDate, listDates } from './dates';

describe('getMuscatDate', () => {
  it.each([
    ['2027-04-15T19:59:59Z', '2027-04-15'],
    ['2027-04-15T20:00:00Z', '2027-04-16'],
    ['2027-04-15T13:00:00-07:00', '2027-04-16'],
  ])('maps %s to the Muscat date %s', (now, expectedDate) => {
    expect(getMuscatDate(now)).toBe(expectedDate);
  });
});

describe('date arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts nights across the end of a year', () => {
    expect(countNights('2027-12-30', '2028-01-02')).toBe(3);
  });

  it('lists no dates for a reversed range', () => {
    expect(listDates('2027-04-16', '2027-04-12')).toEqual([]);
  });
});

describe('getMonthWeeks', () => {
  it('starts weeks on Sunday', () => {
    expect(getMonthWeeks('2027-01-20')[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it('contains every date of the month once', () => {
    expect(getMonthWeeks('2027-01-20').flat().filter(Boolean)).toEqual(
      listDates('2027-01-01', '2027-01-31'),
    );
  });
});
