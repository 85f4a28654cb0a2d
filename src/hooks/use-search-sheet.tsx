import type { ReactNode } from 'react';

import { SearchSheet } from '@/components/search/search-sheet';
import type { SearchStep } from '@/components/search/step-switch';
import type { SearchCriteria } from '@/utils/search-criteria';

import { useSheetState } from './use-sheet-state';

interface SearchSheetControls {
  /** The element to render anywhere in the screen. */
  searchSheet: ReactNode;
  openSearchSheet: (step: SearchStep) => void;
}

/** Each opening of the sheet starts from `initialCriteria`. */
export function useSearchSheet(
  initialCriteria: SearchCriteria,
  onSubmit: (criteria: SearchCriteria) => void,
): SearchSheetControls {
  const { key, item: step, isOpen, open, close } = useSheetState<SearchStep>();
  return {
    openSearchSheet: open,
    searchSheet: step && (
      <SearchSheet
        key={key}
        isOpen={isOpen}
        onClose={close}
        initialStep={step}
        initialCriteria={initialCriteria}
        onSubmit={onSubmit}
      />
    ),
  };
}
