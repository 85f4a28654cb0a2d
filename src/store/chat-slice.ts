import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { MessageInput, ReadReceiptInput } from '@/services/socket-client';

export interface Refusal {
  /** The server's message, for display. */
  reason: string;
  /** True if the server would refuse the same message again. */
  isPermanent: boolean;
}

export interface QueuedMessage extends MessageInput {
  /** A refused message is skipped until the user retries it. */
  refusal?: Refusal;
}

type Draft = Omit<MessageInput, 'clientId'>;
type MessageAction<Fields = unknown> = PayloadAction<{ clientId: string } & Fields>;

interface ChatState {
  /** The text in each conversation's input, by conversation id. */
  drafts: Partial<Record<string, string>>;
  /** The messages that the server has not acknowledged, oldest first. */
  queuedMessages: QueuedMessage[];
  /** At most one for each conversation. */
  queuedReceipts: ReadReceiptInput[];
}

const initialState: ChatState = { drafts: {}, queuedMessages: [], queuedReceipts: [] };

function setRefusal(state: ChatState, clientId: string, refusal: Refusal | undefined): void {
  const message = state.queuedMessages.find((queued) => queued.clientId === clientId);
  if (message) {
    message.refusal = refusal;
  }
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged: (state, { payload }: PayloadAction<Draft>) => {
      state.drafts[payload.conversationId] = payload.text;
    },
    messageQueued: {
      prepare: (draft: Draft) => ({ payload: { ...draft, clientId: randomUUID() } }),
      reducer: (state, { payload }: PayloadAction<MessageInput>) => {
        state.queuedMessages.push(payload);
        delete state.drafts[payload.conversationId];
      },
    },
    messageRefused: (state, { payload }: MessageAction<{ refusal: Refusal }>) =>
      setRefusal(state, payload.clientId, payload.refusal),
    messageRetried: (state, { payload }: MessageAction) =>
      setRefusal(state, payload.clientId, undefined),
    messageDequeued: (state, { payload }: MessageAction) => {
      state.queuedMessages = state.queuedMessages.filter(
        ({ clientId }) => clientId !== payload.clientId,
      );
    },
    receiptQueued: (state, { payload }: PayloadAction<ReadReceiptInput>) => {
      state.queuedReceipts = state.queuedReceipts
        .filter(({ conversationId }) => conversationId !== payload.conversationId)
        .concat(payload);
    },
    receiptsDequeued: (state) => {
      state.queuedReceipts = [];
    },
  },
  selectors: {
    selectDraft: (state, conversationId: string) => state.drafts[conversationId] ?? '',
    selectNextMessage: (state) => state.queuedMessages.find(({ refusal }) => refusal === undefined),
    selectQueuedMessages: (state) => state.queuedMessages,
    selectQueuedReceipts: (state) => state.queuedReceipts,
  },
});

export const {
  draftChanged,
  messageDequeued,
  messageQueued,
  messageRefused,
  messageRetried,
  receiptQueued,
  receiptsDequeued,
} = chatSlice.actions;
export const { selectDraft, selectNextMessage, selectQueuedMessages, selectQueuedReceipts } =
  chatSlice.selectors;
