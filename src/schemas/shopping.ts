import { z } from 'zod';
import { splitItemList } from '../parser';
import { LIMITS } from '../utils/limits';
import { countCodePoints } from '../utils/text';

interface TypedItemsValues {
  text: string;
}

const MAX_TEXT_LENGTH = 2000;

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
      .refine((text) => splitItemList(text, language).length > 0, 'Type an item, like “2 lemons”.')
      .refine(
        (text) =>
          splitItemList(text, language).every(
            (line) => countCodePoints(line) <= LIMITS.ingredientNameLength
          ),
        `An item can have up to ${LIMITS.ingredientNameLength} characters. Put commas between items.`
      ),
  });
}
