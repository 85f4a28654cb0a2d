import { apiMock } from '@test/api-mock';
import { buildPropertyCard } from '@test/builders/property-card';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { FavouritesScreen } from './favourites-screen';

describe('FavouritesScreen', () => {
  it('offers sign-in to a signed-out user', () => {
    renderScreen(FavouritesScreen);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('points to Search when nothing is saved', async () => {
    apiMock.onGet('/favourites').reply(200, { items: [] });
    renderScreen(FavouritesScreen, { user: buildUser() });

    fireEvent.press(await screen.findByRole('button', { name: 'Find a place' }));

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
  });

  it('drops a property when its heart is cleared', async () => {
    apiMock
      .onGet('/favourites')
      .reply(() => [
        200,
        { items: apiMock.history.delete.length > 0 ? [] : [buildPropertyCard()] },
      ]);
    apiMock.onGet('/favourite-ids').reply(200, { propertyIds: ['property-1'] });
    apiMock.onDelete('/favourites/property-1').reply(204);
    renderScreen(FavouritesScreen, { user: buildUser() });

    fireEvent.press(await screen.findByRole('button', { name: 'Remove from favourites' }));

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});
