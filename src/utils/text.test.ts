import { joinLastWords } from './text';

test.each([
  ['Please try again.', 'Please try\u00a0again.'],
  ['Sorry.', 'Sorry.'],
])('joinLastWords turns %j into %j', (text, expectedText) => {
  expect(joinLastWords(text)).toBe(expectedText);
});
