import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { RowActions } from '../../hooks/recipeForm/useRecipeRows';
import {
  formatIngredientRow,
  formatRowAmount,
  getRowTimerSeconds,
} from '../../schemas/recipeFormRows';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { RowPosition } from '../../utils/recipeRows';
import { IngredientSummary } from '../recipe/IngredientSummary';
import { Icon, Touchable } from '../ui';
import { FieldErrors } from './FieldErrors';
import { getRowFieldPaths, SECTIONS } from './sections';
import { StepSummary } from './StepSummary';

interface CollapsedRowProps extends RowPosition {
  isLast: boolean;
  language: string;
  actions: RowActions;
  onDragStart: () => void;
}

interface AccessibilityAction {
  name: string;
  label: string;
  announcement: string;
  perform: () => void;
}

/** A swipe that starts on the handle within this delay scrolls the list. */
const HANDLE_DELAY_MS = 100;

/** Reads its values without subscribing, because they change only while the editor replaces it. */
export const CollapsedRow = memo(function CollapsedRow({
  section,
  index,
  isLast,
  language,
  actions,
  onDragStart,
}: CollapsedRowProps): ReactElement {
  const position = { section, index };
  const row = actions.getRow(position);
  const isStep = 'text' in row;
  const accessibilityActions = getAccessibilityActions(actions, position, isLast);

  function performAction(actionName: string): void {
    const action = accessibilityActions.find(({ name }) => name === actionName);
    if (!action) return;
    action.perform();
    AccessibilityInfo.announceForAccessibility(action.announcement);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={
          isStep
            ? `Step ${index + 1}: ${row.text}`
            : `Ingredient ${index + 1}: ${formatIngredientRow(row)}`
        }
        accessibilityActions={accessibilityActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => performAction(event.nativeEvent.actionName)}
        onPress={() => actions.openRow(position, isStep ? 'text' : 'name')}
        onLongPress={onDragStart}
        style={styles.content}
      >
        {isStep ? (
          <StepSummary
            index={index}
            text={row.text}
            timerSeconds={getRowTimerSeconds(row, language)}
          />
        ) : (
          <IngredientSummary
            name={row.name}
            note={row.note}
            amount={formatRowAmount(row)}
            onAmountPress={() => actions.openRow(position, 'quantityText')}
          />
        )}
        <FieldErrors names={getRowFieldPaths(position)} />
      </Touchable>
      <Touchable
        aria-hidden
        testID="drag-handle"
        delayLongPress={HANDLE_DELAY_MS}
        onLongPress={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" color="secondary" />
      </Touchable>
    </View>
  );
});

function getAccessibilityActions(
  actions: RowActions,
  position: RowPosition,
  isLast: boolean
): AccessibilityAction[] {
  const { section, index } = position;
  const reorderActions = [
    { name: 'moveUp', label: 'Move up', targetIndex: index - 1, isAvailable: index > 0 },
    { name: 'moveDown', label: 'Move down', targetIndex: index + 1, isAvailable: !isLast },
  ]
    .filter(({ isAvailable }) => isAvailable)
    .map(({ name, label, targetIndex }) => ({
      name,
      label,
      announcement: `Moved to position ${targetIndex + 1}`,
      perform: () => actions.moveRow(position, { section, index: targetIndex }),
    }));

  return [
    ...reorderActions,
    {
      name: 'moveToOtherSection',
      label: SECTIONS[section].moveLabel,
      announcement: 'Moved',
      perform: () => actions.moveToOtherSection(position),
    },
    {
      name: 'remove',
      label: 'Remove',
      announcement: 'Removed',
      perform: () => actions.removeRow(position),
    },
  ];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
