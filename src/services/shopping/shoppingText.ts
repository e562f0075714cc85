import type { ShoppingRow } from '../../types/shopping';
import { groupRowsByAisle } from './aisles';

/** Formats `row` as "Eggs: 6 (large)". */
export function formatRowText({ name, amountText, notes }: ShoppingRow): string {
  const text = amountText === '' ? name : `${name}: ${amountText}`;
  return notes.length === 0 ? text : `${text} (${notes.join('; ')})`;
}

/** Formats the unchecked `rows` as plain text, grouped by aisle. */
export function formatShoppingText(rows: ShoppingRow[]): string {
  const paragraphs = groupRowsByAisle(rows.filter((row) => !row.isChecked)).map((section) =>
    [section.title, ...section.rows.map((row) => `- ${formatRowText(row)}`)].join('\n')
  );
  return ['Shopping list', ...paragraphs].join('\n\n');
}
