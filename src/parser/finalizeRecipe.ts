import { LIMITS } from '../utils/limits';
import type { Labels } from './lexicon/types';
import { capitalizeText, joinNotes, splitText } from './text';
import type { ParsedIngredient, ParsedRecipe, ParsedStep, RecipeDraft, Span } from './types';

const CLOCK_TIME = /(?<![\d:])\d{1,2}:\d\d(?![\d:])/g;
const QUANTITY_PRECISION = 1e6;
/** Enough steps of the greatest length to hold a whole transcript. */
const RESERVED_STEP_COUNT = (2 * LIMITS.transcriptLength) / LIMITS.stepTextLength + 10;

function truncateText(text: string, maxLength: number): string {
  return splitText(text.slice(0, 2 * maxLength + 2), maxLength)[0] ?? '';
}

function keepInRange(value: number | null, minimum: number, maximum: number): number | null {
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

/** Moves whatever exceeds the limits of the name and the quantity into the note. */
export function limitIngredient({
  quantity,
  unit,
  name,
  note,
}: ParsedIngredient): ParsedIngredient {
  const [limitedName = '', ...nameOverflow] = splitText(name, LIMITS.ingredientNameLength);
  const rounded = quantity && Math.round(quantity * QUANTITY_PRECISION) / QUANTITY_PRECISION;
  const limitedQuantity = keepInRange(rounded, 1 / QUANTITY_PRECISION, LIMITS.quantity);
  const quantityOverflow = quantity !== null && limitedQuantity === null ? String(quantity) : null;
  const fullNote = joinNotes(quantityOverflow, nameOverflow.join(' '), note);
  return {
    quantity: limitedQuantity,
    unit,
    name: limitedName,
    note: fullNote && truncateText(fullNote, LIMITS.ingredientNoteLength),
  };
}

function splitLongStep({ text, timerSeconds }: ParsedStep): ParsedStep[] {
  return splitText(text, LIMITS.stepTextLength).map((chunk, index) => ({
    text: chunk,
    timerSeconds: index === 0 ? keepInRange(timerSeconds, 1, LIMITS.timerSeconds) : null,
  }));
}

/** Splits long steps, and joins the last steps if there are too many, so that no text is lost. */
function limitSteps(steps: ParsedStep[]): ParsedStep[] {
  const shortSteps = steps.flatMap(splitLongStep);
  if (shortSteps.length <= LIMITS.stepCount) return shortSteps;
  const overflow = shortSteps.splice(LIMITS.stepCount - RESERVED_STEP_COUNT);
  const text = overflow.map((step) => step.text).join(' ');
  return [...shortSteps, ...splitLongStep({ text, timerSeconds: null })].slice(0, LIMITS.stepCount);
}

/** Names a recipe whose cook named no dish after its first ingredients or its first words. */
function createDefaultTitle(
  ingredients: ParsedIngredient[],
  steps: ParsedStep[],
  labels: Labels
): string {
  const names = ingredients.slice(0, 2).map(({ name }) => name);
  const firstSentence = steps[0]?.text.split(/[.!?。]\s|[.!?。]$|\n/, 1)[0]?.trim();
  return capitalizeText(names.join(` ${labels.and} `) || firstSentence || labels.untitled);
}

/** Sorts `spans`, and merges those that overlap or have only one character between them. */
function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of [...spans].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && span.start <= previous.end + 1) previous.end = Math.max(previous.end, span.end);
    else if (span.end > span.start) merged.push({ ...span });
  }
  return merged;
}

/** Makes all of `source` one step if `draft` has neither ingredients nor steps. */
export function keepUnparsedText(draft: RecipeDraft, source: string): RecipeDraft {
  const text = source.trim();
  if (draft.ingredients.length > 0 || draft.steps.length > 0 || text === '') return draft;
  return { ...draft, steps: [{ text, timerSeconds: null }], unusedSpans: [] };
}

/** Fills the fields that `draft` lacks, and brings every field within the product limits. */
export function finalizeRecipe(draft: RecipeDraft, source: string, labels: Labels): ParsedRecipe {
  const ingredients = draft.ingredients.slice(0, LIMITS.ingredientCount).map(limitIngredient);
  const steps = limitSteps(draft.steps);
  const title = draft.title.trim() || createDefaultTitle(ingredients, steps, labels);
  const tags = draft.tags.filter(Boolean).map((tag) => truncateText(tag, LIMITS.tagLength));
  return {
    title: truncateText(title, LIMITS.titleLength),
    servings: keepInRange(draft.servings, 1, LIMITS.servings),
    prepMin: keepInRange(draft.prepMin, 0, LIMITS.durationMinutes),
    cookMin: keepInRange(draft.cookMin, 0, LIMITS.durationMinutes),
    tags: [...new Set(tags)].slice(0, LIMITS.tagCount),
    ingredients,
    steps,
    unusedSpans: mergeSpans(draft.unusedSpans),
    clockTimeSpans: Array.from(source.matchAll(CLOCK_TIME), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
    })),
  };
}
