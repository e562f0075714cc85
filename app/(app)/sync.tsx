import type { ReactElement } from 'react';
import { NoticeBanner } from '../../src/components/sync/NoticeBanner';
import { RejectedRecipeBanner } from '../../src/components/sync/RejectedRecipeBanner';
import { SyncStatusCard } from '../../src/components/sync/SyncStatusCard';
import { Banner, Button, Header, Screen } from '../../src/components/ui';
import {
  useNotices,
  useRejectedRecipes,
  useRetrySync,
  useSyncStatus,
} from '../../src/hooks/sync/useSync';
import { formatCount } from '../../src/utils/formatCount';

export default function SyncScreen(): ReactElement {
  const { failedPhotoCount } = useSyncStatus();
  const { data: rejectedRecipes = [] } = useRejectedRecipes();
  const { data: notices = [] } = useNotices();
  const syncMutation = useRetrySync();
  return (
    <Screen
      header={<Header title="Sync" />}
      footer={
        <Button
          label="Sync now"
          icon="sync-outline"
          isLoading={syncMutation.isPending}
          onPress={syncMutation.mutate}
        />
      }
    >
      <SyncStatusCard />
      {rejectedRecipes.map((recipe) => (
        <RejectedRecipeBanner key={recipe.id} recipe={recipe} title={recipe.title} />
      ))}
      {failedPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="image-outline"
          title={`${formatCount(failedPhotoCount, 'photo')} not uploaded`}
          message="Sync now to try again, or open the marked card in your cookbook to see why."
        />
      )}
      {notices.map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
    </Screen>
  );
}
