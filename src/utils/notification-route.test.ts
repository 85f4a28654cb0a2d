import { getNotificationRoute } from './notification-route';

const booking = { bookingId: 'a', propertyId: 'b', startDate: '2027-04-15' };
const stay = { propertyId: 'a', startDate: '2027-04-15', endDate: '2027-04-15', stayType: 'event' };

test.each([
  ['booking_approved', 'BookingDetail', booking, { bookingId: 'a' }],
  ['review_prompt', 'ReviewForm', booking, { bookingId: 'a' }],
  [
    'message_received',
    'Conversation',
    { conversationId: 'a', propertyId: 'b' },
    { conversationId: 'a' },
  ],
  ['support_reply', 'Ticket', { ticketId: 'a' }, { ticketId: 'a' }],
  ['payout_failed', 'PayoutDetail', { payoutId: 'a' }, { payoutId: 'a' }],
  ['dates_available', 'PropertyDetail', stay, stay],
])('%s opens %s', (kind, name, target, params) => {
  expect(getNotificationRoute({ kind, ...target })).toEqual({ name, params });
});

test.each([{ kind: 'future_kind', offerId: 'a' }, { bookingId: 7 }, null])(
  'unknown data %j opens the inbox',
  (data) => {
    expect(getNotificationRoute(data).name).toBe('Notifications');
  },
);
