import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { ListScroller } from '../../hooks/recipeForm/useListScroller';
import type { RecipeRows } from '../../hooks/recipeForm/useRecipeRows';
import { createThemedStyles, radius, spacing } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { getDragPositions, type RowPosition, type RowSection } from '../../utils/recipeRows';
import { AddButton, Text } from '../ui';
import { EditableRow } from './EditableRow';
import { SECTIONS } from './sections';

export interface RowListItem {
  key: string;
  /** Null for the separator between the sections. */
  position: RowPosition | null;
}

interface RowListProps extends Pick<RecipeRows, 'rowIds' | 'actions'> {
  header: ReactNode;
  language: string;
  scroller: ListScroller<RowListItem>;
}

const SEPARATOR_ITEM: RowListItem = { key: 'separator', position: null };
/** Greater than the scroll view's threshold, so that a swipe scrolls unless a row is held. */
const DRAG_ACTIVATION_DISTANCE = 11;

/** Both sections share one virtualized list, so that a row can be dragged from one to the other. */
export const RowList = memo(function RowList({
  header,
  language,
  rowIds,
  actions,
  scroller,
}: RowListProps): ReactElement {
  const styles = useStyles();
  const { viewportRef, listProps, scrollIntoView } = scroller;

  function createItems(section: RowSection): RowListItem[] {
    return rowIds[section].map((key, index) => ({ key, position: { section, index } }));
  }

  function handleDragEnd(drag: DragEndParams<RowListItem>): void {
    if (drag.from === drag.to) return;
    const { source, target } = getDragPositions(drag, rowIds.ingredients.length);
    actions.moveRow(source, target);
  }

  function renderAddButton(section: RowSection): ReactElement {
    const { rowName, maxRowCount } = SECTIONS[section];
    const isFull = rowIds[section].length >= maxRowCount;
    return (
      <AddButton
        label={isFull ? `Limit of ${maxRowCount} reached` : `Add ${rowName}`}
        isDisabled={isFull}
        onPress={() => actions.addBlankRow(section)}
        style={styles.addButton}
      />
    );
  }

  function renderItem({
    item: { key, position },
    drag,
    isActive,
  }: RenderItemParams<RowListItem>): ReactElement {
    if (!position) {
      return (
        <>
          {renderAddButton('ingredients')}
          <Text role="heading" variant="heading" style={styles.heading}>
            Steps
          </Text>
        </>
      );
    }
    const rowCount = rowIds[position.section].length;
    const isLast = position.index === rowCount - 1;
    return (
      <View
        style={[
          styles.row,
          position.index === 0 && styles.firstRow,
          isLast && styles.lastRow,
          isActive && styles.draggedRow,
        ]}
      >
        <EditableRow
          rowId={key}
          position={position}
          rowCount={rowCount}
          language={language}
          actions={actions}
          scrollIntoView={scrollIntoView}
          onDragStart={drag}
        />
        {!isLast && <View style={styles.divider} />}
      </View>
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.list}>
      <DraggableFlatList
        {...listProps}
        data={[...createItems('ingredients'), SEPARATOR_ITEM, ...createItems('steps')]}
        keyExtractor={(item) => item.key}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <View style={styles.header}>{header}</View>
            <Text role="heading" variant="heading" style={styles.heading}>
              Ingredients
            </Text>
          </>
        }
        ListFooterComponent={renderAddButton('steps')}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={() => playHaptic('selection')}
        onPlaceholderIndexChange={() => playHaptic('selection')}
        onDragEnd={handleDragEnd}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    list: { flex: 1 },
    content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
    header: { gap: spacing.md },
    heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
    row: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.lg,
      borderBottomRightRadius: radius.lg,
    },
    draggedRow: { backgroundColor: colors.highlight },
    divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
    addButton: { marginTop: spacing.sm },
  })
);
