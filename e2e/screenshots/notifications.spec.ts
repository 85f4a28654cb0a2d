import { test } from '../support/booking-fixtures';
import { createConversation, sendSocketMessage } from '../support/chat';
import { expect } from '../support/fixtures';
import { captureScreen } from './capture';
import { captureOffline, captureQueryStates } from './capture-states';

test('inbox', async ({ api, app, guest, owner, t }) => {
  const openScreen = (): Promise<void> => app.launch({ session: guest, route: ['Notifications'] });
  const newMarks = app.page.getByRole('img', { name: t('notification:new') });
  await openScreen();
  await expect(app.getHeading(t('notification:empty.title'))).toBeVisible();
  await captureScreen(app, 'inbox-empty');

  const property = await api.publishProperty(owner);
  const readResponse = app.page.waitForResponse(/\/read$/);
  const booking = await api.createConfirmedBooking(guest, property.id);
  await readResponse;
  await app.page.goto('about:blank');

  await api.advanceClock({ days: 1 });
  await api.cancelBooking(guest, booking.id);
  await sendSocketMessage(api, owner, await createConversation(api, { guest, owner }), 'Salam');
  await api.advanceClock({ minutes: 1 });
  await openScreen();
  await expect(newMarks.first()).toBeVisible();
  await captureScreen(app, 'inbox');
  await captureOffline(app, 'inbox-offline-cached');

  await captureQueryStates(app, 'inbox', { pathPattern: /^\/notifications$/, openScreen });
});
