import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isOffline?: boolean;
  message?: string;
  isRetrying?: boolean;
}

export function ErrorState({
  onRetry,
  isOffline = false,
  message = isOffline
    ? 'This needs a connection. Your cookbook still works without one.'
    : 'This didn’t load. Please try again.',
  isRetrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      drawing={isOffline ? 'offline' : 'brokenEgg'}
      title={isOffline ? 'Offline — try again' : 'Something went wrong'}
      message={message}
    >
      <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
