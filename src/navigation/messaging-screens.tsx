import type { ReactElement } from 'react';

import { useUnreadMessageCount } from '@/hooks/use-unread-message-count';
import { ChatsScreen } from '@/screens/account/chats-screen';
import { ConversationScreen } from '@/screens/account/conversation-screen';
import { NewTicketScreen } from '@/screens/account/new-ticket-screen';
import { NotificationsScreen } from '@/screens/account/notifications-screen';
import { SupportScreen } from '@/screens/account/support-screen';
import { TicketScreen } from '@/screens/account/ticket-screen';
import type { Review, TicketInput } from '@/store/api';

import { RootStack, Tabs } from './navigators';

export type MessagingParamList = {
  Conversation: { conversationId: string };
  Notifications: undefined;
  Support: undefined;
  /** `review` is the reported review. The API has no operation that reads one by its id. */
  NewTicket: Partial<Omit<TicketInput, 'clientId' | 'reviewId'> & { review: Review }> | undefined;
  Ticket: { ticketId: string };
};

export function useChatsTab(): ReactElement {
  const tabBarBadge = useUnreadMessageCount();
  return <Tabs.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge }} />;
}

export const messagingScreens = (
  <>
    <RootStack.Screen name="Conversation" component={ConversationScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="Support" component={SupportScreen} />
    <RootStack.Screen name="NewTicket" component={NewTicketScreen} />
    <RootStack.Screen name="Ticket" component={TicketScreen} />
  </>
);
