import { removePastDates, toggleItem } from './search-criteria';

describe('removePastDates', () => {
  const criteria = { startDate: '2027-04-15', endDate: '2027-04-17', guests: 6 };

  it('keeps a stay that starts today', () => {
    expect(removePastDates(criteria, '2027-04-15')).toBe(criteria);
  });

  it('removes only the dates of a stay that started yesterday', () => {
    expect(removePastDates(criteria, '2027-04-16')).toEqual({ guests: 6 });
  });
});

describe('toggleItem', () => {
  it.each([
    [undefined, ['farm']],
    [['camp'], ['camp', 'farm']],
    [['camp', 'farm'], ['camp']],
    [['farm'], undefined],
  ])('toggles "farm" in %j to give %j', (items, expectedItems) => {
    expect(toggleItem(items, 'farm')).toEqual(expectedItems);
  });
});
