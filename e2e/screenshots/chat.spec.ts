import { randomUUID } from 'node:crypto';

import type { Route } from '../support/app-driver';
import { test } from '../support/booking-fixtures';
import { createConversation, getBubble, sendMessage, sendSocketMessage } from '../support/chat';
import { expect } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { VALID_IBAN } from '../support/payouts';
import { captureScreen } from './capture';
import { captureOffline, captureQueryStates } from './capture-states';

const TEXTS = {
  en: {
    history: [
      'Assalamu alaikum. Is the pool fully private? We are a family of six.',
      'Wa alaikum assalam, Maryam. Yes, it is walled on every side and heated in winter.',
      'Lovely. Can we use the barbecue on Thursday?',
      'Of course. Charcoal is included, and kahwa and dates will be waiting.',
    ],
    reply: 'Thank you, booking now!',
    longName: 'Abdulrahman bin Mohammed bin Abdullah bin Nasser Al Busaidii',
  },
  ar: {
    history: [
      'السلام عليكم، هل المسبح مستور بالكامل؟ نحن عائلة من ستة أشخاص.',
      'وعليكم السلام يا مريم. نعم، مسوّر من كل الجهات ومُدفّأ في الشتاء.',
      'جميل. هل يمكننا استخدام الشواية يوم الخميس؟',
      'بالتأكيد. الفحم علينا، والقهوة والتمر بانتظاركم.',
    ],
    reply: 'شكرًا لك، سأحجز الآن!',
    longName: 'عبدالرحمن بن محمد بن عبدالله بن ناصر بن سليمان البوسعيدي',
  },
};

const chatsRoute: Route = ['Tabs', { screen: 'Chats' }];

test('chats', async ({ api, app, guest, language, owner, t }) => {
  const { history, longName } = TEXTS[language];
  await app.launch({ route: chatsRoute });
  await captureScreen(app, 'chats-signed-out');

  await app.launch({ session: guest, route: chatsRoute });
  await expect(app.getText(t('chat:list.empty.title'))).toBeVisible();
  await captureScreen(app, 'chats-empty');

  const farmOwner = await api.createUser(longName);
  const mediaIds = (await api.uploadPhotos(farmOwner, 3)).reverse();
  const farm = { nameAr: 'مزرعة الفلج', nameEn: 'Al Falaj Farm', mediaIds };
  const readId = await createConversation(api, { guest, owner: farmOwner }, farm);
  await sendSocketMessage(api, guest, readId, TEXTS.ar.reply);
  const unreadId = await createConversation(api, { guest, owner });
  for (const text of history.slice(-2)) {
    await sendSocketMessage(api, owner, unreadId, text);
  }
  await expect(app.page.getByLabel(t('chat:list.unread', { count: 2 }))).toBeVisible();
  await captureScreen(app, 'chats');
  await captureOffline(app, 'chats-offline-cached');

  await captureQueryStates(app, 'chats', {
    pathPattern: /^\/conversations$/,
    openScreen: () => app.launch({ session: guest, route: chatsRoute }),
  });
});

test('conversation', async ({ api, app, guest, language, owner, t }) => {
  const { history, reply } = TEXTS[language];
  const conversationId = await createConversation(api, { guest, owner });
  await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
  await expect(app.getHeading(t('chat:intro.title'))).toBeVisible();
  await captureScreen(app, 'conversation-empty');

  for (const [index, text] of history.entries()) {
    await sendSocketMessage(api, index % 2 ? owner : guest, conversationId, text);
  }
  await sendMessage(app, reply);
  await expect(getBubble(app, reply)).toBeVisible();
  await expect(app.getText(t('chat:status.sending'))).toBeHidden();
  await captureScreen(app, 'conversation');

  await sendSocketMessage(api, owner, conversationId, VALID_IBAN.toUpperCase());
  await expect(app.getText(t('chat:ibanWarning.title'))).toBeVisible();
  await captureScreen(app, 'conversation-iban');

  await sendMessage(app, reply.repeat(100));
  await captureScreen(app, 'conversation-too-long');

  await setAirplaneMode(app, true);
  await expect(app.getText(t('chat:offline'))).toBeVisible();
  await sendMessage(app, t('chat:intro.questions.earlyArrival'));
  await captureScreen(app, 'conversation-queued');

  await api.sendRequest('DELETE', '/v1/me', { session: owner });
  await setAirplaneMode(app, false);
  await expect(app.getButton(t('actions.delete'))).toBeVisible();
  await expect(app.getText(t('chat:peerDeleted'))).toBeVisible();
  await captureScreen(app, 'conversation-refused');

  await app.getButton(t('actions.delete')).click();
  await expect(app.getButton(t('actions.delete'))).toBeHidden();
  await captureScreen(app, 'conversation-peer-deleted');
});

test('a conversation that the owner has read', async ({
  api,
  app,
  guest,
  language,
  owner,
  secondApp,
  t,
}) => {
  const conversationId = await createConversation(api, { guest, owner });
  const route: Route = ['Conversation', { conversationId }];
  for (const [index, text] of TEXTS[language].history.slice(0, 3).entries()) {
    await sendSocketMessage(api, index % 2 ? owner : guest, conversationId, text);
  }
  await secondApp.launch({ session: owner, route });
  await app.launch({ session: guest, route });
  await expect(app.page.getByRole('img', { name: t('chat:status.read'), exact: true })).toHaveCount(
    2,
  );
  await captureScreen(app, 'conversation-read');
  await captureScreen(secondApp, 'conversation-owner');
});

test('conversation states', async ({ app, guest, t }) => {
  const route: Route = ['Conversation', { conversationId: randomUUID() }];
  const openScreen = (): Promise<void> => app.launch({ session: guest, route });
  await openScreen();
  await expect(app.getHeading(t('chat:notFound.title'))).toBeVisible();
  await captureScreen(app, 'conversation-not-found');

  await captureQueryStates(app, 'conversation', { pathPattern: /^\/conversations/, openScreen });
});
