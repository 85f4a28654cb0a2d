import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingForm } from '@/components/booking/booking-form';
import { BookingFormSkeleton } from '@/components/booking/booking-skeleton';
import { OfflineBookBar } from '@/components/booking/offline-book-bar';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import { OfflineBanner } from '@/components/state/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootScreenProps } from '@/navigation/types';
import { useGetPropertyQuery } from '@/store/api';

export function BookingScreen({ route }: RootScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const { propertyId, guests, note } = route.params;
  const { currentData: cachedProperty } = useGetPropertyQuery({ id: propertyId });

  if (!isOnline && !cachedProperty) {
    return (
      <Screen header={<Header title={t('form.title')} />} footer={<OfflineBookBar />}>
        <OfflineBanner message={t('form.offline')} />
        <EmptyState
          icon="calendar"
          title={t('form.notCached.title')}
          hint={t('form.notCached.hint')}
        />
      </Screen>
    );
  }
  return (
    <PropertyLoader
      propertyId={propertyId}
      title={t('form.title')}
      skeleton={<BookingFormSkeleton />}
    >
      {(property) => <BookingForm property={property} initialValues={{ guests, note }} />}
    </PropertyLoader>
  );
}
