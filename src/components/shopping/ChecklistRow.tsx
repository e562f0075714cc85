import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRowText } from '../../services/shopping/shoppingText';
import { spacing } from '../../theme';
import type { ShoppingRow } from '../../types/shopping';
import { Checkbox, IconButton, Text } from '../ui';

interface ChecklistRowProps {
  row: ShoppingRow;
  onChange: (row: ShoppingRow, isChecked: boolean) => void;
  onOpenDetails: (rowKey: string) => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  row,
  onChange,
  onOpenDetails,
}: ChecklistRowProps): ReactElement {
  const { name, amountText, notes, recipeTitles, isChecked } = row;
  const color = isChecked ? 'secondary' : 'ink';
  return (
    <View style={styles.row}>
      <Checkbox
        label={[formatRowText(row), ...recipeTitles].join(', for ')}
        isChecked={isChecked}
        onChange={(value) => onChange(row, value)}
        style={styles.checkbox}
      >
        <View style={styles.text}>
          <View style={styles.firstLine}>
            <Text
              variant="bodyLarge"
              color={color}
              style={[styles.name, isChecked && styles.checked]}
            >
              {name}
            </Text>
            {/* In the label typeface, "2 l" is indistinguishable from "21". */}
            <Text color={color} align="right" style={styles.amount}>
              {amountText}
            </Text>
          </View>
          {notes.length > 0 && (
            <Text variant="bodySmall" color={color}>
              {notes.join('; ')}
            </Text>
          )}
          {recipeTitles.length > 0 && (
            <Text variant="bodySmall" color="secondary" numberOfLines={2}>
              {recipeTitles.join(' · ')}
            </Text>
          )}
        </View>
      </Checkbox>
      <IconButton
        icon="ellipsis-vertical"
        label={`Details of ${name}`}
        color="secondary"
        onPress={() => onOpenDetails(row.key)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, gap: 12, minHeight: 56, paddingLeft: 12, paddingVertical: spacing.sm },
  text: { flex: 1 },
  // An amount that does not fit beside the name wraps below it.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
  amount: { flexShrink: 1, marginLeft: 'auto' },
  checked: { textDecorationLine: 'line-through' },
});
