import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useCountUnreadNotificationsQuery } from '@/store/api';

export function InboxButton(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count ?? 0;
  const label = t('inbox');
  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? t('common:tabs.withUnread', { label, unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
