import { buildComparedProperty } from '@test/builders/property-card';

import { flagBestValues, listComparedAmenities } from './comparison';

describe('flagBestValues', () => {
  it('flags every value that ties for the minimum', () => {
    expect(flagBestValues([35, 40, 35], 'min')).toEqual([true, false, true]);
  });

  it('flags nothing when the known values are equal', () => {
    expect(flagBestValues([12, undefined, 12], 'max')).toEqual([false, false, false]);
  });
});

describe('listComparedAmenities', () => {
  it('lists differing amenities before shared ones', () => {
    const properties = [
      buildComparedProperty({ amenities: ['private_pool', 'wifi'] }),
      buildComparedProperty({ amenities: ['private_pool'] }),
    ];

    expect(listComparedAmenities(properties)).toEqual(['wifi', 'private_pool']);
  });
});
