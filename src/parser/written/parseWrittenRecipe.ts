import { LIMITS } from '../../utils/limits';
import type { Lexicon } from '../lexicon/types';
import { parseSpokenRecipe } from '../spoken/parseSpokenRecipe';
import { findTimerSeconds, isTimer } from '../spoken/timers';
import { readTerms } from '../terms/readTerms';
import { joinNotes } from '../text';
import type { ParsedIngredient, ParsedStep, RecipeDraft } from '../types';
import { readIngredientLine } from './ingredientLine';
import { isNestedLine, splitLines } from './lines';
import { findSections, type IngredientLine, type ItemLine } from './sections';
import { splitAtTimers, splitSentences } from './sentences';
import { readMarkedStep } from './timerMarks';

const MIN_UNMARKED_INGREDIENT_COUNT = 2;

/** Joins each line that continues a step (indented, or wrapped mid-sentence) to that step. */
function joinContinuationLines(lines: ItemLine[]): ItemLine[] {
  const items: ItemLine[] = [];
  for (const line of lines) {
    const previous = items.at(-1);
    const isNested = isNestedLine(line, previous);
    const isWrapped =
      /^[\p{Ll}\d]/u.test(line.text) &&
      /^\p{Lu}/u.test(previous?.text ?? '') &&
      !'.!?'.includes(previous?.text.at(-1) ?? '');
    if (previous && line.component === null && (isNested || (isWrapped && line.marker === null))) {
      previous.text += (isNested ? '\n' : ' ') + line.fullText;
    } else {
      items.push({ ...line });
    }
  }
  return items;
}

function readIngredients(
  { text, component, isInlineList }: IngredientLine,
  lexicon: Lexicon
): ParsedIngredient[] {
  const ingredients = isInlineList ? parseSpokenRecipe(text, lexicon).ingredients : [];
  if (ingredients.length > 0) return ingredients;
  const ingredient = readIngredientLine(text, lexicon);
  return [{ ...ingredient, note: joinNotes(ingredient.note, component) }];
}

/** Reads a list item as one step, and a paragraph or an item with two timers as several. */
export function readSteps(text: string, isListItem: boolean, lexicon: Lexicon): ParsedStep[] {
  const markedStep = readMarkedStep(text);
  if (markedStep) return [markedStep];
  const terms = readTerms(text, lexicon);
  const timerCount = terms.items.filter((_term, index) => isTimer(terms, index)).length;
  if (isListItem && timerCount <= 1) return [{ text, timerSeconds: findTimerSeconds(terms) }];
  return splitSentences(terms).flatMap((sentence) => splitAtTimers(text, sentence));
}

/** Reads the steps of a line, with its subheading before the first: "Sauce: Melt the butter." */
function readStepLine({ text, marker, component }: ItemLine, lexicon: Lexicon): ParsedStep[] {
  return readSteps(text, marker !== null, lexicon).map((step, index) =>
    component && index === 0 ? { ...step, text: `${component}: ${step.text}` } : step
  );
}

/** Parses a recipe that is laid out in lines, or returns null if `text` is running text. */
export function parseWrittenRecipe(text: string, lexicon: Lexicon): RecipeDraft | null {
  if (!/[\r\n]/.test(text)) return null;
  const { title, metadata, tags, hasLayout, ...lines } = findSections(
    splitLines(text, lexicon),
    lexicon
  );
  if (!hasLayout && lines.ingredients.length < MIN_UNMARKED_INGREDIENT_COUNT) return null;
  if (lines.ingredients.length + lines.steps.length === 0 && !lines.hasIngredientsHeading) {
    return null;
  }
  const steps = joinContinuationLines(lines.steps).flatMap((line) => readStepLine(line, lexicon));
  const overflow = lines.ingredients.splice(LIMITS.ingredientCount);
  const ingredients =
    lines.ingredients.length > 0 || lines.hasIngredientsHeading
      ? lines.ingredients.flatMap((line) => readIngredients(line, lexicon))
      : parseSpokenRecipe(steps.map((step) => step.text).join('\n'), lexicon).ingredients;
  const unusedSpans = [...lines.unused, ...overflow].map(({ start, end }) => ({ start, end }));
  return { title, ...metadata, tags, ingredients, steps, unusedSpans };
}
