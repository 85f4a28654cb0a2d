import io from 'socket.io-client';

import type { ErrorBody, Message, Notification } from '@/store/api';

const FIRST_RECONNECTION_DELAY_MS = 500;

// The API generator omits the contract's schemas that no HTTP operation uses, such as these four.
export type MessageInput = Pick<Message, 'conversationId' | 'text' | 'clientId'>;

export interface MessageAcknowledgement {
  message?: Message;
  error?: ErrorBody;
}

export interface ReadReceiptInput {
  conversationId: string;
  messageId: string;
}

interface ReadReceipt extends ReadReceiptInput {
  readerId: string;
}

export interface ServerEventListeners {
  'booking:changed': () => void;
  'conversation:read': (receipt: ReadReceipt) => void;
  'message:new': (message: Message) => void;
  'notification:new': (notification: Notification) => void;
}

type ConnectionListeners = Record<'connect' | 'connect_error' | 'disconnect', () => void>;

export interface SocketCredentials {
  apiUrl: string;
  token: string;
}

export interface SocketClient {
  /** `onAcknowledgement` is never called if the connection ends first. */
  sendMessage(
    input: MessageInput,
    onAcknowledgement: (acknowledgement: MessageAcknowledgement) => void,
  ): void;
  sendReadReceipt(input: ReadReceiptInput): void;
  close(): void;
}

/** Opens a socket that reconnects by itself until it is closed. */
export function openSocket(
  { apiUrl, token }: SocketCredentials,
  listeners: Partial<ConnectionListeners & ServerEventListeners>,
): SocketClient {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    // As a subprotocol, the token stays out of URLs and access logs.
    transportOptions: { websocket: { protocols: ['bearer', token] } },
    // A cached manager would keep the token in memory after sign-out.
    forceNew: true,
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
  });
  for (const [eventName, listener] of Object.entries(listeners)) {
    socket.on(eventName, listener);
  }
  return {
    sendMessage: (input, onAcknowledgement) =>
      socket.emit('message:send', input, onAcknowledgement),
    sendReadReceipt: (input) => socket.emit('conversation:read', input),
    close: () => socket.close(),
  };
}
