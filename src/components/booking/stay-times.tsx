import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { Booking } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

export function StayTimes({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['booking', 'property']);
  const { formatDate, formatInstantTime } = useFormat();
  const { checkInAt, checkOutAt } = booking;
  return (
    <Row gap="md" align="flex-start">
      <LabelledValue
        label={t('property:facts.checkIn')}
        value={formatDate(getMuscatDate(checkInAt))}
        detail={t('stay.checkInTime', { time: formatInstantTime(checkInAt) })}
      />
      <Divider isVertical />
      <LabelledValue
        label={t('property:facts.checkOut')}
        value={formatDate(getMuscatDate(checkOutAt))}
        detail={t('stay.checkOutTime', { time: formatInstantTime(checkOutAt) })}
      />
    </Row>
  );
}
