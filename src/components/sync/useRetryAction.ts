import { useRetrySync } from '../../hooks/useSync';
import type { BannerAction } from '../ui';

export function useRetryAction(): BannerAction {
  const retrySync = useRetrySync();
  return { label: 'Retry', isLoading: retrySync.isPending, onPress: retrySync.mutate };
}
