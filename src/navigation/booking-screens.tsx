import type { StayType } from '@/store/api';

import { Tabs } from './navigators';

type StayParams = {
  propertyId: string;
  startDate?: string;
  endDate?: string;
  guests?: number;
  stayType?: StayType;
};

export type BookingParamList = {
  PropertyDetail: StayParams & { isPreview?: boolean };
  Gallery: { propertyId: string };
  Reviews: { propertyId: string };
  Booking: StayParams;
  Payment: { bookingId: string };
  BookingConfirmed: { bookingId: string };
  BookingDetail: { bookingId: string };
  ReviewForm: { bookingId: string };
};

export const bookingsTab = <Tabs.Screen name="Bookings">{() => null}</Tabs.Screen>;

export const bookingScreens = <></>;
