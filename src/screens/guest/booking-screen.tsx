import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingForm } from '@/components/booking/booking-form';
import { BookingSkeleton } from '@/components/booking/booking-skeleton';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import type { RootScreenProps } from '@/navigation/types';

export function BookingScreen({ route }: RootScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('booking');
  const { propertyId, guests } = route.params;
  return (
    <PropertyLoader propertyId={propertyId} title={t('form.title')} skeleton={<BookingSkeleton />}>
      {(property) => <BookingForm property={property} initialGuestCount={guests} />}
    </PropertyLoader>
  );
}
