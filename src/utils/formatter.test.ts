import { i18n } from '@/i18n';

import { createFormatter } from './formatter';

const english = createFormatter(i18n.getFixedT('en', ['common', 'vocabulary']), 'en');
const arabic = createFormatter(i18n.getFixedT('ar', ['common', 'vocabulary']), 'ar');

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00a0', ' ');
}

describe.each([
  ['English', english],
  ['Arabic', arabic],
])('line breaks in %s', (_language, formatter) => {
  it.each([
    formatter.formatMoney(30_000),
    formatter.formatShortDate('2027-01-21'),
    formatter.formatTime('09:00'),
    formatter.formatTime('12:00'),
    formatter.formatTime('15:00'),
    formatter.formatDuration(60_000),
    formatter.formatDuration(3_600_000),
  ])('%s has no breaking space', (text) => {
    expect(text).not.toContain(' ');
  });
});

describe('money', () => {
  it('puts the currency first in English', () => {
    expect(normalizeSpaces(english.formatMoney(105_000))).toBe('OMR 105.000');
  });

  it.each([
    [999_999, 'OMR 999.999'],
    [9_999_999, 'OMR 9,999.999'],
    [1_250_000_000, 'OMR 1,250,000'],
  ])('groups the thousands of %i baisa', (baisa, expectedText) => {
    expect(normalizeSpaces(english.formatPrice(baisa))).toBe(expectedText);
  });

  it('keeps Latin digits in Arabic', () => {
    expect(normalizeSpaces(arabic.formatMoney(105_000))).toBe('105.000 ر.ع.');
  });
});

describe('date ranges', () => {
  it.each([
    ['2027-01-21', '2027-01-21', '21 Jan'],
    ['2027-01-21', '2027-01-23', '21–23 Jan'],
    ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
  ])('formats %s to %s as %j', (startDate, endDate, expectedText) => {
    expect(normalizeSpaces(english.formatShortDateRange(startDate, endDate))).toBe(expectedText);
  });

  it('spells out weekdays and months in Arabic', () => {
    expect(normalizeSpaces(arabic.formatDateRange('2027-01-21', '2027-01-23'))).toBe(
      'الخميس 21 – السبت 23 يناير',
    );
  });
});

describe('times', () => {
  it.each([
    ['00:30', '12:30 AM'],
    ['11:00', '11:00 AM'],
    ['12:00', '12:00 PM'],
    ['15:05', '3:05 PM'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(normalizeSpaces(english.formatTime(time))).toBe(expectedText);
  });

  it('uses the word for noon in Arabic', () => {
    expect(normalizeSpaces(arabic.formatTime('12:00'))).toBe('12:00 ظهرًا');
  });

  it('shows an instant in Muscat time', () => {
    expect(normalizeSpaces(english.formatInstant('2027-01-15T21:00:00Z'))).toBe('16 Jan, 1:00 AM');
  });

  it.each([
    [1, '1 min'],
    [3_600_000, '1 h'],
    [18_720_000, '5 h 12 min'],
  ])('formats %i ms as %j', (durationMs, expectedText) => {
    expect(normalizeSpaces(english.formatDuration(durationMs))).toBe(expectedText);
  });
});

describe('names', () => {
  it('falls back to the other language', () => {
    expect(english.formatName({ nameAr: 'مزرعة الفلج', nameEn: '' })).toBe('مزرعة الفلج');
  });

  it('names a wilayat once when its governorate has the same name', () => {
    expect(english.formatLocation({ wilayat: 'muscat', governorate: 'OM-MA' })).toBe('Muscat');
  });
});
