import { buildOwnerProperty } from '@test/builders/owner';

import {
  getChangedValues,
  getPropertyValues,
  propertySchema,
  type PropertyValues,
} from './property-form';

const DAY_USE = { offersDayUse: true, dayUsePriceWeekday: '25', dayUseEndTime: '22:00' };
const CLEARED_DAY_USE = { dayUsePriceWeekday: null, dayUsePriceWeekend: null, dayUseEndTime: null };

function parseValues(overrides: Partial<PropertyValues>) {
  return propertySchema.safeParse({ ...getPropertyValues(), ...overrides });
}

describe('propertySchema', () => {
  it('accepts an empty form', () => {
    expect(parseValues({}).success).toBe(true);
  });

  it('converts the values of a property back to its fields', () => {
    const fields = {
      capacity: 12,
      bedroomCount: 3,
      priceWeekday: 9_999_999,
      dayUsePriceWeekday: 25_500,
      dayUseEndTime: '22:00',
      securityDeposit: 20_000,
    };

    expect(parseValues(getPropertyValues(buildOwnerProperty(fields))).data).toMatchObject(fields);
  });

  it('clears an emptied weekend price', () => {
    expect(parseValues({ priceWeekend: '' }).data?.priceWeekend).toBeNull();
  });

  it('clears day use when it is switched off, even with invalid text in its fields', () => {
    const { data } = parseValues({ ...DAY_USE, offersDayUse: false, dayUsePriceWeekend: 'x' });

    expect(data).toMatchObject(CLEARED_DAY_USE);
  });

  it('clears day use for a wedding hall', () => {
    expect(parseValues({ ...DAY_USE, type: 'wedding_hall' }).data).toMatchObject(CLEARED_DAY_USE);
  });

  it('leaves the address of a pin without a wilayat to the server', () => {
    const { data } = parseValues({ lat: 23.1, lng: 57.2 });

    expect(data).toMatchObject({ lat: 23.1, wilayat: undefined, address: undefined });
  });

  it('parses a capacity in Arabic digits', () => {
    expect(parseValues({ capacity: ' ١٢ ' }).data?.capacity).toBe(12);
  });

  it.each(['0', '5001', '2.5', 'many'])('refuses the capacity "%s"', (capacity) => {
    expect(parseValues({ capacity }).error?.issues).toMatchObject([{ path: ['capacity'] }]);
  });
});

describe('getChangedValues', () => {
  const savedValues = getPropertyValues(buildOwnerProperty());

  it('returns undefined for equal values', () => {
    expect(getChangedValues(getPropertyValues(buildOwnerProperty()), savedValues)).toBeUndefined();
  });

  it('returns only the fields that differ', () => {
    expect(getChangedValues({ ...savedValues, amenities: [] }, savedValues)).toEqual({
      amenities: [],
    });
  });
});
