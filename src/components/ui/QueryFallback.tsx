import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: UseQueryResult;
  skeleton: ReactElement;
  /** The empty or not-found state. */
  children: ReactElement;
}

/** The error, loading or empty state of a local `query` that has no records to show. */
export function QueryFallback({ query, skeleton, children }: QueryFallbackProps): ReactElement {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return query.isPending || query.isPlaceholderData ? skeleton : children;
}
