import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionCard } from '@/components/account/push-permission-card';
import { SwitchGroupSkeleton } from '@/components/account/switch-group-skeleton';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  type NotificationSettings,
  toApiError,
  useGetNotificationSettingsQuery,
} from '@/store/api';
import { useUpdateNotificationSettingsMutation } from '@/store/api/account';

const GUEST_CATEGORIES = ['bookings', 'messages', 'reminders'] as const;
const OWNER_CATEGORIES = [...GUEST_CATEGORIES, 'payouts'] as const;

function NotificationSwitches({ settings }: { settings: NotificationSettings }): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const categories = useCurrentUser()?.isOwner ? OWNER_CATEGORIES : GUEST_CATEGORIES;
  const [updateSettings, { error }] = useUpdateNotificationSettingsMutation();

  return (
    <>
      <PushPermissionCard />
      <ListGroup title={t('notifications.group')}>
        {categories.map((category) => (
          <SwitchRow
            key={category}
            title={t(`notifications.${category}.title`)}
            subtitle={t(`notifications.${category}.hint`)}
            value={settings[category]}
            disabled={!isOnline}
            onChange={(isEnabled) =>
              updateSettings({ notificationSettings: { ...settings, [category]: isEnabled } })
            }
          />
        ))}
      </ListGroup>
      {error && <Notice tone="danger" message={toApiError(error).message} />}
      <Text variant="caption" color="secondary">
        {t('notifications.footnote')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'notification']);
  const query = useGetNotificationSettingsQuery();
  return (
    <Screen header={<Header title={t('notification:settings')} />}>
      {query.currentData && <OfflineBanner message={t('offline')} />}
      <QueryState
        query={query}
        skeleton={<SwitchGroupSkeleton rowCount={GUEST_CATEGORIES.length} />}
      >
        {(settings) => <NotificationSwitches settings={settings} />}
      </QueryState>
    </Screen>
  );
}
