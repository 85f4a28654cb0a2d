import { BookingConfirmedScreen } from '@/screens/guest/booking-confirmed-screen';
import { BookingDetailScreen } from '@/screens/guest/booking-detail-screen';
import { BookingScreen } from '@/screens/guest/booking-screen';
import { GalleryScreen } from '@/screens/guest/gallery-screen';
import { MyBookingsScreen } from '@/screens/guest/my-bookings-screen';
import { PaymentScreen } from '@/screens/guest/payment-screen';
import { PropertyDetailScreen } from '@/screens/guest/property-detail-screen';
import { ReviewFormScreen } from '@/screens/guest/review-form-screen';
import { ReviewsScreen } from '@/screens/guest/reviews-screen';
import type { StayType } from '@/store/api';

import { RootStack, Tabs } from './navigators';

type StayParams = {
  propertyId: string;
  startDate?: string;
  endDate?: string;
  guests?: number;
  stayType?: StayType;
};

type BookingParams = {
  bookingId: string;
  /** The number of people who split the cost. */
  payerCount?: number;
};

export type BookingParamList = {
  PropertyDetail: StayParams & { isPreview?: boolean };
  Gallery: { propertyId: string; photoIndex?: number };
  Reviews: { propertyId: string };
  Booking: StayParams & { note?: string };
  Payment: BookingParams;
  BookingConfirmed: BookingParams;
  BookingDetail: BookingParams;
  ReviewForm: { bookingId: string };
};

export const bookingsTab = <Tabs.Screen name="Bookings" component={MyBookingsScreen} />;

export const bookingScreens = (
  <>
    <RootStack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
    <RootStack.Screen name="Gallery" component={GalleryScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="Reviews" component={ReviewsScreen} />
    <RootStack.Screen name="Booking" component={BookingScreen} />
    <RootStack.Screen name="Payment" component={PaymentScreen} />
    <RootStack.Screen
      name="BookingConfirmed"
      component={BookingConfirmedScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <RootStack.Screen name="ReviewForm" component={ReviewFormScreen} />
  </>
);
