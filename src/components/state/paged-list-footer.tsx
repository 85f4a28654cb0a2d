import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { colors, spacing } from '@/constants/theme';
import type { PagedList } from '@/hooks/use-paged-list';
import { toApiError } from '@/store/api';

/** Shows that the next page is loading, or why it failed. */
export function PagedListFooter({ list }: { list: PagedList<unknown> }): ReactElement | null {
  const { t } = useTranslation();

  if (!list.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {list.error && !list.isFetching ? (
        <Notice
          tone="neutral"
          message={toApiError(list.error).message}
          actionLabel={t('actions.retry')}
          onAction={list.listProps.onEndReached}
        />
      ) : (
        <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg },
});
