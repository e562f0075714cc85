import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../types/archive';
import { Button } from '../ui';
import { ArchiveCard } from './ArchiveCard';
import { ArchiveLayout } from './ArchiveLayout';
import { formatContents } from './archiveMessages';
import { NameList } from './NameList';

interface ExportReportProps {
  result: ExportResult;
  onRetry: () => void;
  onClose: () => void;
}

const TITLE = 'Your zip is ready';

export function ExportReport({ result, onRetry, onClose }: ExportReportProps): ReactElement {
  const { archiveFiles } = useServices();
  const shareMutation = useMutation({
    mutationFn: () => archiveFiles.shareZipFile(result.uri),
    onError: showErrorToast,
  });

  return (
    <ArchiveLayout
      announcement={TITLE}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <ArchiveCard
        icon="checkmark-circle-outline"
        title={TITLE}
        message={`${result.fileName} holds ${formatContents(result)}. Save it somewhere safe: Tellspoon doesn’t keep it.`}
      >
        <Button
          label="Save or share"
          icon="share-outline"
          onPress={() => shareMutation.mutate()}
          isLoading={shareMutation.isPending}
        />
      </ArchiveCard>
      <NameList
        title="Photo not downloaded"
        explanation="These recipes are in the zip without their photo. Check your connection and export again."
        names={result.missingPhotoTitles}
      />
      {result.missingPhotoTitles.length > 0 && (
        <Button label="Export again" icon="refresh" variant="plain" onPress={onRetry} />
      )}
    </ArchiveLayout>
  );
}
