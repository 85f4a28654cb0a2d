import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission } from '@/hooks/use-push-permission';

import { PromptCard } from './prompt-card';

/** Offers to turn notifications on. Renders nothing while they are permitted. */
export function PushPermissionCard(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { status, requestPermission } = usePushPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <PromptCard
      icon="bellFilled"
      tone="green"
      title={t('notifications.disabledTitle')}
      hint={t('notifications.disabledHint')}
      actionLabel={t(status === 'denied' ? 'common:actions.openSettings' : 'notifications.enable')}
      onAction={requestPermission}
    />
  );
}
