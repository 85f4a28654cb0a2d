import type { HouseRules, Photo, Property } from '@/store/api';

export function buildPhoto(name = 'a'): Photo {
  return {
    mediaId: `media-${name}`,
    url: `https://areesh.test/media/${name}.jpg`,
    cardUrl: `https://areesh.test/media/${name}-card.jpg`,
    blurhash: '00OZZy',
  };
}

export function buildHouseRules(overrides: Partial<HouseRules> = {}): HouseRules {
  return { familiesOnly: false, partiesAllowed: false, text: '', securityDeposit: 0, ...overrides };
}

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    id: 'property-1',
    ownerId: 'owner-1',
    ownerName: 'Salim',
    status: 'published',
    type: 'rest_house',
    nameAr: 'استراحة جبال الحجر',
    nameEn: 'Al Hajar Rest House',
    description: 'استراحة عائلية مسوّرة عند سفح جبل شمس.',
    descriptionEn: 'A walled family retreat below Jabal Shams.',
    governorate: 'OM-DA',
    wilayat: 'al_hamra',
    lat: 23.115,
    lng: 57.285,
    address: 'Misfah Road',
    capacity: 12,
    amenities: ['private_pool', 'barbecue'],
    pricingUnit: 'night',
    fromPrice: 40_000,
    priceWeekday: 40_000,
    priceWeekend: 60_000,
    thursdayIsWeekend: false,
    checkInTime: '15:00',
    checkOutTime: '11:00',
    bookingMode: 'instant',
    cancelPolicy: 'moderate',
    rules: buildHouseRules(),
    isLicenceVerified: false,
    ratingAvg: 0,
    ratingCount: 0,
    photos: [buildPhoto('a'), buildPhoto('b'), buildPhoto('c')],
    shareUrl: 'https://areesh.test/p/property-1',
    createdAt: '2027-01-01T08:00:00Z',
    ...overrides,
  };
}
