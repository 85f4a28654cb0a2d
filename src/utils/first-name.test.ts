import { getFirstName } from './first-name';

it.each([
  ['Maryam Al Harthi', 'Maryam'],
  ['Abu Khalid Al Rawahi', 'Abu Khalid'],
  ['عبد الله البلوشي', 'عبد الله'],
  ['أم عبد الله الحارثية', 'أم عبد الله'],
  ['Abdul', 'Abdul'],
  ['', ''],
])('shortens "%s" to "%s"', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});
