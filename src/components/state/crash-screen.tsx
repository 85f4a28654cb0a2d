import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/services/context';

/** The fallback of the root error boundary. */
export function CrashScreen(): ReactElement {
  const { t } = useTranslation('errors');
  const { system } = useServices();

  // After an error during launch, nothing else would hide the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t('crash.title')}
        hint={t('crash.hint')}
        actionLabel={t('crash.restart')}
        actionIcon="refresh"
        onAction={system.reloadApp}
      />
    </Screen>
  );
}
