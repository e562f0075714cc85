import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorReason } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../theme';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  formatError?: (error: Error) => string;
  children: (data: Data) => ReactNode;
}

/**
 * Renders the data of `query`, or its loading, offline or error state. A failed refetch hides
 * `children` without unmounting them, so that their forms keep the user's input.
 */
export function QueryContent<Data>({
  query,
  formatError = getErrorMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={72} />
        <Skeleton height={72} />
        <Skeleton height={120} />
      </SkeletonGroup>
    );
  }
  const isOffline = hasErrorReason(query.error, 'offline');
  return (
    <>
      {query.isError && (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? undefined : formatError(query.error)}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      )}
      {query.data !== undefined && (
        <View style={query.isError ? styles.hidden : styles.content}>{children(query.data)}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  hidden: { display: 'none' },
});
