import { useNavigation } from '@react-navigation/native';

import type { PropertyCard } from '@/store/api';
import type { SearchCriteria } from '@/utils/search-criteria';

/** Returns a function that opens the detail of `property` with its matched stay and the searched guests. */
export function useOpenProperty(): (property: PropertyCard, criteria?: SearchCriteria) => void {
  const navigation = useNavigation();
  return ({ id, stay }, criteria) =>
    navigation.navigate('PropertyDetail', {
      propertyId: id,
      startDate: stay?.startDate,
      endDate: stay?.endDate,
      stayType: stay?.stayType ?? criteria?.stayType,
      guests: criteria?.guests,
    });
}
