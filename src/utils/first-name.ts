/** Words that form a name only together with the next word, as in "Abu Khalid" and "عبد الله". */
const NAME_PREFIX = /^(abd|abdul|abu|al|um|umm|عبد|[أا]بو|[أا]م|آل|عائلة)$/i;

export function getFirstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const lastIndex = words.findIndex((word) => !NAME_PREFIX.test(word));
  return words.slice(0, lastIndex < 0 ? undefined : lastIndex + 1).join(' ');
}
