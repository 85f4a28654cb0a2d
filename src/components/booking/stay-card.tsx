import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import type { Booking } from '@/store/api';

import { BookingReference } from './booking-reference';
import { PropertyHeading } from './property-heading';
import { StayTimes } from './stay-times';

/** Opens the listing while it is published. */
function BookedProperty({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { property, areDatesFree } = booking;
  const heading = (
    <PropertyHeading property={property} hasChevron={property.isPublished}>
      {areDatesFree === true && (
        <IconText icon="checkCircleFilled" color="success" text={t('stay.datesFree')} />
      )}
      {areDatesFree === false && (
        <IconText icon="warningFilled" color="danger" text={t('stay.datesTaken')} />
      )}
    </PropertyHeading>
  );

  if (!property.isPublished) {
    return heading;
  }
  return (
    <Touchable onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}>
      {heading}
    </Touchable>
  );
}

interface StayCardProps {
  booking: Booking;
  hasReference: boolean;
}

export function StayCard({ booking, hasReference }: StayCardProps): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  return (
    <Card gap="md">
      <BookedProperty booking={booking} />
      <Divider />
      <StayTimes booking={booking} />
      {hasReference && (
        <>
          <Divider />
          <Row gap="xl" align="flex-start">
            <BookingReference reference={booking.ref} />
            <LabelledValue
              label={t('form.guests')}
              value={t('vocabulary:count.guests', { count: booking.guests })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
