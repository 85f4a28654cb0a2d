import type { ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { QueryResult } from '@/hooks/use-paged-list';
import { toApiError } from '@/store/api';

import { QueryState } from './query-state';

interface QueryScreenProps<Data> {
  query: QueryResult<Data>;
  title?: string;
  skeleton: ReactNode;
  notFound: ReactNode;
  /** Renders the whole screen, with its own header and footer. */
  children: (data: Data) => ReactNode;
}

/** A `QueryState` for a screen whose header or footer depends on the data. */
export function QueryScreen<Data>({ title, ...stateProps }: QueryScreenProps<Data>): ReactNode {
  const { currentData, error } = stateProps.query;
  if (currentData !== undefined && toApiError(error).status !== 404) {
    return stateProps.children(currentData);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryState {...stateProps} />
    </Screen>
  );
}
