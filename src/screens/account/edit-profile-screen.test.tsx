import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigators';

import { EditProfileScreen } from './edit-profile-screen';

beforeEach(async () => {
  renderScreen(EditProfileScreen, { user: buildUser() });
  await userEvent.paste(screen.getByLabelText('Your name'), 'Maryam');
});

test('goes back after saving', async () => {
  apiMock.onPatch('/me').reply(200, buildUser({ displayName: 'Maryam' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('does not close a screen that was opened during the request', async () => {
  const { handler, sendReply } = createDeferredReply();
  apiMock.onPatch('/me').reply(handler);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  act(() => navigationRef.navigate('Notifications'));

  await sendReply(200, buildUser());

  await screen.findByText('Your name is saved');
  expect(getCurrentRoute().name).toBe('Notifications');
});

test('keeps the name when saving fails', async () => {
  apiMock.onPatch('/me').timeout();

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maryam');
});

test('stays open when going back would discard a changed name', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(getCurrentRoute().name).toBe('Tested');
});
