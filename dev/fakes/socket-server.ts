import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server, type Socket } from 'socket.io';

import type {
  MessageAcknowledgement,
  MessageInput,
  ReadReceiptInput,
  ServerEventListeners,
} from '@/services/socket-client';
import type { Message } from '@/store/api';

export type SendOutcome = 'acknowledge' | 'disconnect-before-storing' | 'disconnect-after-storing';

/** An in-memory stand-in for the server's socket, for tests. Every user is in every conversation. */
export class FakeSocketServer {
  /** Oldest first. */
  readonly messages: Message[] = [];
  readonly readReceipts: ReadReceiptInput[] = [];
  /** Decides what happens to each `message:send`. `sendCount` includes that event. */
  getSendOutcome: (sendCount: number) => SendOutcome = () => 'acknowledge';
  connectionCount = 0;

  private sendCount = 0;
  private readonly userIdsByToken: Partial<Record<string, string>>;
  private readonly httpServer = createServer();
  private readonly io = new Server(this.httpServer, {
    // The app's client speaks Socket.IO 2, like the real server.
    allowEIO3: true,
    transports: ['websocket'],
    allowRequest: (request, answer) => answer(null, this.findUserId(request) !== undefined),
  });

  constructor(userIdsByToken: Record<string, string>) {
    this.userIdsByToken = userIdsByToken;
    this.io.on('connection', (socket) => this.handleConnection(socket));
  }

  /** Resolves to the server's origin. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return this.io.close();
  }

  emitEvent(eventName: keyof ServerEventListeners, payload: object): void {
    this.io.emit(eventName, payload);
  }

  /** Ends every connection at the transport level, after which a client reconnects. */
  dropConnections(): void {
    this.io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  private findUserId({ headers }: IncomingMessage): string | undefined {
    const [scheme, token = ''] = headers['sec-websocket-protocol']?.split(/, ?/) ?? [];
    return scheme === 'bearer' ? this.userIdsByToken[token] : undefined;
  }

  private handleConnection(socket: Socket): void {
    const userId = this.findUserId(socket.request) as string;
    this.connectionCount += 1;

    socket.on(
      'message:send',
      (input: MessageInput, acknowledge: (result: MessageAcknowledgement) => void) => {
        this.sendCount += 1;
        const outcome = this.getSendOutcome(this.sendCount);
        const message =
          outcome === 'disconnect-before-storing' ? undefined : this.storeMessage(userId, input);
        if (outcome === 'acknowledge') {
          acknowledge({ message });
        } else {
          socket.conn.close();
        }
      },
    );
    socket.on('conversation:read', (input: ReadReceiptInput) => {
      const readAt = this.messages.find(({ id }) => id === input.messageId)?.createdAt;
      this.readReceipts.push(input);
      this.emitEvent('conversation:read', { ...input, readerId: userId, readAt });
    });
  }

  /** A repeated `clientId` returns the stored message and has no other effect. */
  private storeMessage(senderId: string, input: MessageInput): Message {
    const storedMessage = this.messages.find(({ clientId }) => clientId === input.clientId);
    if (storedMessage) {
      return storedMessage;
    }
    // The offset keeps the instants distinct, as they are on the real server.
    const createdAt = new Date(Date.now() + this.messages.length).toISOString();
    const message = { ...input, id: randomUUID(), senderId, containsIban: false, createdAt };
    this.messages.push(message);
    this.emitEvent('message:new', message);
    return message;
  }
}
