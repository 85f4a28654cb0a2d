import { amenities } from '@/constants/vocabulary';
import type { Amenity, ComparedProperty } from '@/store/api';

/** Flags the best of `values`. Nothing is flagged unless the known values differ. */
export function flagBestValues(values: (number | undefined)[], best: 'min' | 'max'): boolean[] {
  const knownValues = values.filter((value) => value !== undefined);
  const hasDifference = new Set(knownValues).size > 1;
  return values.map((value) => hasDifference && value === Math[best](...knownValues));
}

/** Lists the amenities that any of `properties` has, those that differ first. */
export function listComparedAmenities(properties: ComparedProperty[]): Amenity[] {
  const isShared = (amenity: Amenity): boolean =>
    properties.every((property) => property.amenities.includes(amenity));
  const offered = amenities.filter((amenity) =>
    properties.some((property) => property.amenities.includes(amenity)),
  );
  return [...offered.filter((amenity) => !isShared(amenity)), ...offered.filter(isShared)];
}
