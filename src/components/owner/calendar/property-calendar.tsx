import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { LinkButton } from '@/components/ui/link-button';
import { Screen } from '@/components/ui/screen';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useOwnerCalendar } from '@/hooks/use-owner-calendar';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { OwnerProperty } from '@/store/api';
import type { ExternalBookingDraft, SeasonalRateDraft } from '@/utils/calendar-forms';
import { countBookedDates, includesDate, type InclusiveRange } from '@/utils/owner-calendar';

import { CalendarMonth } from './calendar-month';
import { CalendarSkeleton } from './calendar-skeleton';
import { ExternalBookingFormSheet } from './external-booking-form-sheet';
import { PropertySwitcher } from './property-switcher';
import { SeasonalRateList } from './seasonal-rate-list';
import { SeasonalRateSheet } from './seasonal-rate-sheet';
import { SelectionPanel } from './selection-panel';

interface PropertyCalendarProps {
  property: OwnerProperty;
  onSwitchProperty?: () => void;
}

export function PropertyCalendar({
  property,
  onSwitchProperty,
}: PropertyCalendarProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { editableCalendar, editableRange, monthQuery, monthRange, showMonth } = useOwnerCalendar(
    property.id,
  );
  const { refreshing, onRefresh } = usePullToRefresh(monthQuery.refetch);
  const [selection, setSelection] = useState<InclusiveRange>();
  const rateSheet = useSheetState<SeasonalRateDraft>();
  const bookingSheet = useSheetState<ExternalBookingDraft>();
  const today = editableRange.fromDate;
  const monthCalendar = monthQuery.currentData;
  const selectionCalendar = editableCalendar ?? monthCalendar;
  const clearSelection = useCallback(() => setSelection(undefined), []);

  useHardwareBack(selection !== undefined, clearSelection);

  const todayButton = !includesDate(monthRange, today) && (
    <LinkButton label={t('today')} onPress={() => showMonth(today)} />
  );
  const selectionPanel = selection && selectionCalendar && (
    <SelectionPanel
      propertyId={property.id}
      calendar={selectionCalendar}
      selection={selection}
      onClear={clearSelection}
      onSetPrice={() => rateSheet.open(selection)}
      onAddBooking={() => bookingSheet.open({ ...selection, propertyId: property.id })}
    />
  );

  return (
    <Screen
      header={<Header title={t('title')} end={todayButton} />}
      footer={selectionPanel}
      gap="md"
      isRefreshing={refreshing}
      onRefresh={onRefresh}
    >
      <OfflineBanner message={t('offline')} />
      <PropertySwitcher
        property={property}
        bookedCount={monthCalendar && countBookedDates(monthCalendar, monthRange)}
        onPress={onSwitchProperty}
      />
      <QueryState query={monthQuery} skeleton={<CalendarSkeleton />}>
        {(calendar) => (
          <>
            <CalendarMonth
              calendar={calendar}
              month={monthRange.fromDate}
              editableRange={editableRange}
              selection={selection}
              onMonthChange={showMonth}
              onSelectionChange={setSelection}
            />
            {editableCalendar && (
              <SeasonalRateList rates={editableCalendar.seasonalRates} onPress={rateSheet.open} />
            )}
          </>
        )}
      </QueryState>
      {rateSheet.item && (
        <SeasonalRateSheet
          property={property}
          rate={rateSheet.item}
          isOpen={rateSheet.isOpen}
          onSaved={clearSelection}
          onClose={rateSheet.close}
        />
      )}
      {bookingSheet.item && (
        <ExternalBookingFormSheet
          booking={bookingSheet.item}
          isOpen={bookingSheet.isOpen}
          onSaved={clearSelection}
          onClose={bookingSheet.close}
        />
      )}
    </Screen>
  );
}
