import { useCountUnreadMessagesQuery } from '@/store/api';

import { useIsSignedIn } from './use-current-user';

export function useUnreadMessageCount(): number {
  const { count } = useCountUnreadMessagesQuery(undefined, {
    skip: !useIsSignedIn(),
    // The tab navigator calls this hook, and must not re-render for every refetch.
    selectFromResult: ({ currentData }) => ({ count: currentData?.count ?? 0 }),
  });
  return count;
}
