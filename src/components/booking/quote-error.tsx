import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { StayPickerProps } from '@/hooks/use-route-stay';
import type { StayQuote } from '@/hooks/use-stay-quote';
import { type DateRange, useListAlternativeDatesQuery } from '@/store/api';
import { hasDates, type Stay } from '@/utils/stay';

import { AvailabilityAlertButton } from './availability-alert-button';

interface AlternativeDatesProps {
  propertyId: string;
  stay: Stay;
  onSelect: (dates: DateRange) => void;
}

function AlternativeDates({
  propertyId,
  stay,
  onSelect,
}: AlternativeDatesProps): ReactElement | null {
  const { t } = useTranslation('booking');
  const { formatDateRange } = useFormat();
  const { currentData } = useListAlternativeDatesQuery({ id: propertyId, ...stay });
  if (!currentData?.items.length) {
    return null;
  }
  return (
    <ListGroup title={t('takenDates.alternatives')}>
      {currentData.items.map((dates) => (
        <ListRow
          key={dates.startDate}
          icon="calendarFilled"
          tone="green"
          title={formatDateRange(dates.startDate, dates.endDate)}
          onPress={() => onSelect(dates)}
        />
      ))}
    </ListGroup>
  );
}

interface QuoteErrorProps extends StayPickerProps {
  stayQuote: StayQuote;
  /** Omits the message about taken dates, which the screen shows elsewhere. */
  isRefusalShown?: boolean;
}

/** Says why the stay has no price. For taken dates, it offers the nearest free ones and an alert. */
export function QuoteError({
  property,
  stay,
  onStayChange,
  stayQuote: { error, refetch },
  isRefusalShown = false,
}: QuoteErrorProps): ReactElement | null {
  const { t } = useTranslation(['booking', 'common']);

  // The screen's offline banner explains a lost connection.
  if (!error || error.code === 'offline' || !hasDates(stay)) {
    return null;
  }
  if (error.code === 'dates_unavailable') {
    return (
      <Column gap="lg">
        {!isRefusalShown && <Notice tone="danger" icon="calendar" message={error.message} />}
        <AlternativeDates
          propertyId={property.id}
          stay={stay}
          onSelect={(dates) => onStayChange({ ...stay, ...dates })}
        />
        <AvailabilityAlertButton propertyId={property.id} stay={stay} />
      </Column>
    );
  }
  if (error.status === 422) {
    return <Notice tone="danger" message={error.fields?.[0]?.message ?? error.message} />;
  }
  return (
    <Notice
      tone="danger"
      title={t('price.loadError')}
      message={error.message}
      actionLabel={t('common:actions.retry')}
      onAction={refetch}
    />
  );
}
