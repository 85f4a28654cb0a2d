import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useActiveFilters } from '@/hooks/use-active-filters';
import type { CriteriaEditorProps } from '@/utils/search-criteria';

import type { FilterScope } from './filter-sheet';
import { SortChip } from './sort-chip';

const SHORTCUT_SECTIONS = ['price', 'type', 'amenities', 'rating'] as const;

interface FilterChipsProps extends CriteriaEditorProps {
  onOpenFilters: (scope: FilterScope) => void;
}

/** The order, a removable chip for each active filter, and shortcuts to the common filters. */
export function FilterChips({ criteria, onChange, onOpenFilters }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('search');
  const activeFilters = useActiveFilters(criteria);
  return (
    <ChipRow>
      <SortChip />
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          accessibilityLabel={t('filters.remove', { label })}
          endIcon="close"
          isSelected
          onPress={() => onChange(removal)}
        />
      ))}
      {SHORTCUT_SECTIONS.map((section) => (
        <Chip
          key={section}
          label={t(`filters.section.${section}`)}
          endIcon="chevronDown"
          onPress={() => onOpenFilters(section)}
        />
      ))}
    </ChipRow>
  );
}
