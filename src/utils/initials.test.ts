import { getInitials } from './initials';

it.each([
  ['Maryam Al Harthi', 'M.H'],
  ['salim al-abri', 'S.A'],
  ['Noor Ali', 'N.A'],
  ['مريم بنت سعيد الحارثية', 'م.ح'],
  ['عبد الله', 'ع'],
  ['', ''],
])('abbreviates "%s" to "%s"', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
