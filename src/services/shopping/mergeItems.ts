import { capitalizeText, getFoodKey, isContainerUnit } from '../../parser';
import type { ShoppingItem, ShoppingRow } from '../../types/shopping';
import { groupByKey, type NonEmptyArray } from '../../utils/groupByKey';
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

function isPluralCount({ quantity, unit }: ShoppingItem): boolean {
  return unit === null && quantity !== null && quantity > 1;
}

function listDistinctTexts(texts: (string | null)[]): string[] {
  return [...new Set(texts.filter((text) => text !== null))];
}

function createRow(key: string, items: NonEmptyArray<ShoppingItem>): ShoppingRow {
  const isChecked = items.every((item) => item.isChecked);
  const displayedItems = items.filter((item) => item.isChecked === isChecked);
  const { name, language } = items.find(isPluralCount) ?? items[0];
  return {
    key,
    name: capitalizeText(name),
    language,
    isChecked,
    amountText: formatTotalAmount(displayedItems, language),
    notes: listDistinctTexts(displayedItems.map(getProductNote)),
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
