import config from '../app.config';

test('declares the motion usage description that App Store Connect requires of expo-location', () => {
  expect(config.plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({ motionUsagePermission: expect.any(String) }),
  ]);
});
