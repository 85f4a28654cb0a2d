import { formatAmount, formatCompactAmount, formatShortAmount, parsePrice } from './money';

describe('parsePrice', () => {
  it.each([
    ['40', 40_000],
    ['40.5', 40_500],
    ['40.', 40_000],
    ['.5', 500],
    ['32.050', 32_050],
    ['40,5', 40_500],
    ['40،25', 40_250],
    ['٤٠٫٥', 40_500],
    ['۴۰', 40_000],
    ['\u200f 1 500\u200e', 1_500_000],
  ])('parses %j as %i baisa', (text, expectedBaisa) => {
    expect(parsePrice(text)).toEqual({ baisa: expectedBaisa });
  });

  it.each(['1,500', '١،٥٠٠'])('refuses %j as ambiguous', (text) => {
    expect(parsePrice(text)).toEqual({ error: 'ambiguous' });
  });

  it.each(['', '.', '-5', '1e3', '4.0.0', '40.1234', 'forty', '12345678901'])(
    'refuses %j as invalid',
    (text) => {
      expect(parsePrice(text)).toEqual({ error: 'invalid' });
    },
  );

  it.each([1, 1_603, 40_000, 9_999_999])('reverses formatAmount for %i baisa', (baisa) => {
    expect(parsePrice(formatAmount(baisa))).toEqual({ baisa });
  });
});

describe('formatShortAmount', () => {
  it.each([
    [42_500, '42.5'],
    [42_250, '42.25'],
    [120_500, '120.5'],
    [42_125, '42+'],
    [1_250_100, '1250+'],
    [9_999_999, '9999+'],
    [10_000_000, '10000'],
  ])('formats %i baisa as %j', (baisa, expectedText) => {
    expect(formatShortAmount(baisa)).toBe(expectedText);
  });
});

describe('formatCompactAmount', () => {
  it('omits a zero fraction', () => {
    expect(formatCompactAmount(40_000)).toBe('40');
  });

  it('keeps three decimals of any other fraction', () => {
    expect(formatCompactAmount(40_500)).toBe('40.500');
  });
});
