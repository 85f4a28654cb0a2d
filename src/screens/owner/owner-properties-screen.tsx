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
import { PagedListView } from '@/components/state/paged-list-view';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useOwnerProperties } from '@/hooks/use-owner-properties';

export function OwnerPropertiesScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const list = useOwnerProperties();
  return (
    <Screen
      header={<Header title={t('properties.title')} end={<AddPropertyButton />} />}
      isScrollable={false}
    >
      {list.currentData && <OfflineBanner hasGutter />}
      <PagedListView
        list={list}
        skeleton={
          <>
            <OwnerPropertyCardSkeleton />
            <OwnerPropertyCardSkeleton />
            <OwnerPropertyCardSkeleton />
          </>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <OwnerPropertyCard property={item} />
          </View>
        )}
        ListEmptyComponent={NoPropertiesState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
