import { createContext, useContext, type ReactElement } from 'react';
import type { RecipeRows } from '../../hooks/recipeForm/useRecipeRows';
import { CollapsedRow } from './CollapsedRow';
import { RowEditor, type RowEditorProps } from './RowEditor';

/** As a prop of the list, the active row would render every cell again when a row opens or closes. */
export const ActiveRowContext = createContext<RecipeRows['activeRow']>(null);

interface EditableRowProps extends Omit<RowEditorProps, 'focusedField'> {
  rowId: string;
  onDragStart: () => void;
}

export function EditableRow({
  rowId,
  onDragStart,
  ...editorProps
}: EditableRowProps): ReactElement {
  const activeRow = useContext(ActiveRowContext);
  if (activeRow?.rowId === rowId) {
    return <RowEditor {...editorProps} focusedField={activeRow.field} />;
  }

  const { position, rowCount, language, actions } = editorProps;
  return (
    <CollapsedRow
      {...position}
      isLast={position.index === rowCount - 1}
      language={language}
      actions={actions}
      onDragStart={onDragStart}
    />
  );
}
