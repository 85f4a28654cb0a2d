import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `handler`, for a `memo` child. */
export function useStableHandler<Value>(handler: (value: Value) => void): (value: Value) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((value) => handlerRef.current(value), []);
}
