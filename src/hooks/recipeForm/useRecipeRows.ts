import { useMemo, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import {
  getRowText,
  parseIngredientRow,
  parseStepRow,
  type FormRow,
} from '../../schemas/recipeFormRows';
import type { RowPosition, RowSection } from '../../utils/recipeRows';

/** `line` edits a new ingredient as one line of text. */
export type RowField = 'line' | 'name' | 'quantityText' | 'unitText' | 'note' | 'text';

export interface RowRemoval {
  row: FormRow;
  index: number;
}

export interface RowActions {
  getRow: (position: RowPosition) => FormRow;
  openRow: (position: RowPosition, field: RowField) => void;
  closeRow: () => void;
  /** Appends a blank row and opens it. */
  addBlankRow: (section: RowSection) => void;
  appendRow: (section: RowSection, text: string) => void;
  /** Converts the row if `target` is in the other section. */
  moveRow: (source: RowPosition, target: RowPosition) => void;
  moveToOtherSection: (position: RowPosition) => void;
  removeRow: (position: RowPosition) => void;
  undoRemoval: (removal: RowRemoval) => void;
}

export interface RecipeRows {
  rowIds: Record<RowSection, string[]>;
  /** The row whose editor is open, and the field that had focus when it opened. */
  activeRow: { rowId: string; field: RowField } | null;
  /** The last removal, until a row opens or closes. */
  removal: RowRemoval | null;
  actions: RowActions;
}

/** `rowIds` and `actions` keep their identity while rows open and close. */
export function useRecipeRows(
  { control, getValues, trigger }: UseFormReturn<RecipeFormValues>,
  language: string
): RecipeRows {
  const {
    fields: ingredients,
    insert: insertIngredient,
    move: moveIngredient,
    remove: removeIngredient,
  } = useFieldArray({ control, name: 'ingredients' });
  const {
    fields: steps,
    insert: insertStep,
    move: moveStep,
    remove: removeStep,
  } = useFieldArray({ control, name: 'steps' });
  const [activeRow, setActiveRow] = useState<RecipeRows['activeRow']>(null);
  const [removal, setRemoval] = useState<RowRemoval | null>(null);

  const actions = useMemo<RowActions>(() => {
    function getRow({ section, index }: RowPosition): FormRow {
      return getValues(`${section}.${index}`);
    }

    function parseRow(section: RowSection, text: string): FormRow {
      return section === 'steps'
        ? parseStepRow(text, language)
        : parseIngredientRow(text, language);
    }

    function insertRow(row: FormRow, index: number): void {
      if ('text' in row) insertStep(index, row, { shouldFocus: false });
      else insertIngredient(index, row, { shouldFocus: false });
    }

    function deleteRow({ section, index }: RowPosition): void {
      if (section === 'steps') removeStep(index);
      else removeIngredient(index);
    }

    function moveRow(source: RowPosition, target: RowPosition): void {
      if (source.section !== target.section) {
        insertRow(parseRow(target.section, getRowText(getRow(source))), target.index);
        deleteRow(source);
      } else if (source.section === 'steps') {
        moveStep(source.index, target.index);
      } else {
        moveIngredient(source.index, target.index);
      }
    }

    /** Also deletes a row that was left blank, and validates the others. */
    function activateRow(nextRow: RecipeRows['activeRow']): void {
      for (const section of ['ingredients', 'steps'] as const) {
        const index = getValues(section).findIndex(
          (row) => row.rowId !== nextRow?.rowId && getRowText(row) === ''
        );
        if (index >= 0) deleteRow({ section, index });
      }
      setActiveRow(nextRow);
      setRemoval(null);
      void trigger(['ingredients', 'steps']);
    }

    function addBlankRow(section: RowSection): void {
      const row = parseRow(section, '');
      insertRow(row, getValues(section).length);
      activateRow({ rowId: row.rowId, field: section === 'steps' ? 'text' : 'line' });
    }

    return {
      getRow,
      openRow: (position, field) => activateRow({ rowId: getRow(position).rowId, field }),
      closeRow: () => activateRow(null),
      addBlankRow,
      appendRow: (section, text) => insertRow(parseRow(section, text), getValues(section).length),
      moveRow,
      moveToOtherSection(position) {
        const section = position.section === 'steps' ? 'ingredients' : 'steps';
        if (getRowText(getRow(position)) === '') addBlankRow(section);
        else moveRow(position, { section, index: getValues(section).length });
      },
      removeRow(position) {
        const row = getRow(position);
        setRemoval(getRowText(row) === '' ? null : { row, index: position.index });
        deleteRow(position);
      },
      undoRemoval({ row, index }) {
        insertRow(row, index);
        activateRow(null);
      },
    };
  }, [
    getValues,
    trigger,
    language,
    insertIngredient,
    moveIngredient,
    removeIngredient,
    insertStep,
    moveStep,
    removeStep,
  ]);

  const rowIds = useMemo(
    () => ({
      ingredients: ingredients.map((row) => row.rowId),
      steps: steps.map((row) => row.rowId),
    }),
    [ingredients, steps]
  );
  return { rowIds, activeRow, removal, actions };
}
