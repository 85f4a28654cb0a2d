import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useActiveFilters } from '@/hooks/use-active-filters';
import { useSearchSummary } from '@/hooks/use-search-summary';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { SearchCriteria } from '@/utils/search-criteria';
import { joinDetails } from '@/utils/text';

import { FilterChips } from './filter-chips';
import { type FilterScope, FilterSheet } from './filter-sheet';
import { SearchBar } from './search-bar';

interface SearchHeaderProps {
  criteria: SearchCriteria;
  onSubmit: (criteria: SearchCriteria) => void;
  onOpenSearch: () => void;
  /** On the map the bar is raised, and the chips are left out. */
  isOnMap?: boolean;
}

export function SearchHeader({
  criteria,
  onSubmit,
  onOpenSearch,
  isOnMap = false,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation('search');
  const { title, subtitle } = useSearchSummary(criteria);
  const filterCount = useActiveFilters(criteria).length;
  const filterSheet = useSheetState<FilterScope>();
  const filterLabel =
    filterCount > 0 ? t('filters.titleWithCount', { filterCount }) : t('filters.title');

  return (
    <Column gap="sm" style={styles.header}>
      <Header
        end={
          <IconButton
            icon="filters"
            label={filterLabel}
            badgeCount={filterCount}
            onPress={() => filterSheet.open('all')}
          />
        }
      >
        <Column isFlexible>
          <SearchBar
            title={title}
            subtitle={subtitle}
            accessibilityLabel={t('summary.change', { summary: joinDetails(title, subtitle) })}
            isRaised={isOnMap}
            onPress={onOpenSearch}
          />
        </Column>
      </Header>
      {!isOnMap && (
        <FilterChips
          criteria={criteria}
          onChange={(changes) => onSubmit({ ...criteria, ...changes })}
          onOpenFilters={filterSheet.open}
        />
      )}
      {filterSheet.item && (
        <FilterSheet
          key={filterSheet.key}
          isOpen={filterSheet.isOpen}
          onClose={filterSheet.close}
          scope={filterSheet.item}
          initialCriteria={criteria}
          onSubmit={onSubmit}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
