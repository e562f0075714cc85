import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useShoppingActions } from '../../hooks/shopping/useShoppingActions';
import { useShoppingRows } from '../../hooks/shopping/useShoppingRows';
import { groupRowsByAisle } from '../../services/shopping/aisles';
import { spacing } from '../../theme';
import type { ShoppingSection } from '../../types/shopping';
import { ListGroup, QueryFallback } from '../ui';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSkeleton, EmptyChecklist } from './EmptyChecklist';
import { RowDetailsSheet } from './RowDetailsSheet';

interface ChecklistProps {
  householdId: string | null;
  header: ReactElement;
}

/** The rows of one list by aisle. A checked row keeps its position, so a second tap reverts it. */
export function Checklist({ householdId, header }: ChecklistProps): ReactElement {
  const rowsQuery = useShoppingRows(householdId);
  const rows = rowsQuery.data ?? [];
  const { saveItems, setRowChecked, removeWithUndo } = useShoppingActions(householdId);
  const [selectedRowKey, setSelectedRowKey] = useState<string | null>(null);
  const selectedRow = rows.find(({ key }) => key === selectedRowKey);
  // Another member can remove the row. Its sheet must not reopen when that food is added again.
  if (selectedRowKey !== null && selectedRow === undefined) setSelectedRowKey(null);

  function renderSection({ item: section }: { item: ShoppingSection }): ReactElement {
    return (
      <ListGroup title={section.title}>
        {section.rows.map((row) => (
          <ChecklistRow
            key={row.key}
            row={row}
            onChange={setRowChecked}
            onOpenDetails={setSelectedRowKey}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <FlatList
        data={groupRowsByAisle(rows)}
        keyExtractor={(section) => section.title}
        renderItem={renderSection}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryFallback query={rowsQuery} skeleton={<ChecklistSkeleton />}>
            <EmptyChecklist />
          </QueryFallback>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedRow && (
        <RowDetailsSheet
          row={selectedRow}
          onSave={saveItems}
          onRemove={({ items, name }) => removeWithUndo(items, `${name} removed`)}
          onClose={() => setSelectedRowKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
