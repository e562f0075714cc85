import { parseFallbackRecipe } from './fallback/parseFallbackRecipe';
import { finalizeRecipe, keepUnparsedText, limitIngredient } from './finalizeRecipe';
import { getLexicon, isFullyParsedLanguage, UNDETERMINED_LANGUAGE } from './languages';
import { parseSpokenRecipe } from './spoken/parseSpokenRecipe';
import { findTimerSeconds } from './spoken/timers';
import { mergeNumbers } from './terms/numbers';
import { readTerms, readWords } from './terms/readTerms';
import type { ParsedIngredient, ParsedRecipe } from './types';
import { readIngredientLine, readUnit } from './written/ingredientLine';
import { splitLines } from './written/lines';
import { parseWrittenRecipe } from './written/parseWrittenRecipe';

export { getFoodGroup, isTapWater } from './foods/foodGroup';
export { findStepIngredients, getFoodKey } from './foods/matching';
export { formatAmount, formatQuantity, formatUnit } from './format/amounts';
export { formatIngredientLine, formatRecipeText } from './format/recipeText';
export { getRecognitionHints, isFullyParsedLanguage } from './languages';
export { detectLanguage } from './languages/detectLanguage';
export { capitalizeText, joinNotes, splitText } from './text';
export type { ParsedIngredient, ParsedRecipe, ParsedStep, Span } from './types';
export { isContainerUnit, isMetricUnit, UNIT_IDS, type UnitId } from './units';
export { splitItemList } from './written/itemList';

/** Turns dictated or written text in `language` (a BCP 47 tag) into a card. Never throws. */
export function parseTranscript(transcript: string, language: string): ParsedRecipe {
  const lexicon = getLexicon(language);
  const parseRunningText = isFullyParsedLanguage(language)
    ? parseSpokenRecipe
    : parseFallbackRecipe;
  const draft =
    parseWrittenRecipe(transcript, lexicon) ??
    keepUnparsedText(parseRunningText(transcript, lexicon), transcript);
  return finalizeRecipe(draft, transcript, lexicon.labels);
}

/** Parses one written ingredient, such as "2 large lemons, juiced". A blank line has no name. */
export function parseIngredientLine(line: string, language: string): ParsedIngredient {
  const lexicon = getLexicon(language);
  const text = splitLines(line, lexicon)
    .map((item) => item.text)
    .join(' ');
  return limitIngredient(readIngredientLine(text, lexicon));
}

/** Returns the first duration in `stepText` that a cook would time, in seconds, or null. */
export function parseTimerSeconds(stepText: string, language: string): number | null {
  return findTimerSeconds(readTerms(stepText, getLexicon(language)));
}

/**
 * Parses "1.5", "1,5", "1 1/2" or "1½", and number words if `language` is given.
 * Returns null unless all of `text` is one number.
 */
export function parseQuantity(text: string, language = UNDETERMINED_LANGUAGE): number | null {
  const [first, ...rest] = mergeNumbers(readWords(text.trim(), getLexicon(language))).items;
  return first?.tags.number && first.note === null && rest.every(({ tags }) => tags.of)
    ? first.value
    : null;
}

/** Returns the `UnitId` for a unit word, the trimmed `text` for any other, or null if blank. */
export function parseUnit(text: string, language: string): string | null {
  return readUnit(text, getLexicon(language));
}
