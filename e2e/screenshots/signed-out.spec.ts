import { randomUUID } from 'node:crypto';

import type { Route } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

/** The screens that share one signed-out state. The tabs and the editor have their own. */
const ROUTES_BY_AREA: Record<string, Record<string, Route>> = {
  account: {
    'notification-settings': ['NotificationSettings'],
    passkeys: ['Passkeys'],
    'delete-account': ['DeleteAccount'],
    inbox: ['Notifications'],
    support: ['Support'],
    ticket: ['Ticket', { ticketId: randomUUID() }],
  },
  guest: {
    payment: ['Payment', { bookingId: randomUUID() }],
    'booking-detail': ['BookingDetail', { bookingId: randomUUID() }],
    'review-form': ['ReviewForm', { bookingId: randomUUID() }],
    conversation: ['Conversation', { conversationId: randomUUID() }],
  },
  owner: {
    'owner-dashboard': ['OwnerDashboard'],
    'owner-properties': ['OwnerProperties'],
    'owner-bookings': ['OwnerBookings'],
    'owner-calendar': ['OwnerCalendar'],
    payouts: ['Payouts'],
    payout: ['PayoutDetail', { payoutId: randomUUID() }],
  },
};

test.use({ serverMode: 'empty' });

for (const [area, routesByName] of Object.entries(ROUTES_BY_AREA)) {
  test(`${area} screens when signed out`, async ({ app, t }) => {
    await app.launch();
    for (const [name, route] of Object.entries(routesByName)) {
      await app.navigate(...route);
      await expect(app.getHeading(t('auth:signedOut.title'))).toBeVisible();
      await captureScreen(app, `${name}-signed-out`);
      await app.getButton(t('actions.back')).click();
    }
  });
}
