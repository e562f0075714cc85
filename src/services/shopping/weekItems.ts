import { getFoodKey } from '../../parser';
import type { CalendarDate } from '../../types/plan';
import type { ShoppingItem, ShoppingItemInput } from '../../types/shopping';
import { getCalendarDate, getWeekStart } from '../../utils/calendarDates';
import { groupByKey } from '../../utils/groupByKey';
import type { SqlExecutor } from '../database/database';
import { loadRecipe } from '../database/recipeRepository';
import { listShoppingItems } from '../database/shoppingRepository';
import { createDishItems, listPurchasableIngredients } from './recipeItems';
import { deleteItems, setItemsChecked, upsertItems } from './shoppingActions';
import { isAmountIncreased } from './shoppingRecordType';

export interface WeekAddition {
  /** The scope of both the plan and the list. */
  householdId: string | null;
  weekStart: CalendarDate;
  /** One id per plan entry, so a recipe can repeat. */
  recipeIds: string[];
  /** Whether to add the week's cleared items again, unchecked. */
  includesClearedItems?: boolean;
}

/** `alreadyCleared` means that nothing changed, and that cleared items were skipped. */
type AdditionOutcome = 'added' | 'updated' | 'alreadyListed' | 'alreadyCleared' | 'noIngredients';

/** `insufficient` means that the recipe now needs more, or another food. */
type ItemState = 'missing' | 'insufficient' | 'outdated' | 'current' | 'cleared';

const CONTENT_FIELDS = ['name', 'quantity', 'unit', 'note', 'recipeTitle'] as const;

/** Adds, updates and deletes the items of a week, so that they match its dishes. */
export async function addWeekItems(
  transaction: SqlExecutor,
  userId: string,
  addition: WeekAddition
): Promise<AdditionOutcome> {
  const { householdId, weekStart, includesClearedItems = false } = addition;
  const plannedItems = await createWeekItems(transaction, userId, addition);
  const plannedIds = new Set(plannedItems.map(({ id }) => id));
  const allItems = await listShoppingItems(transaction, householdId);
  const storedItems = allItems.filter((item) => item.weekStart === weekStart);
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));

  const itemsByState = groupByKey(plannedItems, (item) =>
    getItemState(item, storedItemsById.get(item.id))
  );
  const listItems = (state: ItemState): ShoppingItemInput[] => itemsByState.get(state) ?? [];
  const itemsToUncheck = [
    ...listItems('insufficient'),
    ...(includesClearedItems ? listItems('cleared') : []),
  ];
  // Resending a current item would restore it if another member has cleared it meanwhile.
  const itemsToUpsert = [...listItems('missing'), ...listItems('outdated'), ...itemsToUncheck];
  const obsoleteItems = storedItems.filter((item) => !plannedIds.has(item.id) && !item.isCleared);
  const expiredItems = allItems.filter((item) => item.weekStart !== weekStart && isExpired(item));

  await deleteItems(transaction, householdId, [...obsoleteItems, ...expiredItems]);
  await upsertItems(transaction, householdId, itemsToUpsert);
  await setItemsChecked(transaction, householdId, itemsToUncheck, false);

  if (itemsToUpsert.length + obsoleteItems.length > 0) {
    return storedItems.length === 0 ? 'added' : 'updated';
  }
  if (plannedItems.length === 0) return 'noIngredients';
  return itemsByState.has('cleared') ? 'alreadyCleared' : 'alreadyListed';
}

async function createWeekItems(
  executor: SqlExecutor,
  userId: string,
  { householdId, weekStart, recipeIds }: WeekAddition
): Promise<ShoppingItemInput[]> {
  const items: ShoppingItemInput[] = [];
  for (const [index, recipeId] of recipeIds.entries()) {
    const recipe = await loadRecipe(executor, recipeId);
    if (recipe === null) continue;
    const occurrenceIndex = recipeIds.slice(0, index).filter((id) => id === recipeId).length;
    const dish = { scopeId: householdId ?? userId, recipe, weekStart, occurrenceIndex };
    items.push(...createDishItems(dish, listPurchasableIngredients(recipe)));
  }
  return items;
}

function getItemState(item: ShoppingItemInput, storedItem: ShoppingItem | undefined): ItemState {
  if (storedItem === undefined) return 'missing';
  if (storedItem.isEdited) return storedItem.isCleared ? 'cleared' : 'current';

  const isSameFood =
    getFoodKey(storedItem.name, item.language) === getFoodKey(item.name, item.language);
  if (!isSameFood || isAmountIncreased(storedItem, item)) return 'insufficient';
  if (storedItem.isCleared) return 'cleared';
  return CONTENT_FIELDS.every((field) => storedItem[field] === item[field])
    ? 'current'
    : 'outdated';
}

/** A cleared item is needed only until the end of its week. */
function isExpired({ isCleared, weekStart }: ShoppingItem): boolean {
  return isCleared && weekStart !== null && weekStart < getWeekStart(getCalendarDate(new Date()));
}
