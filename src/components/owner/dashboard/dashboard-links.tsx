import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';

export function DashboardLinks(): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="calendarFilled"
        tone="green"
        title={t('bookings.title')}
        onPress={() => navigation.navigate('OwnerBookings')}
      />
      <ListRow
        icon="chatFilled"
        tone="pink"
        title={t('dashboard.chats')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
      />
      <ListRow
        icon="search"
        title={t('dashboard.switchToGuest')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
      />
    </ListGroup>
  );
}
