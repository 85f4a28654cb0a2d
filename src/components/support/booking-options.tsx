import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/state/query-state';
import { Button } from '@/components/ui/button';
import { IconText } from '@/components/ui/icon-text';
import { OptionList } from '@/components/ui/option-list';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { propertyTypeIcons } from '@/constants/property-icons';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFormat } from '@/hooks/use-format';
import { usePagedList } from '@/hooks/use-paged-list';
import { useBookingPagesInfiniteQuery, useOwnerBookingPagesInfiniteQuery } from '@/store/api';
import { isolateLtr, joinDetails } from '@/utils/text';

export interface BookingChoiceProps {
  bookingId: string | null;
  onChange: (bookingId: string | null) => void;
}

/** Lists the user's bookings as a guest, and then those of their properties. */
export function BookingOptions({ bookingId, onChange }: BookingChoiceProps): ReactElement {
  const { t } = useTranslation('support');
  const { formatName, formatShortDateRange } = useFormat();
  const isOwner = useCurrentUser()?.isOwner;
  const guestList = usePagedList(useBookingPagesInfiniteQuery({}));
  const ownerList = usePagedList(useOwnerBookingPagesInfiniteQuery({}, { skip: !isOwner }));
  const lists = [guestList, ownerList];

  const bookingOptions = lists
    .flatMap((list) => list.currentData ?? [])
    .map(({ id, ref, property, startDate, endDate }) => ({
      value: id,
      label: formatName(property),
      description: joinDetails(formatShortDateRange(startDate, endDate), isolateLtr(ref)),
      icon: propertyTypeIcons[property.type],
    }));
  const hasNoBookings = bookingOptions.length === 0 && !ownerList.isFetching;
  const skeleton = (
    <SkeletonGroup>
      <RowSkeletons rowCount={3} />
    </SkeletonGroup>
  );

  return (
    <QueryState query={ownerList.error ? ownerList : guestList} skeleton={skeleton}>
      {() => (
        <>
          <OptionList<string | null>
            label={t('form.chooseBooking')}
            options={[{ value: null, label: t('form.noBooking'), icon: 'chat' }, ...bookingOptions]}
            value={bookingId}
            onChange={onChange}
          />
          {hasNoBookings && <IconText icon="info" text={t('form.noBookingsYet')} />}
          {lists.some((list) => list.hasNextPage) && (
            <Button
              label={t('form.olderBookings')}
              variant="text"
              isBusy={lists.some((list) => list.isFetchingNextPage)}
              onPress={() => lists.forEach((list) => list.listProps.onEndReached())}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
