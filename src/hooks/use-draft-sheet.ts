import { useCallback, useState } from 'react';

interface DraftSheet<Target> {
  /** Changes on every `open`. As the sheet's React key, it discards the previous draft. */
  key: number;
  /** The argument of the last `open`. Undefined until the sheet first opens. */
  target?: Target;
  isOpen: boolean;
  open: (target: Target) => void;
  close: () => void;
}

/** The state of a sheet that edits a draft. The sheet stays mounted for its closing animation. */
export function useDraftSheet<Target>(): DraftSheet<Target> {
  const [state, setState] = useState<Omit<DraftSheet<Target>, 'open' | 'close'>>({
    key: 0,
    isOpen: false,
  });
  const open = useCallback(
    (target: Target) => setState(({ key }) => ({ key: key + 1, target, isOpen: true })),
    [],
  );
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, open, close };
}
