import { useNavigation } from '@react-navigation/native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/owner/empty-section';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useRequestRemainingMs } from '@/hooks/use-remaining-ms';
import type { BookingSummary } from '@/store/api';

import { GuestRow } from './guest-row';

/** Counts whole hours, and minutes during the last hour. */
function TimeLeftBadge({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation('owner');
  const { formatDuration } = useFormat();
  const remainingMs = useRequestRemainingMs(deadline);
  const remainingHours = millisecondsToHours(remainingMs);
  const isLastHour = remainingHours === 0;

  if (remainingMs === 0) {
    return <Badge tone="neutral" label={t('requests.expired')} />;
  }
  const duration = formatDuration(isLastHour ? remainingMs : hoursToMilliseconds(remainingHours));
  return (
    <Badge
      icon="clock"
      tone={isLastHour ? 'danger' : 'warning'}
      label={t('requests.timeLeft', { duration })}
    />
  );
}

export function PendingRequests({ requests }: { requests: BookingSummary[] }): ReactElement {
  const { t } = useTranslation('owner');
  const { formatName, formatShortDateRange } = useFormat();
  const navigation = useNavigation();

  return (
    <Column gap="md">
      <SectionHeader title={t('requests.title')} />
      {requests.length === 0 ? (
        <EmptySection icon="checkCircle" tone="green" message={t('requests.empty')} />
      ) : (
        <ListGroup>
          {requests.map((request) => (
            <GuestRow
              key={request.id}
              guestName={request.guestName}
              propertyName={formatName(request.property)}
              details={formatShortDateRange(request.startDate, request.endDate)}
              badge={
                request.requestExpiresAt && <TimeLeftBadge deadline={request.requestExpiresAt} />
              }
              onPress={() => navigation.navigate('BookingDetail', { bookingId: request.id })}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
