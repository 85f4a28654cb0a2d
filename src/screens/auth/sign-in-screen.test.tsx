import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { renderSignInFlow, signInAs } from '@test/render-sign-in-flow';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAddFavouriteMutation } from '@/store/api';
import { selectIsSignedIn } from '@/store/session-slice';

const PROTECTED_URL = '/favourites/property-1';

function FirstScreen() {
  const [note, setNote] = useState('');
  const requireSignIn = useRequireSignIn();
  const [addFavourite] = useAddFavouriteMutation();
  return (
    <>
      <TextField label="Note" value={note} onChangeText={setNote} />
      <Button
        label="Save"
        onPress={() => requireSignIn(() => addFavourite({ id: 'property-1' }))}
      />
    </>
  );
}

async function saveNote() {
  await userEvent.paste(screen.getByLabelText('Note'), 'Six guests');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('an action that needs an account', () => {
  beforeEach(async () => {
    apiMock.onPut(PROTECTED_URL).reply(204);
    renderSignInFlow({ FirstScreen });
    await saveNote();
  });

  test('runs with the new token after sign-in', async () => {
    await signInAs(buildUser());

    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
    expect(apiMock.history.put[0]?.headers?.Authorization).toBe('Bearer new-token');
  });

  test('waits until a new user has entered a name', async () => {
    apiMock.onPatch('/me').reply(200, buildUser());
    await signInAs(buildUser({ displayName: '' }));
    await userEvent.paste(await screen.findByLabelText('Your name'), 'Maryam');
    expect(apiMock.history.put).toHaveLength(0);

    await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  });

  test('does not run when sign-in is closed', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    await screen.findByLabelText('Note');
    expect(apiMock.history.put).toHaveLength(0);
  });
});

describe('after a 401', () => {
  async function expireSession() {
    apiMock.onPut(PROTECTED_URL).reply(401, { code: 'unauthenticated', message: 'Sign in.' });
    const { store } = renderSignInFlow({ FirstScreen, user: buildUser() });
    await saveNote();
    await screen.findByRole('heading', { name: 'Sign in again' });
    return { store };
  }

  test('the same user returns to the screen with its input', async () => {
    await expireSession();

    await signInAs(buildUser());

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Six guests');
  });

  test("a different user does not see the previous user's input", async () => {
    await expireSession();

    await signInAs(buildUser({ id: 'user-2' }));

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  test('closing sign-in leaves the user signed out', async () => {
    const { store } = await expireSession();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});
