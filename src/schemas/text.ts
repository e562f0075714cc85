import { z } from 'zod';
import { countCodePoints } from '../utils/text';

/** A trimmed string of at most `maxLength` code points. */
export function createTextSchema(fieldName: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      formatLengthMessage(fieldName, maxLength)
    );
}

export function formatLengthMessage(fieldName: string, maxLength: number): string {
  return `Shorten the ${fieldName} to ${maxLength.toLocaleString('en')} characters.`;
}
