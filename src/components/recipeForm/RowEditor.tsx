import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasurableView } from '../../hooks/recipeForm/useListScroller';
import type { RowActions, RowField } from '../../hooks/recipeForm/useRecipeRows';
import { spacing } from '../../theme';
import type { RowPosition } from '../../utils/recipeRows';
import { Button, IconButton } from '../ui';
import { FieldErrors } from './FieldErrors';
import { IngredientFields, IngredientLineField, StepFields } from './RowFields';
import { getRowFieldPaths, SECTIONS } from './sections';

export interface RowEditorProps {
  position: RowPosition;
  /** The number of rows in the section. */
  rowCount: number;
  focusedField: RowField;
  language: string;
  actions: RowActions;
  scrollIntoView: (view: MeasurableView | null) => void;
}

export function RowEditor({
  position,
  rowCount,
  focusedField,
  language,
  actions,
  scrollIntoView,
}: RowEditorProps): ReactElement {
  const viewRef = useRef<View>(null);
  const { section, index } = position;
  const { rowName, moveLabel, maxRowCount } = SECTIONS[section];

  function handleLineSubmit(isBlank: boolean): void {
    if (isBlank || rowCount >= maxRowCount) actions.closeRow();
    else actions.addBlankRow(section);
  }

  function renderFields(): ReactElement {
    if (section === 'steps') return <StepFields index={index} language={language} />;
    if (focusedField === 'line') {
      return <IngredientLineField index={index} language={language} onSubmit={handleLineSubmit} />;
    }
    return (
      <IngredientFields index={index} focusedField={focusedField} onSubmit={actions.closeRow} />
    );
  }

  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)} style={styles.editor}>
      {renderFields()}
      <FieldErrors names={getRowFieldPaths(position)} />
      <View style={styles.actions}>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Remove ${rowName}`}
          onPress={() => actions.removeRow(position)}
        />
        <Button
          label={moveLabel}
          variant="plain"
          size="small"
          onPress={() => actions.moveToOtherSection(position)}
          style={styles.moveButton}
        />
        <IconButton icon="checkmark" variant="primary" label="Done" onPress={actions.closeRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
  moveButton: { flex: 1, paddingHorizontal: 0 },
});
