import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import type { RecipeFormValues } from '../schemas/recipeForm';
import {
  formatIngredientRow,
  parseIngredientRow,
  parseStepRow,
  type IngredientRow,
  type StepRow,
} from '../schemas/recipeFormRows';
import type { RowPosition, RowSection } from '../utils/recipeRows';

type Row = IngredientRow | StepRow;

/** `line` edits a new ingredient as one line of text. */
export type RowField = 'line' | 'name' | 'quantityText' | 'unitText' | 'note' | 'text';

export interface RecipeRows {
  rowIds: Record<RowSection, string[]>;
  /** The row whose editor is open, and the field that had focus when it opened. */
  activeRow: { rowId: string; field: RowField } | null;
  /** The text of the row that `undoRemoval` restores. */
  removedRowText: string | null;
  openRow(position: RowPosition, field: RowField): void;
  closeRow(): void;
  /** Appends a blank row and opens it. */
  addBlankRow(section: RowSection): void;
  appendRow(section: RowSection, text: string): void;
  /** Converts the row if `target` is in the other section. */
  moveRow(source: RowPosition, target: RowPosition): void;
  moveToOtherSection(position: RowPosition): void;
  removeRow(position: RowPosition): void;
  undoRemoval(): void;
}

const SECTIONS = ['ingredients', 'steps'] as const;

export function useRecipeRows(
  { control, getValues }: UseFormReturn<RecipeFormValues>,
  language: string
): RecipeRows {
  const fieldArrays = {
    ingredients: useFieldArray({ control, name: 'ingredients' }),
    steps: useFieldArray({ control, name: 'steps' }),
  };
  const [activeRow, setActiveRow] = useState<RecipeRows['activeRow']>(null);
  const [removal, setRemoval] = useState<{ row: Row; index: number } | null>(null);

  function getRow({ section, index }: RowPosition): Row {
    return getValues(`${section}.${index}`);
  }

  function parseRow(section: RowSection, text: string): Row {
    return section === 'steps' ? parseStepRow(text, language) : parseIngredientRow(text, language);
  }

  function insertRow(row: Row, index: number): void {
    if ('text' in row) fieldArrays.steps.insert(index, row, { shouldFocus: false });
    else fieldArrays.ingredients.insert(index, row, { shouldFocus: false });
  }

  function moveRow(source: RowPosition, target: RowPosition): void {
    if (source.section === target.section) {
      fieldArrays[source.section].move(source.index, target.index);
    } else {
      insertRow(parseRow(target.section, getRowText(getRow(source))), target.index);
      fieldArrays[source.section].remove(source.index);
    }
  }

  /** Also removes the previously active row if it was left blank. */
  function activateRow(nextRow: RecipeRows['activeRow']): void {
    for (const section of SECTIONS) {
      const blankIndex = getValues(section).findIndex(
        (row) =>
          row.rowId === activeRow?.rowId && row.rowId !== nextRow?.rowId && getRowText(row) === ''
      );
      if (blankIndex >= 0) fieldArrays[section].remove(blankIndex);
    }
    setActiveRow(nextRow);
    setRemoval(null);
  }

  return {
    rowIds: {
      ingredients: fieldArrays.ingredients.fields.map((row) => row.rowId),
      steps: fieldArrays.steps.fields.map((row) => row.rowId),
    },
    activeRow,
    removedRowText: removal && getRowText(removal.row),
    openRow: (position, field) => activateRow({ rowId: getRow(position).rowId, field }),
    closeRow: () => activateRow(null),
    addBlankRow(section) {
      const row = parseRow(section, '');
      insertRow(row, getValues(section).length);
      activateRow({ rowId: row.rowId, field: section === 'steps' ? 'text' : 'line' });
    },
    appendRow: (section, text) => insertRow(parseRow(section, text), getValues(section).length),
    moveRow,
    moveToOtherSection(position) {
      const section = position.section === 'steps' ? 'ingredients' : 'steps';
      moveRow(position, { section, index: getValues(section).length });
    },
    removeRow(position) {
      setRemoval({ row: getRow(position), index: position.index });
      fieldArrays[position.section].remove(position.index);
    },
    undoRemoval() {
      if (removal) insertRow(removal.row, removal.index);
      activateRow(null);
    },
  };
}

function getRowText(row: Row): string {
  return 'text' in row ? row.text.trim() : formatIngredientRow(row);
}
