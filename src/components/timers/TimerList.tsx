import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimerGroups } from '../../hooks/timers/useTimers';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { Timer } from '../../types/cooking';
import { openRecipe } from '../../utils/navigation';
import { EmptyState, Icon, Text, Touchable } from '../ui';
import { TimerCard } from './TimerCard';
import { TimerPermissionBanner } from './TimerPermissionBanner';

export function TimerList(): ReactElement {
  const { finishedTimers, unfinishedTimers } = useTimerGroups();
  const timers = [...finishedTimers, ...unfinishedTimers];
  if (timers.length === 0) {
    return (
      <EmptyState
        drawing="timer"
        title="No timers running"
        message="Open a recipe and tap a step that has a time."
      />
    );
  }
  return (
    <>
      <TimerPermissionBanner />
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} header={<RecipeLink timer={timer} />} />
      ))}
    </>
  );
}

function RecipeLink({ timer }: { timer: Timer }): ReactElement {
  return (
    <Touchable onPress={() => openRecipe({ id: timer.recipeId })} style={styles.link}>
      <View style={styles.linkText}>
        <Text variant="label" numberOfLines={2}>
          {timer.label}
        </Text>
        <Text numberOfLines={2}>{timer.instruction}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  linkText: { flex: 1 },
});
