import { location } from './location';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 23.6, longitude: 58.4 } })),
}));
const Location = jest.requireMock('expo-location');

test('returns the position when the permission is granted', async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: 23.6, lng: 58.4 });
});

test('returns null when the permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await location.getCurrentPosition()).toBeNull();
});

test('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('services disabled'));

  expect(await location.getCurrentPosition()).toBeNull();
});
