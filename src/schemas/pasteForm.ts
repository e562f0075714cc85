import { z } from 'zod';
import { LIMITS } from '../utils/limits';
import { createTextSchema } from './text';

const URL_PATTERN = /^https?:\/\/\S+$/i;

export const pasteFormSchema = z.object({
  text: createTextSchema('text', LIMITS.transcriptLength)
    .min(1, 'Paste or type a recipe first.')
    .refine(
      (text) => !URL_PATTERN.test(text),
      'That’s a link. Open it, copy the recipe itself, and paste that here.'
    ),
});
