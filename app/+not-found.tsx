import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../src/components/ui';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        drawing="brokenEgg"
        title="This page isn’t in the book"
        message="The link may be mistyped or out of date."
      >
        <Button label="Go to my cookbook" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
