import type { ReactElement } from 'react';
import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';
import type { ArchiveProgress } from '../../types/archive';
import { Button, ProgressBar, Text } from '../ui';
import { ArchiveCard } from './ArchiveCard';
import { ArchiveLayout } from './ArchiveLayout';

interface OperationProgressProps {
  progress: ArchiveProgress;
  onCancel: () => void;
}

const TITLES_BY_STAGE: Record<ArchiveProgress['stage'], string> = {
  exporting: 'Packing your recipes…',
  reading: 'Reading the file…',
  extractingPhotos: 'Unpacking photos…',
  saving: 'Adding recipes…',
};

export function OperationProgress({ progress, onCancel }: OperationProgressProps): ReactElement {
  const { stage, completedCount, totalCount } = progress;
  useScreenWakeLock();

  return (
    <ArchiveLayout
      announcement={TITLES_BY_STAGE[stage]}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ArchiveCard
        icon={stage === 'exporting' ? 'archive-outline' : 'download-outline'}
        title={TITLES_BY_STAGE[stage]}
        message="Stay on this screen until it’s done. If you cancel, nothing changes."
      >
        <ProgressBar label="Progress" value={completedCount} max={totalCount} />
        <Text variant="bodySmall" color="secondary">
          {`${completedCount} of ${totalCount}`}
        </Text>
      </ArchiveCard>
    </ArchiveLayout>
  );
}
