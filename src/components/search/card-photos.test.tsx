import { buildPhoto } from '@test/builders/property';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhotoCarousel } from '@/components/property/photo-carousel';
import { PageDots } from '@/components/ui/page-dots';
import { Photo } from '@/components/ui/photo';

import { CardPhotos } from './card-photos';

const photos = [buildPhoto('a'), buildPhoto('b')];

function getCarousel() {
  return screen.UNSAFE_getByType(PhotoCarousel);
}

test('a recycled card shows the photos of its new property', () => {
  const nextPhotos = [buildPhoto('c'), buildPhoto('d')];
  render(<CardPhotos propertyId="property-1" photos={photos} />);

  screen.rerender(<CardPhotos propertyId="property-2" photos={nextPhotos} />);

  const uris = screen.UNSAFE_getAllByType(Photo).map(({ props }) => props.uri);
  expect(uris).toEqual(nextPhotos.map(({ url }) => url));
});

test('a recycled card keeps a carousel that is at its first photo', () => {
  render(<CardPhotos propertyId="property-1" photos={photos} />);
  const carousel = getCarousel();

  screen.rerender(<CardPhotos propertyId="property-2" photos={photos} />);

  expect(getCarousel()).toBe(carousel);
});

test('a recycled card starts at the first photo after a swipe', () => {
  render(<CardPhotos propertyId="property-1" photos={photos} />);
  const carousel = getCarousel();
  fireEvent(carousel, 'indexChange', 1);

  screen.rerender(<CardPhotos propertyId="property-2" photos={photos} />);

  expect(getCarousel()).not.toBe(carousel);
  expect(screen.UNSAFE_getByType(PageDots).props.activeIndex).toBe(0);
});
