import { capitalizeText, getFoodKey, isContainerUnit, joinNotes } from '../../parser';
import type { ShoppingItem, ShoppingRow } from '../../types/shopping';
import { groupByKey, type NonEmptyArray } from '../../utils/groupByKey';
import { findUpperBound, splitNote } from '../../utils/ingredientNotes';
import { parseLanguageTag } from '../../utils/languageTags';
import { formatTotalAmount } from './totalAmount';

/** Includes the language, because French "raisins" are not English "raisins". */
function getRowKey({ name, language }: ShoppingItem): string {
  return `${parseLanguageTag(language).languageCode}:${getFoodKey(name, language)}`;
}

/** Omits a recipe's preparation note ("diced"), but not one that describes the product. */
function getProductNote({ note, unit, recipeId, isEdited }: ShoppingItem): string | null {
  const describesProduct =
    recipeId === null || isEdited || isContainerUnit(unit) || /\p{N}/u.test(note ?? '');
  return describesProduct ? note : null;
}

/** The range of one item, such as "2-3 cloves", would contradict the total of several. */
function removeRange(item: ShoppingItem): ShoppingItem {
  const parts = splitNote(item.note).filter(
    (part) => findUpperBound(part, item, item.language) === null
  );
  return { ...item, note: joinNotes(...parts) };
}

function isPluralCount({ quantity, unit }: ShoppingItem): boolean {
  return unit === null && quantity !== null && quantity > 1;
}

function listDistinctTexts(texts: (string | null)[]): string[] {
  return [...new Set(texts.filter((text) => text !== null))];
}

function createRow(key: string, items: NonEmptyArray<ShoppingItem>): ShoppingRow {
  const isChecked = items.every((item) => item.isChecked);
  const displayedItems = items.filter((item) => item.isChecked === isChecked);
  const noteItems = displayedItems.length > 1 ? displayedItems.map(removeRange) : displayedItems;
  const { name, language } = items.find(isPluralCount) ?? items[0];
  return {
    key,
    name: capitalizeText(name),
    language,
    isChecked,
    amountText: formatTotalAmount(displayedItems, language),
    notes: listDistinctTexts(noteItems.map(getProductNote)),
    recipeTitles: listDistinctTexts(displayedItems.map((item) => item.recipeTitle)),
    items,
  };
}

/** Merges `items` into one row per food, sorted by name. */
export function mergeItems(items: ShoppingItem[]): ShoppingRow[] {
  return [...groupByKey(items, getRowKey)]
    .map(([key, rowItems]) => createRow(key, rowItems))
    .sort((first, second) => first.name.localeCompare(second.name));
}
