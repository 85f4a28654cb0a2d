import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrivalLinks } from '@/components/booking/arrival-links';
import { BookingActionBar, hasBarAction } from '@/components/booking/booking-action-bar';
import { BookingCounterpart } from '@/components/booking/booking-counterpart';
import { BookingLoader } from '@/components/booking/booking-loader';
import { BookingMenu } from '@/components/booking/booking-menu';
import { BookingReviewCard } from '@/components/booking/booking-review-card';
import { BookingDetailSkeleton } from '@/components/booking/booking-skeleton';
import { BookingStatusNotice } from '@/components/booking/booking-status-notice';
import { BookingTimeline } from '@/components/booking/booking-timeline';
import { CancellationTerms } from '@/components/booking/cancellation-terms';
import { CostSplit } from '@/components/booking/cost-split';
import { HouseRulesSection } from '@/components/booking/house-rules';
import { EarningsBreakdown, PriceBreakdown } from '@/components/booking/price-breakdown';
import { RefundNotice } from '@/components/booking/refund-notice';
import { StayCard } from '@/components/booking/stay-card';
import { OfflineBanner } from '@/components/state/offline-banner';
import { SignInGuard } from '@/components/state/sign-in-guard';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { RootScreenProps } from '@/navigation/types';
import type { Booking, BookingStatus } from '@/store/api';
import { getDefaultPayerCount } from '@/utils/cost-split';

const SPLITTABLE_STATUSES: BookingStatus[] = [
  'requested',
  'awaiting_payment',
  'confirmed',
  'completed',
];

type ScreenProps = RootScreenProps<'BookingDetail'>;

function BookingDetail({
  booking,
  navigation,
  route,
}: ScreenProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation(['booking', 'review', 'vocabulary']);
  const role = useCurrentUser()?.id === booking.owner.id ? 'owner' : 'guest';
  const { payerCount = getDefaultPayerCount(booking.guests) } = route.params;
  const { allowedActions, approvalHoldMinutes, refund, review } = booking;
  const isIncomingRequest = role === 'owner' && booking.status === 'requested';

  return (
    <Screen
      header={<Header title={t(isIncomingRequest ? 'detail.requestTitle' : 'detail.title')} />}
      footer={hasBarAction(booking) && <BookingActionBar booking={booking} />}
    >
      <OfflineBanner />
      <BookingStatusNotice booking={booking} role={role} />
      {refund && <RefundNotice refund={refund} />}
      <BookingCounterpart booking={booking} role={role} />
      <StayCard booking={booking} hasReference={!isIncomingRequest} />
      {booking.status === 'confirmed' && <ArrivalLinks booking={booking} role={role} />}
      {review && <BookingReviewCard review={review} role={role} />}
      {role === 'owner' ? (
        <EarningsBreakdown booking={booking} />
      ) : (
        <PriceBreakdown quote={booking}>
          {SPLITTABLE_STATUSES.includes(booking.status) && (
            <CostSplit
              plan={booking}
              payerCount={payerCount}
              onPayerCountChange={(count) => navigation.setParams({ payerCount: count })}
            />
          )}
        </PriceBreakdown>
      )}
      {isIncomingRequest && approvalHoldMinutes !== undefined && (
        <IconText
          icon="info"
          text={t('request.paymentWindow', {
            minutes: t('vocabulary:count.minutes', { count: approvalHoldMinutes }),
          })}
        />
      )}
      {role === 'guest' && booking.status === 'requested' && (
        <IconText icon="info" text={t('request.payAfterApproval')} />
      )}
      {role === 'guest' && allowedActions.includes('cancel') && (
        <CancellationTerms quote={booking} />
      )}
      {!isIncomingRequest && <HouseRulesSection rules={booking.rules} />}
      <BookingTimeline events={booking.timeline} />
      <BookingMenu booking={booking} role={role} />
    </Screen>
  );
}

export function BookingDetailScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <SignInGuard title={t('detail.title')}>
      <BookingLoader
        bookingId={props.route.params.bookingId}
        title={t('detail.title')}
        skeleton={<BookingDetailSkeleton />}
      >
        {/* A new status remounts the page, which returns it to the notice at its top. */}
        {(booking) => <BookingDetail key={booking.status} booking={booking} {...props} />}
      </BookingLoader>
    </SignInGuard>
  );
}
