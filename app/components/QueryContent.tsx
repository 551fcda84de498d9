import type {ReactNode} from 'react';

import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

/** The part of a react-query result that `QueryContent` reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
