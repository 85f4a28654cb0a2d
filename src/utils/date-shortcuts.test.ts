import { getShortcutDates } from './date-shortcuts';

describe('getShortcutDates', () => {
  it.each([
    ['Monday', '2027-04-12', '2027-04-15', '2027-04-17'],
    ['Thursday', '2027-04-15', '2027-04-15', '2027-04-17'],
    ['Friday', '2027-04-16', '2027-04-16', '2027-04-17'],
    ['Saturday', '2027-04-17', '2027-04-22', '2027-04-24'],
  ])('on %s %s, this weekend is %s to %s', (_weekday, today, startDate, endDate) => {
    expect(getShortcutDates('thisWeekend', today)).toEqual({ startDate, endDate });
  });

  it('starts next weekend on Thursday when today is Friday', () => {
    expect(getShortcutDates('nextWeekend', '2027-04-16')).toEqual({
      startDate: '2027-04-22',
      endDate: '2027-04-24',
    });
  });

  it('makes tonight one night', () => {
    expect(getShortcutDates('tonight', '2027-04-30')).toEqual({
      startDate: '2027-04-30',
      endDate: '2027-05-01',
    });
  });

  it('selects only Friday for day use', () => {
    expect(getShortcutDates('thisWeekend', '2027-04-12', true)).toEqual({
      startDate: '2027-04-16',
      endDate: '2027-04-16',
    });
  });
});
