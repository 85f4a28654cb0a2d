import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  onRetry: () => void;
  message?: string;
  /** Shows the offline text instead of `message`. */
  isOffline?: boolean;
}

export function ErrorState({ onRetry, message, isOffline = false }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={isOffline ? t('offline.emptyTitle') : t('error.title')}
      hint={isOffline ? t('offline.emptyHint') : (message ?? t('error.hint'))}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
