import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  /** Shows the offline text instead of `title` and `message`. */
  isOffline?: boolean;
}

export function ErrorState({
  onRetry,
  title,
  message,
  isOffline = false,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={isOffline ? t('offline.emptyTitle') : (title ?? t('error.title'))}
      hint={isOffline ? t('offline.emptyHint') : (message ?? t('error.hint'))}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
