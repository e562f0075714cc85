import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShoppingActions } from '../../hooks/shopping/useShoppingActions';
import { useShoppingRows } from '../../hooks/shopping/useShoppingRows';
import { spacing } from '../../theme';
import { Button, ProgressBar, Text } from '../ui';

export function ChecklistProgress({
  householdId,
}: {
  householdId: string | null;
}): ReactElement | null {
  const { data: rows = [] } = useShoppingRows(householdId);
  const { removeWithUndo } = useShoppingActions(householdId);
  if (rows.length === 0) return null;

  const checkedItems = rows.flatMap((row) => row.items).filter((item) => item.isChecked);
  const uncheckedRowCount = rows.filter((row) => !row.isChecked).length;
  const isComplete = uncheckedRowCount === 0;
  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <Text variant="bodySmall">
          {isComplete ? 'All done!' : `${uncheckedRowCount} left to buy`}
        </Text>
        <ProgressBar
          label="Items checked off"
          value={rows.length - uncheckedRowCount}
          max={rows.length}
          color={isComplete ? 'success' : 'ink'}
        />
      </View>
      <Button
        label="Clear checked"
        variant={isComplete ? 'primary' : 'secondary'}
        size="small"
        isDisabled={checkedItems.length === 0}
        onPress={() => removeWithUndo(checkedItems, 'Checked items cleared')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  button: { maxWidth: '60%' },
});
