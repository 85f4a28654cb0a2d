import { act } from '@testing-library/react-native';

/** Returns a `promise` for a mock service, which stays pending until `resolve` is called. */
export function createDeferredValue<Value>() {
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>((resolve) => {
    resolvePromise = resolve;
  });
  return { promise, resolve: (value: Value) => act(async () => resolvePromise(value)) };
}
