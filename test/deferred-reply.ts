import { act } from '@testing-library/react-native';

type Reply = [status: number, body?: unknown];

/** Returns a `handler` for `apiMock` whose requests stay pending until `sendReply` is called. */
export function createDeferredReply() {
  let resolveReply: (reply: Reply) => void;
  const pendingReply = new Promise<Reply>((resolve) => {
    resolveReply = resolve;
  });
  return {
    handler: () => pendingReply,
    sendReply: (...reply: Reply) => act(async () => resolveReply(reply)),
  };
}
