import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ListGroup, ListRow, Text } from '../ui';

interface NameListProps {
  title: string;
  explanation: string;
  names: string[];
}

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 100;

export function NameList({ title, explanation, names }: NameListProps): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (names.length === 0) return null;
  const hiddenCount = names.length - rowCount;

  return (
    <View style={styles.list}>
      <View>
        <Text role="heading" variant="heading">{`${title} (${names.length})`}</Text>
        <Text variant="bodySmall" color="secondary">
          {explanation}
        </Text>
      </View>
      <ListGroup>
        {names.slice(0, rowCount).map((name, index) => (
          <ListRow key={index} label={name} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
            icon="chevron-down"
            trailing={null}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
