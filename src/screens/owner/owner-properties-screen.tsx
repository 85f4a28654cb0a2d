import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPropertyButton } from '@/components/owner/add-property-button';
import { NoPropertiesState } from '@/components/owner/no-properties-state';
import {
  OwnerPropertyCard,
  OwnerPropertyCardSkeleton,
} from '@/components/owner/owner-property-card';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useListContentStyle } from '@/hooks/use-list-content-style';
import { useOwnerProperties } from '@/hooks/use-owner-properties';

export function OwnerPropertiesScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const list = useOwnerProperties();
  const contentStyle = useListContentStyle();
  const skeleton = (
    <SkeletonGroup style={[contentStyle, styles.item]}>
      <OwnerPropertyCardSkeleton />
      <OwnerPropertyCardSkeleton />
      <OwnerPropertyCardSkeleton />
    </SkeletonGroup>
  );

  return (
    <Screen
      header={<Header title={t('properties.title')} end={<AddPropertyButton />} />}
      isScrollable={false}
    >
      <QueryState query={list} skeleton={skeleton}>
        {(properties) =>
          properties.length === 0 ? (
            <NoPropertiesState />
          ) : (
            <FlashList
              data={properties}
              keyExtractor={(property) => property.id}
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <OwnerPropertyCard property={item} />
                </View>
              )}
              ListHeaderComponent={<OfflineBanner />}
              ListFooterComponent={<PagedListFooter list={list} />}
              // The default would keep a new draft above the visible area.
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={contentStyle}
              {...list.listProps}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
});
