import type { MessageList } from '@/store/api';

import { test } from './support/booking-fixtures';
import {
  blockSockets,
  createConversation,
  getBubble,
  sendMessage,
  sendSocketMessage,
} from './support/chat';
import { expect } from './support/fixtures';
import { disconnectServer, restoreRequests, setAirplaneMode } from './support/network';
import { VALID_IBAN } from './support/payouts';
import { waitUntilStored } from './support/storage';

const DELIVERY_TIMEOUT_MS = 3000;

test("acceptance 10: a guest's message appears on the owner's device within 3 seconds", async ({
  api,
  app,
  secondApp: ownerApp,
  guest,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner);
  await ownerApp.launch({ session: owner, route: ['Tabs', { screen: 'Chats' }] });
  await expect(ownerApp.getText(t('chat:list.empty.title'))).toBeVisible();
  await app.launch({ session: guest, route: ['PropertyDetail', { propertyId: property.id }] });
  await app.getButton(t('booking:detail.chat')).click();

  await sendMessage(app, 'Is the pool private?');

  await expect(ownerApp.getText('Is the pool private?')).toBeVisible({
    timeout: DELIVERY_TIMEOUT_MS,
  });
});

test('an owner follows the unread badge, reads a message and replies', async ({
  api,
  app,
  secondApp: ownerApp,
  guest,
  owner,
  t,
}) => {
  const conversationId = await createConversation(api, { guest, owner });
  const unreadLabel = t('tabs.withUnread', { label: t('tabs.chats'), unreadCount: 1 });
  await ownerApp.launch({ session: owner });
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
  await sendMessage(app, 'Is the pool private?');
  await expect(app.page.getByRole('img', { name: t('chat:status.sent') })).toBeVisible();

  await ownerApp.page.getByRole('tab', { name: unreadLabel }).click();
  await ownerApp.getText(guest.user.displayName).click();
  await expect(app.page.getByRole('img', { name: t('chat:status.read') })).toBeVisible();

  await sendMessage(ownerApp, 'Yes, on every side.');
  await expect(getBubble(app, 'Yes, on every side.')).toBeInViewport();

  await ownerApp.getButton(t('actions.back')).click();
  await expect(
    ownerApp.page.getByRole('tab', { name: t('tabs.chats'), exact: true }),
  ).toBeVisible();
});

test('messages queued offline survive a restart and are sent in order', async ({
  api,
  app,
  guest,
  owner,
  t,
}) => {
  const conversationId = await createConversation(api, { guest, owner });
  await sendSocketMessage(api, owner, conversationId, 'Where are you?');
  const unblockSockets = await blockSockets(app);
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
  await waitUntilStored(app, 'api', 'Where are you?');
  await sendMessage(app, 'On the mountain road');
  await sendMessage(app, 'Ten more minutes');
  await waitUntilStored(app, 'chat', 'Ten more minutes');

  await disconnectServer(app);
  await app.restart();
  await app.navigate('Tabs', { screen: 'Chats' });
  await app.getText(owner.user.displayName).click();
  await expect(getBubble(app, 'Where are you?')).toBeVisible();
  await expect(getBubble(app, 'Ten more minutes')).toBeVisible();
  await expect(app.getText(t('chat:status.waiting'))).toBeVisible();

  unblockSockets();
  await restoreRequests(app);
  await expect(async () => {
    const path = `/v1/conversations/${conversationId}/messages`;
    const { items } = await api.sendRequest<MessageList>('GET', path, { session: owner });
    const expectedTexts = ['Ten more minutes', 'On the mountain road', 'Where are you?'];
    expect(items.map(({ text }) => text)).toEqual(expectedTexts);
  }).toPass({ timeout: 30_000 });
  await expect(getBubble(app, 'Ten more minutes')).toHaveCount(1);
});

test('a message that was missed in airplane mode loads on reconnection', async ({
  api,
  app,
  guest,
  owner,
  t,
}) => {
  const conversationId = await createConversation(api, { guest, owner });
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
  await expect(app.getHeading(t('chat:intro.title'))).toBeVisible();
  await setAirplaneMode(app, true);
  await expect(app.getText(t('chat:offline'))).toBeVisible();
  await sendSocketMessage(api, owner, conversationId, 'The gate code is 4821');

  await setAirplaneMode(app, false);

  await expect(getBubble(app, 'The gate code is 4821')).toBeVisible();
});

test('a message with an IBAN shows a warning', async ({ api, app, guest, owner, t }) => {
  const conversationId = await createConversation(api, { guest, owner });
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });

  await sendSocketMessage(api, owner, conversationId, `Transfer it to ${VALID_IBAN}`);

  await expect(app.getText(t('chat:ibanWarning.title'))).toBeVisible();
});

test('a long conversation pages upwards and returns to the end on sending', async ({
  api,
  app,
  guest,
  owner,
}) => {
  const conversationId = await createConversation(api, { guest, owner });
  for (let index = 0; index < 30; index += 1) {
    await sendSocketMessage(api, index % 2 ? guest : owner, conversationId, `Message ${index}`);
  }
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
  await expect(getBubble(app, 'Message 29')).toBeInViewport();

  await getBubble(app, 'Message 29').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -600);
    expect(await getBubble(app, 'Message 0').isVisible()).toBe(true);
  }).toPass({ timeout: 30_000 });

  await sendMessage(app, 'Back at the end');
  await expect(getBubble(app, 'Back at the end')).toBeInViewport({ ratio: 1 });
});
