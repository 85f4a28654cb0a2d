import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingLoader } from '@/components/booking/booking-loader';
import { ReviewForm } from '@/components/review/review-form';
import { ReviewFormSkeleton } from '@/components/review/review-form-skeleton';
import { OfflineBanner } from '@/components/state/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { RootScreenProps } from '@/navigation/types';
import { api, type Booking } from '@/store/api';

export function ReviewFormScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewForm'>): ReactElement {
  const { t } = useTranslation(['review', 'booking']);
  const { bookingId } = route.params;
  const { isFetching } = api.endpoints.getBooking.useQueryState({ id: bookingId });

  function renderContent(booking: Booking): ReactElement {
    if (booking.allowedActions.includes('review') && booking.reviewDeadline) {
      return <ReviewForm booking={booking} deadline={booking.reviewDeadline} />;
    }
    const reason = booking.review ? 'alreadyReviewed' : 'closed';
    // The review prompt opens a booking whose cached copy can predate the check-out.
    const isCacheStale = booking.status === 'confirmed' && isFetching;
    return (
      <Screen header={<Header title={t('form.title')} />}>
        <OfflineBanner />
        {isCacheStale ? (
          <ReviewFormSkeleton />
        ) : (
          <EmptyState
            icon="star"
            title={t(`${reason}.title`)}
            hint={t(`${reason}.hint`)}
            actionLabel={t('booking:confirmed.viewBooking')}
            onAction={() => navigation.popTo('BookingDetail', { bookingId })}
          />
        )}
      </Screen>
    );
  }

  return (
    <BookingLoader bookingId={bookingId} title={t('form.title')} skeleton={<ReviewFormSkeleton />}>
      {renderContent}
    </BookingLoader>
  );
}
