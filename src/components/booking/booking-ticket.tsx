import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Photo } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Booking } from '@/store/api';
import { joinDetails } from '@/utils/text';

import { BookingReference } from './booking-reference';
import { PropertyHeading } from './property-heading';
import { StayTimes } from './stay-times';

const MIN_WINDOW_HEIGHT_FOR_PHOTO = 800;
const NOTCH_SIZE = 20;
const PHOTO_ASPECT_RATIO = 2;

/** A dashed line between two half circles that cover the card's border. */
function Perforation(): ReactElement {
  return (
    <Row aria-hidden gap="sm" style={styles.perforation}>
      <View style={[styles.notch, styles.startNotch]} />
      <Column isFlexible>
        <Svg width="100%" height={sizes.outline}>
          <Line x2="100%" y1="50%" y2="50%" stroke={colors.handle} strokeDasharray={spacing.xs} />
        </Svg>
      </Column>
      <View style={[styles.notch, styles.endNotch]} />
    </Row>
  );
}

/** On a short phone the photo is small, so that the reference is visible without scrolling. */
function TicketHeading({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('vocabulary');
  const { formatLocation, formatName } = useFormat();
  const { height } = useWindowDimensions();
  const { property } = booking;

  if (height < MIN_WINDOW_HEIGHT_FOR_PHOTO) {
    return <PropertyHeading property={property} />;
  }
  return (
    <Column>
      <Photo
        uri={property.coverPhoto?.url}
        blurhash={property.coverPhoto?.blurhash}
        style={styles.photo}
      />
      <Text variant="heading">{formatName(property)}</Text>
      <Text variant="caption" color="secondary">
        {joinDetails(formatLocation(property), t('count.guests', { count: booking.guests }))}
      </Text>
    </Column>
  );
}

interface BookingTicketProps {
  booking: Booking;
  /** Shown below the amount paid. */
  children: ReactNode;
}

export function BookingTicket({ booking, children }: BookingTicketProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormat();
  return (
    <Card padding="none" gap="sm">
      <Column gap="md" style={[styles.section, styles.firstSection]}>
        <TicketHeading booking={booking} />
        <StayTimes booking={booking} />
      </Column>
      <Perforation />
      <Column gap="sm" style={[styles.section, styles.lastSection]}>
        <Row gap="xl" align="flex-start">
          <BookingReference reference={booking.ref} />
          <LabelledValue label={t('confirmed.paidByCard')} value={formatMoney(booking.total)} />
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    margin: -spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.row,
  },
  section: { paddingHorizontal: spacing.lg },
  firstSection: { paddingTop: spacing.lg },
  lastSection: { paddingBottom: spacing.md },
  perforation: { marginHorizontal: -sizes.hairline, overflow: 'hidden' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  startNotch: { marginStart: -NOTCH_SIZE / 2 },
  endNotch: { marginEnd: -NOTCH_SIZE / 2 },
});
