import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '../ui';

interface FormFallbackProps {
  title: string;
  query: UseQueryResult;
  missingMessage: string;
}

/** The loading, error and not-found states of a form whose `query` has no data. */
export function FormFallback({ title, query, missingMessage }: FormFallbackProps): ReactElement {
  return (
    <Screen header={<Header title={title} />}>
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton height={240} />
          <Skeleton height={160} />
        </SkeletonGroup>
      )}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState drawing="cookbook" title="Nothing here" message={missingMessage}>
          <Button label="Open cookbook" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
