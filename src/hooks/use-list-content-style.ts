import { useMemo } from 'react';

import { spacing } from '@/constants/theme';

import { useBottomInset } from './use-bottom-inset';

interface ListContentStyle {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` of a list that fills a screen. */
export function useListContentStyle(): ListContentStyle {
  const paddingBottom = useBottomInset();
  return useMemo(() => ({ paddingHorizontal: spacing.gutter, paddingBottom }), [paddingBottom]);
}
