import { z } from 'zod';
import { LIMITS } from '../utils/limits';
import { countCodePoints } from '../utils/text';

/** The server stores neither NUL nor lone surrogates. With the `u` flag, a pair does not match. */
export const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength && !text.match(UNSTORABLE_CHARACTERS));
}

const minutesSchema = z.int().min(0).max(LIMITS.durationMinutes).nullable();

export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-z\d]{1,8})*$/i);

/** Recipe content that the server accepts, without the ids of its rows. */
export const archivedContentSchema = z.object({
  title: createTextSchema(LIMITS.titleLength).regex(/\S/),
  servings: z.int().min(1).max(LIMITS.servings).nullable(),
  prepMin: minutesSchema,
  cookMin: minutesSchema,
  tags: z.array(createTextSchema(LIMITS.tagLength).regex(/\S/)).max(LIMITS.tagCount),
  transcript: createTextSchema(LIMITS.transcriptLength).nullable(),
  language: languageTagSchema,
  ingredients: z
    .array(
      z.object({
        quantity: z.number().min(0).max(LIMITS.quantity).nullable(),
        unit: createTextSchema(LIMITS.unitLength).nullable(),
        name: createTextSchema(LIMITS.ingredientNameLength).regex(/\S/),
        note: createTextSchema(LIMITS.ingredientNoteLength).nullable(),
      })
    )
    .max(LIMITS.ingredientCount),
  steps: z
    .array(
      z.object({
        text: createTextSchema(LIMITS.stepTextLength).regex(/\S/),
        timerSeconds: z.int().min(1).max(LIMITS.timerSeconds).nullable(),
      })
    )
    .max(LIMITS.stepCount),
});

export const FORMAT_VERSION = 1;

/** The `tellspoon` property of an exported recipe. */
export const exportExtensionSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: z.guid(),
  ownerId: z.guid(),
  scope: z.enum(['personal', 'household']),
  content: archivedContentSchema,
});

export type ArchivedContent = z.infer<typeof archivedContentSchema>;
export type ExportExtension = z.infer<typeof exportExtensionSchema>;
