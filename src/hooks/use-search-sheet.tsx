import type { ReactNode } from 'react';

import { SearchSheet } from '@/components/search/search-sheet';
import type { SearchStep } from '@/components/search/step-switch';
import type { SearchCriteria } from '@/utils/search-criteria';

import { useDraftSheet } from './use-draft-sheet';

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
  const { key, target, isOpen, open, close } = useDraftSheet<SearchStep>();
  return {
    openSearchSheet: open,
    searchSheet: target && (
      <SearchSheet
        key={key}
        isOpen={isOpen}
        onClose={close}
        initialStep={target}
        initialCriteria={initialCriteria}
        onSubmit={onSubmit}
      />
    ),
  };
}
