import { resolveStay } from './stay';

const TODAY = '2027-04-01';
const DATES = { startDate: '2027-04-15', endDate: '2027-04-17' };
const NIGHTLY = { pricingUnit: 'night' } as const;

test('a range becomes the first date for a hall', () => {
  expect(resolveStay({ pricingUnit: 'event' }, DATES, TODAY)).toEqual({
    stayType: 'event',
    startDate: '2027-04-15',
    endDate: '2027-04-15',
  });
});

test('day use occupies one date', () => {
  const property = { ...NIGHTLY, dayUse: { priceWeekday: 1, priceWeekend: 1, endTime: '22:00' } };

  expect(resolveStay(property, { ...DATES, stayType: 'day_use' }, TODAY)).toEqual({
    stayType: 'day_use',
    startDate: '2027-04-15',
    endDate: '2027-04-15',
  });
});

test('day use becomes overnight where it is not offered', () => {
  expect(resolveStay(NIGHTLY, { stayType: 'day_use' }, TODAY).stayType).toBe('overnight');
});

test('a single date becomes that night', () => {
  expect(resolveStay(NIGHTLY, { startDate: TODAY, endDate: TODAY }, TODAY).endDate).toBe(
    '2027-04-02',
  );
});

test('a check-in date alone stays incomplete', () => {
  expect(resolveStay(NIGHTLY, { startDate: TODAY }, TODAY)).toEqual({
    stayType: 'overnight',
    startDate: TODAY,
  });
});

test('a start date in the past is dropped', () => {
  expect(resolveStay(NIGHTLY, { ...DATES, startDate: '2027-03-31' }, TODAY)).toEqual({
    stayType: 'overnight',
  });
});
