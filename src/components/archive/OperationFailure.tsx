import type { ReactElement } from 'react';
import { Button, EmptyState } from '../ui';
import { ArchiveLayout } from './ArchiveLayout';
import { getArchiveErrorMessage } from './archiveMessages';

interface OperationFailureProps {
  title: string;
  error: Error;
  retryLabel: string;
  onRetry: () => void;
  onClose: () => void;
}

export function OperationFailure({
  title,
  error,
  retryLabel,
  onRetry,
  onClose,
}: OperationFailureProps): ReactElement {
  return (
    <ArchiveLayout announcement={title}>
      <EmptyState drawing="brokenEgg" title={title} message={getArchiveErrorMessage(error)}>
        <Button label={retryLabel} onPress={onRetry} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </EmptyState>
    </ArchiveLayout>
  );
}
