import { test } from './support/booking-fixtures';
import { createConversation, getBubble, sendSocketMessage } from './support/chat';
import { expect } from './support/fixtures';

test('a tapped push opens its conversation', async ({ api, app, guest, owner }) => {
  const conversationId = await createConversation(api, { guest, owner });
  await sendSocketMessage(api, guest, conversationId, 'Is Friday free?');
  await app.launch({ session: owner });

  await app.page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('areesh:notification-tap', { detail })),
    { kind: 'message_received', conversationId },
  );

  await expect(getBubble(app, 'Is Friday free?')).toBeVisible();
});

test('without the push permission, a request appears in the open inbox and opens from there', async ({
  api,
  app,
  guest,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  await app.launch({ session: owner, route: ['Notifications'], deniedPermission: 'push' });
  await expect(app.getHeading(t('notification:empty.title'))).toBeVisible();

  await api.createBooking(guest, property.id);
  await app.getText('New booking request').click();

  await expect(app.getText(guest.user.displayName)).toBeVisible();
});

test("a new request appears on the owner's open dashboard", async ({
  api,
  app,
  guest,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  await app.launch({ session: owner, route: ['OwnerDashboard'] });
  await expect(app.getText(t('owner:requests.empty'))).toBeVisible();

  await api.createBooking(guest, property.id);

  await expect(app.getText(guest.user.displayName)).toBeVisible();
});
