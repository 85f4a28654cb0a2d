import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useListContentStyle } from '@/hooks/use-list-content-style';
import type { PagedList } from '@/hooks/use-paged-list';

import { PagedListFooter } from './paged-list-footer';
import { QueryState } from './query-state';

interface PagedListViewProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: PagedList<Item>;
  /** The blocks to show while the first page loads. */
  skeleton: ReactNode;
}

/** A newest-first list that fills its screen, with the states of its query. */
export function PagedListView<Item extends { id: string }>({
  list,
  skeleton,
  ...flashListProps
}: PagedListViewProps<Item>): ReactElement {
  const contentStyle = StyleSheet.flatten([useListContentStyle(), styles.content]);
  return (
    <View style={[styles.container, !list.currentData && contentStyle]}>
      <QueryState query={list} skeleton={<SkeletonGroup>{skeleton}</SkeletonGroup>}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            ListFooterComponent={<PagedListFooter list={list} />}
            // The default would keep a new item above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
            {...list.listProps}
            {...flashListProps}
          />
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xs },
});
