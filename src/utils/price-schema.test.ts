import { optionalPriceSchema, requiredPriceSchema } from './price-schema';

it('parses Arabic digits to baisa', () => {
  expect(optionalPriceSchema.parse('٤٠٫٥')).toBe(40_500);
});

it('parses a blank optional price to undefined', () => {
  expect(optionalPriceSchema.parse(' \u200f')).toBeUndefined();
});

it.each([
  ['', 'Enter a price in rials'],
  ['forty', 'Enter a price in rials'],
  ['1,500', 'Leave out the comma'],
  ['100000', 'Enter 99999.999 or less'],
])('refuses the required price "%s"', (text, expectedMessage) => {
  expect(requiredPriceSchema.safeParse(text).error?.issues[0]?.message).toContain(expectedMessage);
});
