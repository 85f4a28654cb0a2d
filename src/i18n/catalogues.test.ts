import { i18n } from '.';
import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalogue(catalogue: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix + key}.`),
  );
}

/** Maps each key, without its plural suffix, to its placeholders other than `count`. */
function listPlaceholdersByKey(catalogue: object) {
  const placeholdersByKey: Record<string, Set<string>> = {};
  for (const [key, text] of flattenCatalogue(catalogue)) {
    const placeholders = (placeholdersByKey[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    text.match(/{{(?!count}})\w+/g)?.forEach((placeholder) => placeholders.add(placeholder));
  }
  return placeholdersByKey;
}

test('both catalogues have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(ar)).toEqual(listPlaceholdersByKey(en));
});

test.each([
  ['Arabic', ar, ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['English', en, ['one', 'other']],
])('every %s plural has all of its forms', (_language, catalogue, forms) => {
  const keys = flattenCatalogue(catalogue).map(([key]) => key);

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});

test('1, 2, 3 and 11 nights use four Arabic plural forms without native Intl.PluralRules', () => {
  const usedKeys = [1, 2, 3, 11].map(
    (count) =>
      i18n.t('count.nights', { ns: 'vocabulary', lng: 'ar', count, returnDetails: true })
        .exactUsedKey,
  );

  expect(usedKeys).toEqual(['one', 'two', 'few', 'many'].map((form) => `count.nights_${form}`));
});

test('an interpolated value stays text', () => {
  const name = '<b> & $t(title) {{date}}';

  expect(i18n.t('passkeys.removeLabel', { ns: 'account', name })).toBe(`Remove ${name}`);
});
