const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Keeps a phone number, code, IBAN or reference left to right inside right-to-left text. */
export function isolateLtr(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Gives user-written `text` its own direction, so that it cannot reorder the enclosing sentence. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the last two words with a no-break space, so that the last word never wraps alone. */
export function joinLastWords(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00a0');
}
