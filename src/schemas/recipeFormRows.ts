import {
  formatQuantity,
  formatUnit,
  parseIngredientLine,
  parseQuantity,
  parseTimerSeconds,
  parseUnit,
  type ParsedIngredient,
  type ParsedStep,
} from '../parser';
import { createId } from '../utils/ids';
import { LIMITS } from '../utils/limits';
import { removeSentenceEnd } from '../utils/text';

// A row's id is named `rowId`, because `useFieldArray` overwrites `id`.
export interface IngredientRow {
  rowId: string;
  quantityText: string;
  unitText: string;
  name: string;
  note: string;
  /** The values before any edit. Formatting rounds, so an unchanged text saves its initial value. */
  initial: Omit<ParsedIngredient, 'note'> & { quantityText: string; unitText: string };
}

export interface StepRow {
  rowId: string;
  text: string;
  initial: ParsedStep;
}

export type FormRow = IngredientRow | StepRow;

const BLANK_INGREDIENT: ParsedIngredient = { quantity: null, unit: null, name: '', note: null };

export function createIngredientRow(
  { id = createId(), quantity, unit, name, note }: ParsedIngredient & { id?: string },
  language: string
): IngredientRow {
  const quantityText = formatQuantity(quantity, unit, language);
  const unitText = formatUnit(unit, quantity, language);
  return {
    rowId: id,
    quantityText,
    unitText,
    name,
    note: note ?? '',
    initial: { quantity, unit, name, quantityText, unitText },
  };
}

export function createStepRow({
  id = createId(),
  text,
  timerSeconds,
}: ParsedStep & { id?: string }): StepRow {
  return { rowId: id, text, initial: { text, timerSeconds } };
}

/** The parser would truncate an overlong `line`, so it becomes the name and fails validation. */
export function parseIngredientRow(line: string, language: string): IngredientRow {
  const ingredient =
    line.length > LIMITS.ingredientNoteLength
      ? { ...BLANK_INGREDIENT, name: line }
      : parseIngredientLine(removeSentenceEnd(line), language);
  return createIngredientRow(ingredient, language);
}

export function parseStepRow(text: string, language: string): StepRow {
  return createStepRow({ text, timerSeconds: parseTimerSeconds(text, language) });
}

export function formatRowAmount(row: IngredientRow): string {
  return `${row.quantityText} ${row.unitText}`.trim();
}

/** Returns an empty string for a blank row. */
export function formatIngredientRow(row: IngredientRow): string {
  return [`${formatRowAmount(row)} ${row.name}`.trim(), row.note.trim()].filter(Boolean).join(', ');
}

export function getRowText(row: FormRow): string {
  return 'text' in row ? row.text.trim() : formatIngredientRow(row);
}

/** Like the parser, stores a range as its lower bound, with the whole range at the start of `note`. */
export function getRowIngredient(row: IngredientRow, language: string): ParsedIngredient {
  const { quantityText, unitText, name, note, initial } = row;
  const unit = unitText === initial.unitText ? initial.unit : parseUnit(unitText, language);
  const quantity =
    quantityText === initial.quantityText
      ? initial.quantity
      : parseQuantity(quantityText, language);
  const lowerBound = quantity === null ? parseLowerBound(quantityText, language) : null;
  if (lowerBound === null) return { quantity, unit, name, note: note || null };

  const rangeNote = [formatRowAmount(row), note].filter(Boolean).join(', ');
  return { quantity: lowerBound, unit, name, note: rangeNote };
}

/** Returns null unless `text` is an ascending range, such as "2-3". */
function parseLowerBound(text: string, language: string): number | null {
  const bounds = text.split(/[-–]/).map((boundText) => parseQuantity(boundText, language));
  const [lowerBound, upperBound] = bounds;
  const isRange = bounds.length === 2 && lowerBound && upperBound && lowerBound < upperBound;
  return isRange ? lowerBound : null;
}

/** The initial timer stays until an edit changes the duration that the text states. */
export function getRowTimerSeconds({ text, initial }: StepRow, language: string): number | null {
  if (text === initial.text) return initial.timerSeconds;
  const seconds = parseTimerSeconds(text, language);
  return seconds === parseTimerSeconds(initial.text, language) ? initial.timerSeconds : seconds;
}
