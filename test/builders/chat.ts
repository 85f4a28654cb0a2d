import type { Conversation, Message } from '@/store/api';

import { buildPropertySummary } from './booking';
import { buildUser } from './user';

/** A message from the owner in `buildConversation()`. Its `id` and `clientId` derive from `text`. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const { text = 'Welcome' } = overrides;
  return {
    id: `id-${text}`,
    clientId: `client-id-${text}`,
    conversationId: 'conversation-1',
    senderId: 'owner-1',
    text,
    containsIban: false,
    createdAt: '2024-04-15T05:12:00Z',
    ...overrides,
  };
}

/** A conversation whose guest is `buildUser()`. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const property = buildPropertySummary();
  return {
    id: 'conversation-1',
    propertyId: property.id,
    property,
    guestId: buildUser().id,
    ownerId: 'owner-1',
    peerName: 'Salim Al Abri',
    isPeerDeleted: false,
    fromPrice: 40_000,
    pricingUnit: 'night',
    unreadCount: 0,
    ...overrides,
  };
}
