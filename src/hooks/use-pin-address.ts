import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { MapPosition } from '@/services/map';
import { type Address, type Location, useGetAddressQuery } from '@/store/api';

import { useFormat } from './use-format';
import type { QueryResult } from './use-paged-list';
import { usePropertyFormContext } from './use-property-form';

interface PinAddress {
  pin: MapPosition | null;
  location: Location | null;
  suggestionQuery: QueryResult<Address>;
  movePin: (position: MapPosition) => void;
  selectLocation: (location: Location) => void;
}

/** Fills the editor's wilayat and address from its pin. An address that the owner typed is kept. */
export function usePinAddress(): PinAddress {
  const { clearErrors, control, getValues, setValues } = usePropertyFormContext();
  const { formatLocation } = useFormat();
  const [lat, lng, governorate, wilayat] = useWatch({
    control,
    name: ['lat', 'lng', 'governorate', 'wilayat'],
  });
  const pin = lat === null || lng === null ? null : { lat, lng };
  const suggestionQuery = useGetAddressQuery(pin ?? skipToken);
  const suggestion = suggestionQuery.currentData;

  useEffect(() => {
    if (suggestion && !wilayat) {
      setValues({
        governorate: suggestion.governorate,
        wilayat: suggestion.wilayat,
        address: getValues('address') || suggestion.address,
      });
    }
  }, [getValues, setValues, suggestion, wilayat]);

  function getTypedAddress(): string {
    const address = getValues('address');
    const suggestedAddresses = [suggestion?.address, formatLocation({ governorate, wilayat })];
    return suggestedAddresses.includes(address) ? '' : address;
  }

  function movePin(position: MapPosition): void {
    clearErrors(['lat', 'wilayat']);
    setValues({ ...position, governorate: null, wilayat: null, address: getTypedAddress() });
  }

  function selectLocation(location: Location): void {
    clearErrors('wilayat');
    setValues({ ...location, address: getTypedAddress() || formatLocation(location) });
  }

  const location = governorate && wilayat ? { governorate, wilayat } : null;
  return { pin, location, suggestionQuery, movePin, selectLocation };
}
