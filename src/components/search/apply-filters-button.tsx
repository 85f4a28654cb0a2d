import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useCountPropertiesQuery } from '@/store/api';
import type { SearchCriteria } from '@/utils/search-criteria';

interface ApplyFiltersButtonProps {
  /** Must be memoised, because the count request is debounced on its identity. */
  criteria: SearchCriteria;
  disabled: boolean;
  onPress: () => void;
}

/** Shows the live number of matches. Without a count it still applies the filters. */
export function ApplyFiltersButton({
  criteria,
  disabled,
  onPress,
}: ApplyFiltersButtonProps): ReactElement {
  const { t } = useTranslation('search');
  const { data: total, isError } = useCountPropertiesQuery(useDebouncedValue(criteria));

  function getLabel(): string {
    if (!total || isError || disabled) {
      return t('filters.apply');
    }
    if (total.isCapped) {
      return t('filters.applyCapped', { cap: total.count });
    }
    return total.count === 0
      ? t('filters.applyNone')
      : t('filters.applyCount', { count: total.count });
  }

  return <Button label={getLabel()} disabled={disabled} onPress={onPress} />;
}
