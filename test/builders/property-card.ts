import type { ComparedProperty, MapPin, PropertyCard } from '@/store/api';

export function buildPropertyCard(overrides: Partial<PropertyCard> = {}): PropertyCard {
  return {
    id: 'property-1',
    type: 'rest_house',
    nameAr: 'استراحة جبال الحجر',
    nameEn: 'Al Hajar Rest House',
    governorate: 'OM-DA',
    wilayat: 'al_hamra',
    capacity: 12,
    pricingUnit: 'night',
    price: 40_000,
    ratingAvg: 4.9,
    ratingCount: 48,
    isLicenceVerified: false,
    photos: [
      { url: 'https://areesh.test/media/1-card.jpg', blurhash: 'L6PZfSi_.AyE_3t7t7R**0o#DgR4' },
    ],
    ...overrides,
  };
}

/** Returns cards named "Place 1", "Place 2" and so on, with the ids "property-1", "property-2". */
export function buildPropertyCards(count: number): PropertyCard[] {
  return Array.from({ length: count }, (_, index) =>
    buildPropertyCard({ id: `property-${index + 1}`, nameEn: `Place ${index + 1}` }),
  );
}

export function buildComparedProperty(overrides: Partial<ComparedProperty> = {}): ComparedProperty {
  return { card: buildPropertyCard(), amenities: [], familiesOnly: false, ...overrides };
}

export function buildMapPin(overrides: Partial<MapPin> = {}): MapPin {
  return { id: 'property-1', lat: 23.115, lng: 57.285, price: 40_000, ...overrides };
}
