import type { MessageAcknowledgement, SocketClient } from '@/services/socket-client';

import { connectionLost, sessionExpired } from './actions';
import { refetchSubscribedQueries } from './api/refetch';
import { cacheMessage } from './chat-cache';
import {
  messageDequeued,
  messageRefused,
  receiptsDequeued,
  selectNextMessage,
  selectQueuedReceipts,
} from './chat-slice';
import type { AppStore } from './create-store';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 3000;
const PERMANENT_ERROR_CODES = ['invalid_input', 'not_found', 'recipient_deleted'];

/**
 * Sends the queued messages and read receipts over one connection, until the returned function is
 * called. One message is in flight at a time, which keeps their order. A message leaves the queue
 * only when it is acknowledged, and the server recognises a repeated one by its `clientId`.
 */
export function startChatSender(store: AppStore, socket: SocketClient): () => void {
  const { dispatch, getState } = store;
  let isMessageInFlight = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNextMessage(): void {
    const input = selectNextMessage(getState());
    isMessageInFlight = input !== undefined;
    if (input) {
      // A socket that has lost its signal still looks open. Going offline replaces it.
      timer = setTimeout(() => dispatch(connectionLost()), ACKNOWLEDGEMENT_TIMEOUT_MS);
      socket.sendMessage(input, (result) => handleAcknowledgement(input.clientId, result));
    }
  }

  function handleAcknowledgement(
    clientId: string,
    { message, error }: MessageAcknowledgement,
  ): void {
    clearTimeout(timer);
    if (message) {
      void dispatch(cacheMessage(message));
      dispatch(messageDequeued({ clientId }));
      sendNextMessage();
    } else if (!error || error.code === 'internal_error') {
      timer = setTimeout(sendNextMessage, RETRY_DELAY_MS);
    } else if (error.code === 'unauthenticated') {
      dispatch(sessionExpired());
    } else {
      const reason = error.fields?.[0]?.message ?? error.message;
      const isPermanent = PERMANENT_ERROR_CODES.includes(error.code);
      dispatch(messageRefused({ clientId, refusal: { reason, isPermanent } }));
      if (error.code === 'recipient_deleted') {
        // No event announces an account deletion, so the cached `isPeerDeleted` may be stale.
        dispatch(refetchSubscribedQueries(['Conversation']));
      }
      sendNextMessage();
    }
  }

  function flushQueues(): void {
    const receipts = selectQueuedReceipts(getState());
    if (receipts.length > 0) {
      dispatch(receiptsDequeued());
      receipts.forEach((receipt) => socket.sendReadReceipt(receipt));
    }
    if (!isMessageInFlight) {
      sendNextMessage();
    }
  }

  const unsubscribe = store.subscribe(flushQueues);
  flushQueues();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
