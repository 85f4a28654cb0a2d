import type { Notification } from '@/store/api';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'booking_confirmed',
    title: 'Booking confirmed',
    body: "You're booked at Al Hajar Rest House on 15 April.",
    target: { bookingId: 'booking-1' },
    isRead: true,
    createdAt: '2024-04-01T06:00:00Z',
    ...overrides,
  };
}
