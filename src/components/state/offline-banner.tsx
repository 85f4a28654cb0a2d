import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { refetchSubscribedQueries } from '@/store/api/refetch';
import { useAppDispatch } from '@/store/hooks';

interface OfflineBannerProps {
  /** Says what the screen cannot do offline. The default says that it shows saved data. */
  message?: string;
  /** Adds the page gutters, for use in a header or outside padded content. */
  hasGutter?: boolean;
}

/** Renders nothing while online. Omit it without data, when `QueryState` reports the connection. */
export function OfflineBanner({ message, hasGutter }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation(['common', 'errors']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View style={hasGutter && styles.gutter}>
      <Notice
        tone="warning"
        icon="offline"
        title={t('offline.title')}
        message={message ?? t('errors:showingSavedData')}
        actionLabel={t('actions.retry')}
        onAction={() => dispatch(refetchSubscribedQueries())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
