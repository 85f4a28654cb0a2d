import { apiMock } from '@test/api-mock';
import { buildPropertyCards } from '@test/builders/property-card';
import { buildUser } from '@test/builders/user';
import { renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ResultsScreen } from './results-screen';

const mockRenderedIds = new Set<string>();

// The profiler goes inside the card's own memo, so it reports any render of the card or its children.
jest.mock('@/components/search/result-card', () => {
  const { Profiler } = jest.requireActual('react');
  const { ResultCard } = jest.requireActual('@/components/search/result-card');
  function ProfiledCard(props: { property: { id: string } }) {
    return (
      <Profiler id={props.property.id} onRender={(id: string) => mockRenderedIds.add(id)}>
        <ResultCard.type {...props} />
      </Profiler>
    );
  }
  return { ResultCard: { ...ResultCard, type: ProfiledCard } };
});

async function renderThreeCards() {
  apiMock.onGet('/properties').reply(200, { items: buildPropertyCards(3) });
  apiMock.onGet('/favourite-ids').reply(200, { propertyIds: ['property-2'] });
  apiMock.onDelete('/favourites/property-2').reply(204);
  const { store } = renderScreen(ResultsScreen, { user: buildUser() });
  await screen.findByText('Place 3');
  await screen.findByLabelText('Remove from favourites');
  mockRenderedIds.clear();
  return store;
}

describe('ResultsScreen', () => {
  it('re-renders one card when a heart is tapped', async () => {
    const store = await renderThreeCards();

    fireEvent.press(screen.getByLabelText('Remove from favourites'));
    await waitFor(() => expect(store.getState().favourites).toEqual({}));

    expect([...mockRenderedIds]).toEqual(['property-2']);
  });

  it('re-renders one card when a compare box is tapped', async () => {
    await renderThreeCards();

    fireEvent.press(screen.getByLabelText('Compare Place 3'));
    await screen.findByText('1 of 3');

    expect([...mockRenderedIds]).toEqual(['property-3']);
  });
});
