import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../src/components/ui';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        drawing="brokenEgg"
        title="Page not found"
        message="That page isn’t in the book. The link may be mistyped or out of date."
      >
        <Button label="Go to my cookbook" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
