import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingForm } from '@/components/booking/booking-form';
import { BookingSkeleton } from '@/components/booking/booking-skeleton';
import { OfflineBookBar } from '@/components/booking/offline-book-bar';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import { Column } from '@/components/ui/stack';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootScreenProps } from '@/navigation/types';
import { api } from '@/store/api';

export function BookingScreen({ route }: RootScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const { propertyId, guests, note } = route.params;
  const cachedProperty = api.endpoints.getProperty.useQueryState({ id: propertyId }).currentData;
  return (
    <Column isFlexible>
      <PropertyLoader
        propertyId={propertyId}
        title={t('form.title')}
        skeleton={<BookingSkeleton />}
      >
        {(property) => <BookingForm property={property} initialValues={{ guests, note }} />}
      </PropertyLoader>
      {!isOnline && !cachedProperty && <OfflineBookBar />}
    </Column>
  );
}
