import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MonthGrid } from '@/components/ui/month-grid';
import { Column } from '@/components/ui/stack';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { ExternalBooking, OwnerCalendar } from '@/store/api';
import { playSelectionHaptic } from '@/utils/haptics';
import {
  extendSelection,
  getDateDetails,
  includesDate,
  type InclusiveRange,
} from '@/utils/owner-calendar';

import { CalendarLegend } from './calendar-legend';
import { DateCell } from './date-cell';
import { ExternalBookingSheet } from './external-booking-sheet';

interface CalendarMonthProps {
  calendar: OwnerCalendar;
  month: string;
  /** Starts today. */
  editableRange: InclusiveRange;
  selection: InclusiveRange | undefined;
  onMonthChange: (month: string) => void;
  onSelectionChange: (selection: InclusiveRange | undefined) => void;
}

/** A tap opens the booking of an occupied date, and selects any other date. */
export function CalendarMonth({
  calendar,
  month,
  editableRange,
  selection,
  onMonthChange,
  onSelectionChange,
}: CalendarMonthProps): ReactElement {
  const navigation = useNavigation();
  const bookingSheet = useSheetState<ExternalBooking>();

  function handleDatePress(date: string): void {
    const { occupancy } = getDateDetails(calendar, date);
    const externalBooking = calendar.externalBookings.find(({ id }) => id === occupancy?.id);
    if (externalBooking) {
      bookingSheet.open(externalBooking);
    } else if (occupancy) {
      navigation.navigate('BookingDetail', { bookingId: occupancy.id });
    } else {
      playSelectionHaptic();
      onSelectionChange(extendSelection(selection, date));
    }
  }

  return (
    <Column gap="sm">
      <MonthGrid
        month={month}
        onMonthChange={onMonthChange}
        maxDate={editableRange.toDate}
        tone="primary"
        hasRowDividers
        renderDay={(date) => (
          <DateCell
            date={date}
            details={getDateDetails(calendar, date)}
            isToday={date === editableRange.fromDate}
            isEditable={includesDate(editableRange, date)}
            isSelected={selection !== undefined && includesDate(selection, date)}
            onPress={handleDatePress}
          />
        )}
      />
      <CalendarLegend />
      {bookingSheet.item && (
        <ExternalBookingSheet
          booking={bookingSheet.item}
          isOpen={bookingSheet.isOpen}
          onClose={bookingSheet.close}
        />
      )}
    </Column>
  );
}
