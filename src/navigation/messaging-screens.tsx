import type { ReactElement } from 'react';

import type { TicketCategory } from '@/store/api';

import { Tabs } from './navigators';

export type MessagingParamList = {
  Conversation: { conversationId: string };
  Notifications: undefined;
  Support: undefined;
  NewTicket:
    | { category?: TicketCategory; bookingId?: string; propertyId?: string; reviewId?: string }
    | undefined;
  Ticket: { ticketId: string };
  Payouts: undefined;
  PayoutDetail: { payoutId: string };
  BankAccount: undefined;
};

export function useChatsTab(): ReactElement {
  return <Tabs.Screen name="Chats">{() => null}</Tabs.Screen>;
}

export const messagingScreens = <></>;
