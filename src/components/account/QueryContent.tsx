import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorReason } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { ErrorState, Skeleton, SkeletonGroup } from '../ui';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  formatError?: (error: Error) => string;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. An error hides cached data. */
export function QueryContent<Data>({
  query,
  formatError = getErrorMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    const isOffline = hasErrorReason(query.error, 'offline');
    return (
      <ErrorState
        isOffline={isOffline}
        message={isOffline ? undefined : formatError(query.error)}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  if (query.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={72} />
        <Skeleton height={72} />
        <Skeleton height={120} />
      </SkeletonGroup>
    );
  }
  return children(query.data);
}
