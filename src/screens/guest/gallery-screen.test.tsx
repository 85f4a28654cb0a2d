import { mockProperty } from '@test/booking-api-mock';
import { buildPhoto } from '@test/builders/property';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { navigationRef } from '@/navigation/navigators';

import { GalleryScreen } from './gallery-screen';

jest.useFakeTimers();

beforeEach(() => {
  mockProperty({ photos: Array.from({ length: 30 }, (_, index) => buildPhoto(String(index))) });
});

test('the gallery opens at the tapped photo', async () => {
  renderScreen(GalleryScreen, { params: { propertyId: 'property-1', photoIndex: 29 } });

  expect(await screen.findByRole('tab', { name: 'Photo 30 of 30' })).toBeSelected();
});

test('the first photo is the first thumbnail in Arabic too', async () => {
  renderScreen(GalleryScreen, { locale: 'ar', params: { propertyId: 'property-1' } });

  const [firstThumbnail] = await screen.findAllByRole('tab');

  expect(firstThumbnail).toHaveAccessibleName('الصورة 1 من 30');
  expect(firstThumbnail).toBeSelected();
});

test('a thumbnail selects its photo', async () => {
  renderScreen(GalleryScreen, { params: { propertyId: 'property-1' } });

  fireEvent.press(await screen.findByRole('tab', { name: 'Photo 5 of 30' }));

  expect(await screen.findByText('5 / 30')).toBeOnTheScreen();
});

test('the light status bar ends when another screen covers the gallery', async () => {
  renderScreen(GalleryScreen, { params: { propertyId: 'property-1' } });
  await screen.findByText('1 / 30');
  expect(screen.UNSAFE_queryAllByType(StatusBar)).toHaveLength(1);

  await act(async () => navigationRef.navigate('Notifications'));

  expect(screen.UNSAFE_queryAllByType(StatusBar)).toHaveLength(0);
});
