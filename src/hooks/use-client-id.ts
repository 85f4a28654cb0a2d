import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

type SendWithClientId = <Input extends object, Result>(
  input: Input,
  send: (input: Input & { clientId: string }) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that adds a `clientId` to `input` and calls `send`. After a failure, the same
 * input gets the same id, so that a request that timed out is not stored twice.
 */
export function useClientId(): SendWithClientId {
  const lastAttempt = useRef<{ content: string; clientId: string }>(undefined);

  return async (input, send) => {
    const content = JSON.stringify(input);
    if (lastAttempt.current?.content !== content) {
      lastAttempt.current = { content, clientId: randomUUID() };
    }
    const result = await send({ ...input, clientId: lastAttempt.current.clientId });
    lastAttempt.current = undefined;
    return result;
  };
}
