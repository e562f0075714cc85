import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTints } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { EMPTY_STATE_DRAWINGS, LineDrawing, Text } from '../ui';

const BENEFITS = [
  {
    drawing: 'microphone',
    tint: 'pink',
    title: 'No limits',
    description: 'Dictate and keep as many recipes as you like.',
  },
  {
    drawing: 'calendar',
    tint: 'green',
    title: 'The weekly planner',
    description: 'Put dishes on days, or shuffle the week.',
  },
  {
    drawing: 'household',
    tint: 'blue',
    title: 'Your own household',
    description: `One cookbook and plan for up to ${LIMITS.householdMemberCount} people. They join free.`,
  },
] as const;

export function BenefitList(): ReactElement {
  const tints = useTints();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ drawing, tint, title, description }) => (
        <View key={title} style={styles.benefit}>
          <View aria-hidden style={[styles.drawing, { backgroundColor: tints[tint] }]}>
            <LineDrawing drawing={EMPTY_STATE_DRAWINGS[drawing]} size={52} />
          </View>
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="bodySmall" color="secondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  drawing: { padding: spacing.xs, borderRadius: radius.lg },
  text: { flex: 1 },
});
