import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSkeleton } from '@/components/owner/calendar/calendar-skeleton';
import { PropertyCalendar } from '@/components/owner/calendar/property-calendar';
import { PropertySheet } from '@/components/owner/calendar/property-sheet';
import { NoPropertiesState } from '@/components/owner/no-properties-state';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOwnerProperties } from '@/hooks/use-owner-properties';
import type { RootScreenProps } from '@/navigation/types';

export function OwnerCalendarScreen({
  navigation,
  route,
}: RootScreenProps<'OwnerCalendar'>): ReactElement {
  const { t } = useTranslation('calendar');
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const propertyList = useOwnerProperties();
  const properties = propertyList.currentData ?? [];
  const requestedId = route.params?.propertyId;
  const property =
    properties.find(({ id }) => id === requestedId) ??
    properties.find(({ status }) => status === 'published') ??
    properties[0];
  // The requested property can be on a later page, or missing from a cached list.
  const isRequestedPropertyLoading =
    requestedId !== undefined && requestedId !== property?.id && propertyList.isFetching;

  if (!property || isRequestedPropertyLoading) {
    const skeleton = <CalendarSkeleton hasSwitcher />;
    return (
      <Screen header={<Header title={t('title')} />}>
        <QueryState query={propertyList} skeleton={skeleton}>
          {() => (isRequestedPropertyLoading ? skeleton : <NoPropertiesState />)}
        </QueryState>
      </Screen>
    );
  }
  return (
    <>
      <PropertyCalendar
        key={property.id}
        property={property}
        onSwitchProperty={properties.length > 1 ? () => setIsSwitcherOpen(true) : undefined}
      />
      <PropertySheet
        isOpen={isSwitcherOpen}
        properties={properties}
        selectedId={property.id}
        onSelect={(propertyId) => navigation.setParams({ propertyId })}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}
