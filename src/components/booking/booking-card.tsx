import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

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
import { PropertyHeadingSkeleton } from './property-heading';
import { RequestCountdownCaption } from './request-countdown';

const PHOTO_SIZE = 96;

interface BookingCardProps {
  booking: BookingSummary;
  role: BookingRole;
}

/** The photo shrinks as the font scale grows, which leaves the text more width. */
function usePhotoSize(): number {
  return PHOTO_SIZE / Math.max(useWindowDimensions().fontScale, 1);
}

function BookingOverview({ booking, role }: BookingCardProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  const { formatDateRange, formatMoney, formatName } = useFormat();
  const photoSize = usePhotoSize();
  const { property, stayType } = booking;
  const isGuest = role === 'guest';
  return (
    <Row gap="md">
      <Thumbnail
        uri={property.coverPhoto?.url}
        blurhash={property.coverPhoto?.blurhash}
        size={photoSize}
      />
      <Column gap="xxs" isFlexible>
        <BookingStatusBadge status={booking.status} role={role} />
        <Row gap="xs">
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {isGuest ? formatName(property) : booking.guestName}
          </Text>
          <Icon name="forward" color="secondary" />
        </Row>
        {!isGuest && (
          <Text variant="caption" numberOfLines={1}>
            {formatName(property)}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {joinDetails(
            formatDateRange(booking.startDate, booking.endDate),
            stayType === 'day_use' && t('stayType.day_use'),
          )}
        </Text>
        <Row gap="sm" isWrapping>
          <Text variant="label" weight="semibold">
            {formatMoney(isGuest ? booking.total : booking.subtotal)}
          </Text>
          <Text variant="caption" color="secondary">
            {t('count.guests', { count: booking.guests })}
          </Text>
        </Row>
      </Column>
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
      <HoldCountdown booking={booking} role={role} isInCard />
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

export function BookingCardSkeleton(): ReactElement {
  const photoSize = usePhotoSize();
  return (
    <Card padding="md">
      <PropertyHeadingSkeleton photoSize={photoSize} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
