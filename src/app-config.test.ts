import config from '../app.config';
import arabicMetadata from '../assets/locales/ar.json';
import englishMetadata from '../assets/locales/en.json';

test('declares the motion usage description that App Store Connect requires of expo-location', () => {
  expect(config.plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({ motionUsagePermission: expect.any(String) }),
  ]);
});

test('takes every usage description from the English locale file', () => {
  const descriptions = (config.plugins ?? [])
    .flatMap((plugin) => (Array.isArray(plugin) ? Object.entries(plugin[1]) : []))
    .filter(([option, value]) => option.endsWith('Permission') && value !== false)
    .map(([, description]) => description);

  expect(Object.values(englishMetadata.ios)).toEqual(expect.arrayContaining(descriptions));
});

test.each(Object.keys(englishMetadata.ios))('translates %s into Arabic', (key) => {
  expect(arabicMetadata.ios).toHaveProperty(key, expect.stringMatching(/\p{Script=Arabic}/u));
});
