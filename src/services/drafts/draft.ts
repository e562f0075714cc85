import { parseTranscript } from '../../parser';
import {
  BLANK_FORM_VALUES,
  createFormValues,
  type RecipeFormValues,
} from '../../schemas/recipeForm';
import { getRowText } from '../../schemas/recipeFormRows';
import type { Draft } from '../../types/draft';
import { createId } from '../../utils/ids';
import { mergeDictation } from './mergeDictation';

export function createBlankDraft(
  options: Pick<Draft, 'source' | 'language' | 'householdId'>
): Draft {
  return { ...options, id: createId(), transcript: '', formValues: null, addedPhrases: [] };
}

export function isBlankDraft({ transcript, formValues }: Draft): boolean {
  const { ingredients, steps, tags, ...scalars } = formValues ?? BLANK_FORM_VALUES;
  const rowTexts = [...ingredients, ...steps].map(getRowText);
  return ![transcript, ...Object.values(scalars), ...tags, ...rowTexts].some(Boolean);
}

export function getDraftFormValues({ transcript, language, formValues }: Draft): RecipeFormValues {
  if (formValues) return formValues;
  if (transcript === '') return BLANK_FORM_VALUES;
  return createFormValues(parseTranscript(transcript, language), language);
}

/** `transcript` continues that of `draft`. The user's changes to the card are kept. */
export function extendDraft(draft: Draft, transcript: string): Draft {
  const { formValues, language } = draft;
  if (!formValues) return { ...draft, transcript };

  const base = parseTranscript(draft.transcript, language);
  const next = parseTranscript(transcript, language);
  return { ...draft, transcript, formValues: mergeDictation(formValues, base, next, language) };
}
