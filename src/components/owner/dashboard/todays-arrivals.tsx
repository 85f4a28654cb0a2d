import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalBookingSheet } from '@/components/owner/calendar/external-booking-sheet';
import { CallButton } from '@/components/owner/call-button';
import { EmptySection } from '@/components/owner/empty-section';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenConversation } from '@/hooks/use-open-conversation';
import { usePropertyName } from '@/hooks/use-property-name';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { BookingSummary, ExternalArrival, ExternalBooking, OwnerDashboard } from '@/store/api';
import { joinDetails } from '@/utils/text';

import { GuestRow } from './guest-row';

function ArrivalRow({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation(['owner', 'vocabulary']);
  const { formatInstantTime, formatName } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <GuestRow
      guestName={booking.guestName}
      propertyName={formatName(booking.property)}
      details={joinDetails(
        formatInstantTime(booking.checkInAt),
        t('vocabulary:count.guests', { count: booking.guests }),
      )}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      action={
        <IconButton
          icon="chat"
          variant="tinted"
          label={t('contact.chat', { name: booking.guestName })}
          disabled={isOpening || !isOnline}
          onPress={() => openConversation({ bookingId: booking.id })}
        />
      }
    />
  );
}

interface ExternalArrivalRowProps {
  arrival: ExternalArrival;
  onPress: (booking: ExternalBooking) => void;
}

function ExternalArrivalRow({ arrival, onPress }: ExternalArrivalRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const formatPropertyName = usePropertyName();
  const { booking, propertyNameAr: nameAr, propertyNameEn: nameEn } = arrival;
  return (
    <GuestRow
      guestName={booking.guestName}
      propertyName={formatPropertyName({ nameAr, nameEn })}
      details={t('legend.external')}
      onPress={() => onPress(booking)}
      action={booking.phone ? <CallButton name={booking.guestName} phone={booking.phone} /> : null}
    />
  );
}

export function TodaysArrivals({ dashboard }: { dashboard: OwnerDashboard }): ReactElement {
  const { t } = useTranslation('owner');
  const { formatDate } = useFormat();
  const bookingSheet = useSheetState<ExternalBooking>();
  const { arrivals, externalArrivals, today } = dashboard;

  return (
    <Column gap="md">
      <SectionHeader title={t('arrivals.title')} detail={formatDate(today)} />
      {arrivals.length + externalArrivals.length === 0 ? (
        <EmptySection icon="sun" tone="orange" message={t('arrivals.empty')} />
      ) : (
        <ListGroup>
          {arrivals.map((booking) => (
            <ArrivalRow key={booking.id} booking={booking} />
          ))}
          {externalArrivals.map((arrival) => (
            <ExternalArrivalRow
              key={arrival.booking.id}
              arrival={arrival}
              onPress={bookingSheet.open}
            />
          ))}
        </ListGroup>
      )}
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
