import { z } from 'zod';

import type { RootStackParamList } from '@/navigation/types';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

// A push can come from a newer server, so `kind` is any string and unknown data opens the inbox.
const notificationDataSchema = z
  .object({
    kind: z.string(),
    bookingId: z.string(),
    conversationId: z.string(),
    payoutId: z.string(),
    propertyId: z.string(),
    ticketId: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    stayType: z.enum(['overnight', 'day_use', 'event']),
  })
  .partial()
  .catch({});

/** Returns the screen that a notification opens. `data` is its `NotificationTarget` plus `kind`. */
export function getNotificationRoute(data: unknown): Route {
  const { kind, bookingId, conversationId, payoutId, propertyId, ticketId, ...stay } =
    notificationDataSchema.parse(data);

  if (conversationId) {
    return { name: 'Conversation', params: { conversationId } };
  }
  if (ticketId) {
    return { name: 'Ticket', params: { ticketId } };
  }
  if (payoutId) {
    return { name: 'PayoutDetail', params: { payoutId } };
  }
  if (bookingId) {
    return {
      name: kind === 'review_prompt' ? 'ReviewForm' : 'BookingDetail',
      params: { bookingId },
    };
  }
  if (propertyId) {
    return { name: 'PropertyDetail', params: { propertyId, ...stay } };
  }
  return { name: 'Notifications', params: undefined };
}
