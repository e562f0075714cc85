import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPaid, useQuotaUsage, useReachedLimit } from '../../hooks/billing/useEntitlements';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { MIN_TOUCH_SIZE } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { openPaywall } from '../../utils/paywall';
import { Badge, Touchable } from '../ui';

export function RecipeQuotaCounter(): ReactElement | null {
  const isPaid = useIsPaid();
  const reachedLimit = useReachedLimit('add');
  const { data: usage } = useQuotaUsage();
  const { hasSynced } = useSyncStatus();
  if (isPaid || !usage || !hasSynced) return null;
  return (
    <Touchable
      aria-label={`${usage.recipeCount} of ${LIMITS.freeRecipeCount} free recipes`}
      onPress={() => openPaywall(reachedLimit ?? undefined)}
      style={styles.touchTarget}
    >
      <Badge
        label={`${usage.recipeCount}/${LIMITS.freeRecipeCount}`}
        tone={reachedLimit ? 'warning' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
