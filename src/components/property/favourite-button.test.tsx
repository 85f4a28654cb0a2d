import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderWithProviders } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FavouriteButton } from './favourite-button';

const SAVE = { name: 'Save to favourites' };
const REMOVE = { name: 'Remove from favourites' };
const button = <FavouriteButton propertyId="property-1" />;

function renderSignedIn() {
  return renderWithProviders(button, { user: buildUser() });
}

beforeEach(() => {
  apiMock.onGet('/favourite-ids').reply(200, { propertyIds: [] });
  apiMock.onPut('/favourites/property-1').reply(204);
  apiMock.onDelete('/favourites/property-1').reply(204);
});

describe('FavouriteButton', () => {
  it('fills the heart before the server responds', async () => {
    apiMock.onPut('/favourites/property-1').reply(createDeferredReply().handler);
    renderSignedIn();

    fireEvent.press(screen.getByRole('button', SAVE));

    expect(await screen.findByRole('button', REMOVE)).toBeOnTheScreen();
  });

  it('rolls back when saving fails', async () => {
    apiMock.onPut('/favourites/property-1').reply(500);
    renderSignedIn();

    fireEvent.press(screen.getByRole('button', SAVE));
    await screen.findByText(/Something went wrong/);

    expect(screen.getByRole('button', SAVE)).toBeOnTheScreen();
  });

  it('removes a saved property', async () => {
    apiMock.onGet('/favourite-ids').reply(200, { propertyIds: ['property-1'] });
    renderSignedIn();

    fireEvent.press(await screen.findByRole('button', REMOVE));

    await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
  });

  it('sends the second of two rapid taps after the first completes', async () => {
    const saveReply = createDeferredReply();
    apiMock.onPut('/favourites/property-1').reply(saveReply.handler);
    renderSignedIn();

    fireEvent.press(screen.getByRole('button', SAVE));
    fireEvent.press(screen.getByRole('button', REMOVE));
    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
    expect(apiMock.history.delete).toHaveLength(0);

    await saveReply.sendReply(204);
    await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
  });

  it('keeps a saved heart when an older list of ids arrives later', async () => {
    const idsReply = createDeferredReply();
    apiMock.onGet('/favourite-ids').reply(idsReply.handler);
    const { store } = renderSignedIn();
    fireEvent.press(screen.getByRole('button', SAVE));
    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));

    await idsReply.sendReply(200, { propertyIds: [] });
    await waitFor(() => expect(store.getState().favourites).toEqual({}));

    expect(screen.getByRole('button', REMOVE)).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', () => {
    renderWithProviders(button);

    fireEvent.press(screen.getByRole('button', SAVE));

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it('saves the property after sign-in', async () => {
    const { completeSignIn } = renderWithProviders(button);
    fireEvent.press(screen.getByRole('button', SAVE));

    await completeSignIn();

    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  });
});
