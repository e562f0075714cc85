import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Header, QueryFallback, Screen, Skeleton, SkeletonGroup } from '../ui';

interface FormFallbackProps {
  title: string;
  query: UseQueryResult;
  missingMessage: string;
}

/** The loading, error and not-found states of a form whose `query` has no data. */
export function FormFallback({ title, query, missingMessage }: FormFallbackProps): ReactElement {
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} skeleton={<FormSkeleton />}>
        <EmptyState drawing="cookbook" title="Nothing here" message={missingMessage}>
          <Button label="Open cookbook" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </QueryFallback>
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={240} />
      <Skeleton height={160} />
    </SkeletonGroup>
  );
}
