import { z } from 'zod';
import { parseIngredientLine, splitItemList } from '../parser';
import { LIMITS } from '../utils/limits';
import { countCodePoints } from '../utils/text';

interface TypedItemsValues {
  text: string;
}

interface ItemEditValues {
  lines: string[];
}

const MAX_TEXT_LENGTH = 2000;
const MISSING_ITEM_MESSAGE = 'Type an item, like “2 lemons”.';

export function createTypedItemsSchema(
  language: string
): z.ZodType<TypedItemsValues, TypedItemsValues> {
  return z.object({
    text: z
      .string()
      .max(MAX_TEXT_LENGTH, {
        error: `That’s too much at once. Add up to ${MAX_TEXT_LENGTH} characters at a time.`,
        abort: true,
      })
      .refine((text) => splitItemList(text, language).length > 0, MISSING_ITEM_MESSAGE)
      .refine(
        (text) =>
          splitItemList(text, language).every(
            (line) => countCodePoints(line) <= LIMITS.ingredientNameLength
          ),
        `An item can have up to ${LIMITS.ingredientNameLength} characters. Put commas between items.`
      ),
  });
}

/** A recipe's note can make one of `initialLines` longer than a typed item, which raises the limit. */
export function createItemEditSchema(
  language: string,
  initialLines: string[]
): z.ZodType<ItemEditValues, ItemEditValues> {
  const maxLength = Math.max(LIMITS.ingredientNameLength, ...initialLines.map(countCodePoints));
  const lineSchema = z
    .string()
    .refine((line) => countCodePoints(line) <= maxLength, {
      error: `This item can have up to ${maxLength} characters.`,
      abort: true,
    })
    .refine((line) => parseIngredientLine(line, language).name !== '', MISSING_ITEM_MESSAGE);
  return z.object({ lines: z.array(lineSchema) });
}
