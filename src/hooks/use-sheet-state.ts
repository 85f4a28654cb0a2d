import { useCallback, useState } from 'react';

export interface SheetState<Item> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides away. */
  item: Item | undefined;
  isOpen: boolean;
  open: (item: Item) => void;
  close: () => void;
}

/** Holds the state of a sheet that shows one item. */
export function useSheetState<Item>(): SheetState<Item> {
  const [state, setState] = useState<{ item?: Item; isOpen: boolean }>({ isOpen: false });
  const open = useCallback((item: Item) => setState({ item, isOpen: true }), []);
  const close = useCallback(() => setState(({ item }) => ({ item, isOpen: false })), []);
  return { item: state.item, isOpen: state.isOpen, open, close };
}
