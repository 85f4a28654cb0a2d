import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { useUserLocation } from '@/hooks/use-user-location';
import type { SearchSort } from '@/store/api';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { orderChanged, selectOrder } from '@/store/search-slice';

const SORTS: { value: SearchSort; icon: IconName }[] = [
  { value: 'newest', icon: 'clock' },
  { value: 'rating', icon: 'star' },
  { value: 'price_asc', icon: 'sortAscending' },
  { value: 'price_desc', icon: 'sortDescending' },
  { value: 'distance', icon: 'locate' },
];

/** Shows the current order, and opens the sheet that changes it. */
export function SortChip(): ReactElement {
  const { t } = useTranslation('search');
  const store = useAppStore();
  const order = useAppSelector(selectOrder);
  const userLocation = useUserLocation();
  const [isOpen, setIsOpen] = useState(false);
  const { sort: currentSort = 'newest' } = order;

  async function selectSort(sort: SearchSort): Promise<void> {
    setIsOpen(false);
    if (sort !== 'distance') {
      store.dispatch(orderChanged({ sort }));
      return;
    }
    const position = await userLocation.requestPosition();
    // A slow position fix must not replace an order that was chosen in the meantime.
    if (position && selectOrder(store.getState()) === order) {
      store.dispatch(orderChanged({ sort, ...position }));
    }
  }

  const options = SORTS.filter(({ value }) => value !== 'distance' || userLocation.isAvailable).map(
    (option) => ({ ...option, label: t(`sort.${option.value}`) }),
  );
  const label = t(`sort.${currentSort}`);

  return (
    <>
      <Chip
        icon="sort"
        label={label}
        accessibilityLabel={t('sort.change', { sort: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('sort.title')}>
        <OptionList
          label={t('sort.title')}
          options={options}
          value={currentSort}
          onChange={selectSort}
        />
      </Sheet>
    </>
  );
}
