import { type NavigationProp, useNavigation, useRoute } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/types';
import type { Property } from '@/store/api';
import { resolveStay, type StaySelection } from '@/utils/stay';

import { useToday } from './use-server-time';

export interface StayPickerProps {
  property: Property;
  stay: StaySelection;
  onStayChange: (stay: StaySelection) => void;
}

/** Keeps the chosen stay in the route's parameters, where a link or notification also sets it. */
export function useRouteStay(property: Property): StayPickerProps {
  const navigation = useNavigation<NavigationProp<RootStackParamList, 'Booking'>>();
  const { params = {} } = useRoute();
  return {
    property,
    stay: resolveStay(property, params, useToday()),
    onStayChange: (stay) => navigation.setParams(stay),
  };
}
