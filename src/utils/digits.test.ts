import { normalizeDigits, parseInteger } from './digits';

describe('normalizeDigits', () => {
  it.each(['٠١٢٣٤٥', '۰۱۲۳۴۵', '012 345', '\u202a012345\u202c'])('normalises %j', (text) => {
    expect(normalizeDigits(text)).toBe('012345');
  });
});

describe('parseInteger', () => {
  it('parses Arabic-Indic digits', () => {
    expect(parseInteger(' ١٢ ')).toBe(12);
  });

  it.each(['', '1.5', '-1', '12a', '1234567890'])('returns null for %j', (text) => {
    expect(parseInteger(text)).toBeNull();
  });
});
