import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeCalendar } from '@/components/ui/date-range-calendar';
import { LinkButton } from '@/components/ui/link-button';
import { MonthGridSkeleton } from '@/components/ui/month-grid-skeleton';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { StayPickerProps } from '@/hooks/use-route-stay';
import { useToday } from '@/hooks/use-server-time';
import { type DatePrice, useGetAvailabilityQuery } from '@/store/api';
import { addDaysToDate, MAX_DAYS_AHEAD } from '@/utils/dates';
import { createEmptyStay, hasDates, type StaySelection } from '@/utils/stay';

const SKELETON_ROW_HEIGHT = 52;
const NIGHTLY_STAY_TYPES = ['overnight', 'day_use'] as const;

/** Renders nothing unless the property offers day use. */
export function StayTypeSwitch({
  property,
  stay,
  onStayChange,
}: StayPickerProps): ReactElement | null {
  const { t } = useTranslation('vocabulary');
  if (!property.dayUse) {
    return null;
  }
  return (
    <SegmentedControl
      options={NIGHTLY_STAY_TYPES.map((value) => ({ value, label: t(`stayType.${value}`) }))}
      value={stay.stayType}
      onChange={(stayType) => onStayChange({ ...stay, stayType })}
    />
  );
}

function SelectionHint({
  stay,
  prices,
}: {
  stay: StaySelection;
  prices: DatePrice[];
}): ReactElement {
  const { t } = useTranslation(['property', 'vocabulary']);
  const { formatDateRange } = useFormat();
  const isOvernight = stay.stayType === 'overnight';
  const minimumNights = prices.find(({ date }) => date === stay.startDate)?.minimumNights ?? 1;

  function getHint(): string {
    if (hasDates(stay)) {
      return formatDateRange(stay.startDate, stay.endDate);
    }
    if (!isOvernight) {
      return t('availability.chooseDate');
    }
    return t(stay.startDate ? 'availability.chooseCheckOut' : 'availability.chooseCheckIn');
  }

  return (
    <Column accessible aria-live="polite" isFlexible>
      <Text variant="label" weight="semibold">
        {getHint()}
      </Text>
      {isOvernight && minimumNights > 1 && (
        <Text variant="caption" color="warning">
          {t('availability.minimumStay', {
            nights: t('vocabulary:count.nights', { count: minimumNights }),
          })}
        </Text>
      )}
    </Column>
  );
}

/** The property's free dates and their prices, for the whole bookable year. */
export function StayCalendar({ property, stay, onStayChange }: StayPickerProps): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const today = useToday();
  const { data, isError, refetch } = useGetAvailabilityQuery({
    id: property.id,
    fromDate: today,
    toDate: addDaysToDate(today, MAX_DAYS_AHEAD),
  });
  const isDayUse = stay.stayType === 'day_use';
  const pricesByDate = useMemo(
    () =>
      Object.fromEntries(
        data?.prices.map(({ date, price, dayUsePrice = price }) => [
          date,
          isDayUse ? dayUsePrice : price,
        ]) ?? [],
      ),
    [data, isDayUse],
  );

  if (!data) {
    return isError ? (
      <Notice
        tone="neutral"
        message={t('availability.loadError')}
        actionLabel={t('common:actions.retry')}
        onAction={refetch}
      />
    ) : (
      <SkeletonGroup>
        <MonthGridSkeleton rowHeight={SKELETON_ROW_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <Column gap="xs">
      <DateRangeCalendar
        mode={stay.stayType === 'overnight' ? 'range' : 'single'}
        today={today}
        selection={stay}
        unavailableDates={data.unavailableDates}
        prices={pricesByDate}
        onChange={(dates) => onStayChange({ stayType: stay.stayType, ...dates })}
      />
      <Row gap="md">
        <SelectionHint stay={stay} prices={data.prices} />
        <LinkButton
          label={t('availability.clear')}
          disabled={!stay.startDate}
          onPress={() => onStayChange(createEmptyStay(stay.stayType))}
        />
      </Row>
    </Column>
  );
}
