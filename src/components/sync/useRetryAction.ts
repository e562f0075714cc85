import { useRetrySync } from '../../hooks/sync/useSync';
import type { BannerAction } from '../ui';

export function useRetryAction(): BannerAction {
  const syncMutation = useRetrySync();
  return { label: 'Retry', isLoading: syncMutation.isPending, onPress: syncMutation.mutate };
}
