import { getFirstName } from './first-name';

/** Most Omani family names start with the definite article, so it distinguishes none of them. */
const DEFINITE_ARTICLE = /^(al-|ال)/i;

/** Returns the initials of the first and family names. The dot keeps Arabic letters from joining. */
export function getInitials(fullName: string): string {
  const firstName = getFirstName(fullName);
  const otherNames = fullName.trim().split(/\s+/).slice(firstName.split(' ').length);
  const familyName = otherNames.at(-1)?.replace(DEFINITE_ARTICLE, '') ?? '';
  return [firstName, familyName]
    .flatMap((name) => Array.from(name).slice(0, 1))
    .join('.')
    .toUpperCase();
}
