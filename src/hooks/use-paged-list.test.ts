import { apiMock } from '@test/api-mock';
import { renderHookWithProviders } from '@test/render';
import { act, waitFor } from '@testing-library/react-native';

import { useSearchPagesInfiniteQuery } from '@/store/api';

import { usePagedList } from './use-paged-list';

async function renderFirstPage(nextCursor?: string) {
  apiMock.onGet('/properties').replyOnce(200, { items: [{ id: 'a' }], nextCursor });
  const { result } = renderHookWithProviders(() =>
    usePagedList(useSearchPagesInfiniteQuery({ q: 'barka' })),
  );
  await waitFor(() => expect(result.current.currentData).toHaveLength(1));
  const scrollToEnd = () => act(async () => result.current.listProps.onEndReached());
  return { result, scrollToEnd };
}

test('appends the page of the next cursor', async () => {
  const { result, scrollToEnd } = await renderFirstPage('cursor-2');
  apiMock
    .onGet('/properties', { params: { q: 'barka', cursor: 'cursor-2' } })
    .reply(200, { items: [{ id: 'b' }] });

  await scrollToEnd();

  await waitFor(() => expect(result.current.currentData).toEqual([{ id: 'a' }, { id: 'b' }]));
});

test('requests nothing after the last page', async () => {
  const { scrollToEnd } = await renderFirstPage();

  await scrollToEnd();

  expect(apiMock.history.get).toHaveLength(1);
});

test('keeps the loaded items when the next page fails', async () => {
  const { result, scrollToEnd } = await renderFirstPage('cursor-2');
  apiMock.onGet('/properties').reply(500);

  await scrollToEnd();

  await waitFor(() => expect(result.current.error).toBeDefined());
  expect(result.current.currentData).toEqual([{ id: 'a' }]);
});
