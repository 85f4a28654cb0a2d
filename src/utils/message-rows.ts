import type { Message } from '@/store/api';
import type { QueuedMessage } from '@/store/chat-slice';

import { getMuscatDate, getMuscatTime } from './dates';

/** `received` is a message of the other participant. The rest are states of the user's own. */
export type MessageStatus = 'received' | 'queued' | 'refused' | 'sent' | 'read';

interface DisplayedMessage extends Pick<QueuedMessage, 'clientId' | 'text' | 'refusal'> {
  status: MessageStatus;
  date: string;
  /** "HH:mm". A message has no time until the server stores it. */
  time?: string;
  containsIban?: boolean;
}

export interface MessageRow extends DisplayedMessage {
  isFirstOfDay: boolean;
  /** Consecutive messages with the same minute and status form a group, with one caption. */
  isLastOfGroup: boolean;
}

interface MessageSources {
  /** Newest first. */
  history: Message[];
  /** Oldest first. */
  queue: QueuedMessage[];
  userId: string | undefined;
  peerReadAt: string | undefined;
  today: string;
}

function getStoredStatus(message: Message, { userId, peerReadAt }: MessageSources): MessageStatus {
  if (message.senderId !== userId) {
    return 'received';
  }
  return peerReadAt && Date.parse(message.createdAt) <= Date.parse(peerReadAt) ? 'read' : 'sent';
}

function listStoredMessages(sources: MessageSources): DisplayedMessage[] {
  return sources.history
    .map((message) => ({
      clientId: message.clientId,
      text: message.text,
      status: getStoredStatus(message, sources),
      date: getMuscatDate(message.createdAt),
      time: getMuscatTime(message.createdAt),
      containsIban: message.containsIban,
    }))
    .reverse();
}

function listUnsentMessages({ history, queue, today }: MessageSources): DisplayedMessage[] {
  // A message is in both sources between its storage and its acknowledgement.
  const storedClientIds = new Set(history.map(({ clientId }) => clientId));
  return queue
    .filter(({ clientId }) => !storedClientIds.has(clientId))
    .map(({ clientId, text, refusal }) => ({
      clientId,
      text,
      refusal,
      status: refusal === undefined ? 'queued' : 'refused',
      date: today,
    }));
}

function isSameGroup(message: DisplayedMessage, next: DisplayedMessage | undefined): boolean {
  return (
    message.status === next?.status && message.date === next.date && message.time === next.time
  );
}

/** Returns the rows of a conversation, oldest first. */
export function buildMessageRows(sources: MessageSources): MessageRow[] {
  const messages = [...listStoredMessages(sources), ...listUnsentMessages(sources)];
  return messages.map((message, index) => ({
    ...message,
    isFirstOfDay: message.date !== messages[index - 1]?.date,
    isLastOfGroup: !isSameGroup(message, messages[index + 1]),
  }));
}
