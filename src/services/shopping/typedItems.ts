import { getFoodGroup, parseIngredientLine, splitItemList } from '../../parser';
import type { ShoppingItemInput } from '../../types/shopping';
import { createId } from '../../utils/ids';

/**
 * Parses `text` into new items. A line is read in `preferredLanguage`, unless only one of
 * `fallbackLanguages` knows its food.
 */
export function parseTypedItems(
  text: string,
  preferredLanguage: string,
  fallbackLanguages: string[]
): ShoppingItemInput[] {
  const languages = [...new Set([preferredLanguage, ...fallbackLanguages])];
  return splitItemList(text, preferredLanguage).map((line) => {
    const language =
      languages.find((candidate) => getFoodGroup(line, candidate) !== null) ?? preferredLanguage;
    return {
      ...parseIngredientLine(line, language),
      id: createId(),
      language,
      recipeId: null,
      recipeTitle: null,
      weekStart: null,
      isCleared: false,
      isEdited: false,
      createdAt: new Date().toISOString(),
    };
  });
}
