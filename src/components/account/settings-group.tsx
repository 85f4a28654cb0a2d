import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useListPasskeysQuery } from '@/store/api';

import { LanguageRow } from './language-row';

function NotificationsRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { status } = usePushPermission();
  return (
    <ListRow
      icon="bellFilled"
      tone="green"
      title={t('notifications.title')}
      value={status && t(status === 'granted' ? 'notifications.on' : 'notifications.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

function PasskeysRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const count = useListPasskeysQuery().data?.items.length;
  return (
    <ListRow
      icon="keyFilled"
      tone="pink"
      title={t('passkeys.title')}
      value={count ? t('passkeys.saved', { count }) : undefined}
      onPress={() => navigation.navigate('Passkeys')}
    />
  );
}

export function SettingsGroup(): ReactElement {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  return (
    <ListGroup title={t('groups.settings')}>
      <LanguageRow />
      {isSignedIn && <NotificationsRow />}
      {isSignedIn && <PasskeysRow />}
    </ListGroup>
  );
}
