import { useCallback, useState } from 'react';

export interface SheetState<Item> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides away. */
  item: Item | undefined;
  isOpen: boolean;
  /** Changes on every `open`. As the sheet's React key, it discards the previous draft. */
  key: number;
  open: (item: Item) => void;
  close: () => void;
}

/** Holds the state of a sheet that shows one item. */
export function useSheetState<Item>(): SheetState<Item> {
  const [state, setState] = useState<{ item?: Item; isOpen: boolean; key: number }>({
    isOpen: false,
    key: 0,
  });
  const open = useCallback(
    (item: Item) => setState(({ key }) => ({ item, isOpen: true, key: key + 1 })),
    [],
  );
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, item: state.item, open, close };
}
