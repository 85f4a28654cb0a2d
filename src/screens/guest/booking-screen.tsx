import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingForm } from '@/components/booking/booking-form';
import { BookingSkeleton } from '@/components/booking/booking-skeleton';
import { OfflineBookBar } from '@/components/booking/offline-book-bar';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import { OfflineBanner } from '@/components/state/offline-banner';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootScreenProps } from '@/navigation/types';
import { useGetPropertyQuery } from '@/store/api';

export function BookingScreen({ route }: RootScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const { propertyId, guests, note } = route.params;
  const { currentData: cachedProperty, refetch } = useGetPropertyQuery({ id: propertyId });

  if (!isOnline && !cachedProperty) {
    return (
      <Screen header={<Header title={t('form.title')} />} footer={<OfflineBookBar />}>
        <OfflineBanner message={t('form.offline')} />
        <ErrorState isOffline onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <PropertyLoader propertyId={propertyId} title={t('form.title')} skeleton={<BookingSkeleton />}>
      {(property) => <BookingForm property={property} initialValues={{ guests, note }} />}
    </PropertyLoader>
  );
}
