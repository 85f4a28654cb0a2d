import { apiMock } from '@test/api-mock';
import { PROPERTY_PATH } from '@test/booking-api-mock';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewsScreen } from './reviews-screen';

jest.useFakeTimers();

function buildReview(authorName: string) {
  return {
    id: `review-${authorName}`,
    authorName,
    stars: 5,
    text: 'A lovely garden.',
    createdAt: '2027-03-01T08:00:00Z',
  };
}

function renderReviews() {
  apiMock
    .onGet(`${PROPERTY_PATH}/reviews`)
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [buildReview('Noor')] }
        : { items: [buildReview('Ahmed')], nextCursor: 'page-2' },
    ]);
  renderScreen(ReviewsScreen, { user: buildUser(), params: { propertyId: 'property-1' } });
}

test('the end of the list loads the next page', async () => {
  renderReviews();

  fireEvent(await screen.findByText('Ahmed'), 'endReached');

  expect(await screen.findByText('Noor')).toBeOnTheScreen();
});

test('reporting opens a complaint about the review', async () => {
  renderReviews();

  fireEvent.press(await screen.findByRole('button', { name: 'Report the review by Ahmed' }));

  expect(getCurrentRoute()).toEqual({
    name: 'NewTicket',
    params: { category: 'complaint', review: buildReview('Ahmed') },
  });
});
