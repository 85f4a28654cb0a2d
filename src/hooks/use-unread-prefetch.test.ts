import { apiMock } from '@test/api-mock';
import { buildConversation } from '@test/builders/chat';
import { renderHookWithProviders } from '@test/render';
import { waitFor } from '@testing-library/react-native';

import { useConversationPagesInfiniteQuery } from '@/store/api';

import { useUnreadPrefetch } from './use-unread-prefetch';

test('loads the history of unread conversations only', async () => {
  const items = [
    buildConversation({ id: 'read' }),
    buildConversation({ id: 'unread', unreadCount: 1 }),
  ];
  apiMock.onGet('/conversations').reply(200, { items });

  renderHookWithProviders(() => {
    useConversationPagesInfiniteQuery();
    useUnreadPrefetch();
  });

  const expectedUrls = ['/conversations', '/conversations/unread/messages'];
  await waitFor(() => expect(apiMock.history.get.map(({ url }) => url)).toEqual(expectedUrls));
});
