import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { renderSignInFlow, signInAs } from '@test/render-sign-in-flow';
import { screen, userEvent } from '@testing-library/react-native';

import { selectCurrentUser } from '@/store/session-slice';

async function openProfileSetup() {
  const { store } = renderSignInFlow();
  await signInAs(buildUser({ displayName: '' }));
  await screen.findByLabelText('Your name');
  return { store };
}

async function submitName(name: string) {
  await userEvent.paste(screen.getByLabelText('Your name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('shows the number from sign-in', async () => {
  await openProfileSetup();

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(/\+968\s9212\s3456/);
});

test('saves the trimmed name and opens Home signed in', async () => {
  const { store } = await openProfileSetup();
  apiMock.onPatch('/me').reply(200, buildUser({ displayName: 'مريم' }));

  await submitName('  مريم ');

  await screen.findByText('Home');
  expect(getRequestBodies('patch', '/me')).toEqual([{ displayName: 'مريم' }]);
  expect(selectCurrentUser(store.getState())?.displayName).toBe('مريم');
});

test.each([
  ['a name of one character', ' م ', /at least 2/],
  ['a name of 61 characters', 'م'.repeat(61), /at most 60/],
])('refuses %s', async (_description, name, expectedMessage) => {
  await openProfileSetup();

  await submitName(name);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('cancels the sign-in when closed without a name', async () => {
  const { store } = await openProfileSetup();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await screen.findByText('Home');
  expect(selectCurrentUser(store.getState())).toBeNull();
});

test('opens on launch for a user who has no name yet', async () => {
  renderSignInFlow({ FirstScreen: () => null, user: buildUser({ displayName: '' }) });

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});
