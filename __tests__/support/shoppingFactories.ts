import { parseIngredientLine } from '../../src/parser';
import type { ShoppingItem } from '../../src/types/shopping';
import { createId } from '../../src/utils/ids';

/** Builds an item from an ingredient line, such as "2 leeks". */
export function buildShoppingItem(
  line: string,
  overrides: Partial<ShoppingItem> = {}
): ShoppingItem {
  const language = overrides.language ?? 'en-US';
  return {
    ...parseIngredientLine(line, language),
    id: createId(),
    language,
    householdId: null,
    recipeId: null,
    recipeTitle: null,
    weekStart: null,
    isChecked: false,
    isCleared: false,
    isEdited: false,
    createdAt: '2027-02-08T10:00:00Z',
    ...overrides,
  };
}
