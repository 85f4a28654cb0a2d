import { parseCoordinates } from './coordinates';

it.each([
  '23.115, 57.285',
  ' 23.115 57.285 ',
  '(23.115,57.285)',
  '23.115° N, 57.285° E',
  '\u200f٢٣٫١١٥، ٥٧٫٢٨٥',
])('parses "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 23.115, lng: 57.285 });
});

it.each(['', '23.115', '23,115, 57,285', '95, 57', '23, 181', 'Al Hamra'])(
  'refuses "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
