import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationItem } from '@/components/notification/notification-item';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { useInbox } from '@/hooks/use-inbox';
import type { RootScreenProps } from '@/navigation/types';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notification');
  const { list, newIds } = useInbox();

  function openSettings(): void {
    navigation.navigate('NotificationSettings');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          end={<IconButton icon="settings" label={t('settings')} onPress={openSettings} />}
        />
      }
    >
      {list.currentData && <OfflineBanner hasGutter />}
      <PagedListView
        list={list}
        skeleton={<RowSkeletons rowCount={6} />}
        renderItem={({ item, index }) => (
          <NotificationItem
            notification={item}
            previousCreatedAt={list.currentData?.[index - 1]?.createdAt}
            isNew={newIds.includes(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bell"
            title={t('empty.title')}
            hint={t('empty.hint')}
            actionLabel={t('empty.action')}
            onAction={openSettings}
          />
        }
      />
    </Screen>
  );
}
