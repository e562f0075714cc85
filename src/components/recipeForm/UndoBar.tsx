import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowRemoval } from '../../hooks/recipeForm/useRecipeRows';
import { getRowText } from '../../schemas/recipeFormRows';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

interface UndoBarProps {
  removal: RowRemoval;
  onUndo: (removal: RowRemoval) => void;
}

export function UndoBar({ removal, onUndo }: UndoBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Text numberOfLines={1} style={styles.text}>
        Removed “{getRowText(removal.row)}”
      </Text>
      <Button label="Undo" variant="secondary" size="small" onPress={() => onUndo(removal)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.sm },
  text: { flex: 1 },
});
