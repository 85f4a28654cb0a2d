import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Thumbnail } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { BookingRole } from '@/hooks/use-booking';
import { useFormat } from '@/hooks/use-format';
import type { BookingSummary } from '@/store/api';
import { joinDetails } from '@/utils/text';

import { BookingStatusBadge } from './booking-status-badge';
import { HoldCountdown } from './hold-countdown';
import { NextStepButton } from './next-step-button';
import { RequestCountdownCaption } from './request-countdown';

export const BOOKING_PHOTO_SIZE = 96;

interface BookingCardProps {
  booking: BookingSummary;
  role: BookingRole;
}

function BookingOverview({ booking, role }: BookingCardProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  const { formatMoney, formatName, formatShortDateRange } = useFormat();
  const { property, stayType } = booking;
  const isGuest = role === 'guest';
  return (
    <Row gap="md">
      <Thumbnail
        uri={property.coverPhoto?.url}
        blurhash={property.coverPhoto?.blurhash}
        size={BOOKING_PHOTO_SIZE}
      />
      <Column gap="xxs" isFlexible>
        <BookingStatusBadge status={booking.status} role={role} />
        <Text variant="subheading" numberOfLines={2}>
          {isGuest ? formatName(property) : booking.guestName}
        </Text>
        {!isGuest && (
          <Text variant="caption" numberOfLines={1}>
            {formatName(property)}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {joinDetails(
            formatShortDateRange(booking.startDate, booking.endDate),
            stayType === 'day_use' && t('stayType.day_use'),
            t('count.guests', { count: booking.guests }),
          )}
        </Text>
        <Text variant="label" weight="semibold">
          {formatMoney(isGuest ? booking.total : booking.subtotal)}
        </Text>
      </Column>
      <Icon name="forward" color="secondary" />
    </Row>
  );
}

export const BookingCard = memo(function BookingCard({
  booking,
  role,
}: BookingCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card padding="md" gap="md">
      <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
        <BookingOverview booking={booking} role={role} />
      </Touchable>
      <HoldCountdown booking={booking} role={role} />
      {booking.status === 'requested' && booking.requestExpiresAt && (
        <>
          <Divider />
          <RequestCountdownCaption expiresAt={booking.requestExpiresAt} role={role} />
        </>
      )}
      <NextStepButton booking={booking} isInCard />
    </Card>
  );
});
