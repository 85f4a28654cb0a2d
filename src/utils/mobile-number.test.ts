import { formatPhone, parseMobileNumber } from './mobile-number';

test.each([
  '9212 3456',
  '0096892123456',
  '96892123456',
  '(+968) 9212-3456',
  '٩٢١٢٣٤٥٦',
  '۹۲۱۲۳۴۵۶',
  '\u202a+968 9212 3456\u202c',
])('parses %j as +96892123456', (text) => {
  expect(parseMobileNumber(text)).toBe('+96892123456');
});

test('keeps a national number that starts with 968', () => {
  expect(parseMobileNumber('96812345')).toBe('+96896812345');
});

test.each(['24123456', '9212345', '921234567', '+971501234567', 'abc', ''])(
  'refuses %j',
  (text) => {
    expect(parseMobileNumber(text)).toBeNull();
  },
);

test('formats a number as one unbreakable left-to-right run', () => {
  expect(formatPhone('+96892123456')).toBe('\u2066+968\u00a09212\u00a03456\u2069');
});
