import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { formatPriceLimit, parsePriceRange } from '@/utils/price-range';
import type { CriteriaEditorProps, SearchCriteria } from '@/utils/search-criteria';

import { ApplyFiltersButton } from './apply-filters-button';
import {
  AmenityFilter,
  GovernorateFilter,
  RatingFilter,
  StayFilter,
  TypeFilter,
} from './filter-sections';
import { PriceFilter } from './price-filter';

const SECTIONS = ['price', 'type', 'stay', 'rating', 'amenities', 'governorate'] as const;

type FilterSection = (typeof SECTIONS)[number];
export type FilterScope = FilterSection | 'all';

const sectionFields: Record<FilterSection, (keyof SearchCriteria)[]> = {
  price: ['minPrice', 'maxPrice'],
  type: ['type'],
  stay: ['guests', 'minBedrooms', 'stayType', 'familiesOnly'],
  rating: ['minRating'],
  amenities: ['amenities'],
  governorate: ['governorate', 'wilayat'],
};

const sectionEditors = {
  type: TypeFilter,
  stay: StayFilter,
  rating: RatingFilter,
  amenities: AmenityFilter,
  governorate: GovernorateFilter,
};

interface SectionEditorProps extends SearchCriteria, Pick<CriteriaEditorProps, 'onChange'> {
  section: keyof typeof sectionEditors;
}

/** The fields of `criteria` are separate props, so that `memo` skips the unchanged sections. */
const SectionEditor = memo(function SectionEditor({
  section,
  onChange,
  ...criteria
}: SectionEditorProps): ReactElement {
  const Editor = sectionEditors[section];
  return <Editor criteria={criteria} onChange={onChange} />;
});

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  scope: FilterScope;
  initialCriteria: SearchCriteria;
  onSubmit: (criteria: SearchCriteria) => void;
}

export function FilterSheet({
  isOpen,
  onClose,
  scope,
  initialCriteria,
  onSubmit,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const [draft, setDraft] = useState(initialCriteria);
  const [priceText, setPriceText] = useState({
    minPrice: formatPriceLimit(initialCriteria.minPrice),
    maxPrice: formatPriceLimit(initialCriteria.maxPrice),
  });
  const { minPrice, maxPrice } = parsePriceRange(priceText);
  const criteria = useMemo(
    () => ({ ...draft, minPrice: minPrice.baisa, maxPrice: maxPrice.baisa }),
    [draft, minPrice.baisa, maxPrice.baisa],
  );
  const sections: readonly FilterSection[] = scope === 'all' ? SECTIONS : [scope];

  const changeDraft = useCallback((changes: SearchCriteria) => {
    setDraft((current) => ({ ...current, ...changes }));
  }, []);

  function clearSections(): void {
    const fields = sections.flatMap((section) => sectionFields[section]);
    changeDraft(Object.fromEntries(fields.map((field) => [field, undefined])));
    if (sections.includes('price')) {
      setPriceText({ minPrice: '', maxPrice: '' });
    }
  }

  function applyFilters(): void {
    onClose();
    onSubmit(criteria);
  }

  function renderEditor(section: FilterSection): ReactElement {
    if (section === 'price') {
      return <PriceFilter text={priceText} onChange={setPriceText} />;
    }
    const values = Object.fromEntries(sectionFields[section].map((field) => [field, draft[field]]));
    return <SectionEditor {...values} section={section} onChange={changeDraft} />;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={scope === 'all' ? t('filters.title') : t(`filters.section.${scope}`)}
      isFullHeight={scope === 'all'}
      footer={
        <ActionBar>
          <Row gap="md">
            <Column isFlexible>
              <Button
                label={t('common:actions.clear')}
                variant="secondary"
                onPress={clearSections}
              />
            </Column>
            <Column style={styles.applyButton}>
              <ApplyFiltersButton
                criteria={criteria}
                disabled={Boolean(minPrice.error ?? maxPrice.error)}
                onPress={applyFilters}
              />
            </Column>
          </Row>
        </ActionBar>
      }
    >
      <Column gap="section">
        {sections.map((section) => (
          <Column key={section} gap="md">
            {scope === 'all' && <SectionHeader title={t(`filters.section.${section}`)} />}
            {renderEditor(section)}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  applyButton: { flex: 2 },
});
