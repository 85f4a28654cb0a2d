import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useGetBookingQuery } from '@/store/api';
import { isolateText, joinDetails } from '@/utils/text';

import { type BookingChoiceProps, BookingOptions } from './booking-options';

function useBookingLabel(bookingId: string | null): string {
  const { t } = useTranslation('support');
  const { formatName, formatShortDateRange } = useFormat();
  const booking = useGetBookingQuery(bookingId ? { id: bookingId } : skipToken).currentData;
  if (!booking) {
    return bookingId ? t('form.bookingLinked') : '';
  }
  return joinDetails(
    isolateText(formatName(booking.property)),
    formatShortDateRange(booking.startDate, booking.endDate),
  );
}

/** Links a ticket to one of the user's bookings. */
export function BookingField({ bookingId, onChange }: BookingChoiceProps): ReactElement {
  const { t } = useTranslation('support');
  const bookingLabel = useBookingLabel(bookingId);
  const [isOpen, setIsOpen] = useState(false);

  function selectBooking(selectedId: string | null): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('form.booking')}
        value={bookingLabel}
        placeholder={t('form.chooseBooking')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('form.chooseBooking')}>
        <BookingOptions bookingId={bookingId} onChange={selectBooking} />
      </Sheet>
    </>
  );
}
