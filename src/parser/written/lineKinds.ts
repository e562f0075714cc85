import type { Tags } from '../lexicon/tags';
import { isEdible } from '../terms/predicates';
import type { TermList } from '../terms/termList';
import type { Line } from './lines';

export type Section = 'ingredients' | 'steps' | 'unused';

const MAX_HEADING_WORD_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 14;
const MAX_UNQUANTIFIED_WORD_COUNT = 6;

function hasTag(terms: TermList, predicate: (tags: Tags) => boolean): boolean {
  return terms.items.some(({ tags }) => predicate(tags));
}

/** Returns the section that `line` heads, such as "Ingredients for 4:", or null. */
export function readHeading(line: Line, words: TermList): Section | null {
  if (line.marker === 'bullet' || line.marker === 'number') return null;
  const first = words.getTags(words.getTags(0).definite ? 1 : 0);
  const isShort = words.length <= MAX_HEADING_WORD_COUNT;
  if (!isShort || hasTag(words, (tags) => tags.duration)) return null;
  const hasItems = !line.text.endsWith(':') && hasTag(words, (tags) => tags.food);
  if (first.listCue && !hasItems) return 'ingredients';
  if (words.length > 2) return null;
  if (first.methodCue || (first.stepLabel && words.getTags(1).digits)) return 'steps';
  return first.notesCue ? 'unused' : null;
}

/** Whether `line` names one component of the dish: "For the sauce:". */
export function isSubheading(line: Line, words: TermList): boolean {
  if (line.marker !== null) return line.marker === 'heading';
  const isLabel =
    line.text.endsWith(':') || (words.getTags(0).for && !hasTag(words, (tags) => tags.amount));
  return isLabel && words.length <= MAX_HEADING_WORD_COUNT;
}

/** Whether a line under the ingredients heading starts a method that has no heading. */
export function startsMethod(line: Line, words: TermList): boolean {
  if (line.marker === 'bullet' || !hasTag(words, (tags) => tags.verb)) return false;
  return line.marker === 'number' || words.getTags(0).verb || line.text.endsWith('.');
}

export function isTitleLine(line: Line, words: TermList): boolean {
  if (line.marker === 'heading') return true;
  const first = words.getTerm(0);
  const isIngredient = first.tags.amount && (first.unit !== null || first.tags.digits);
  return line.marker === null && !isIngredient && words.length <= MAX_TITLE_WORD_COUNT;
}

/** Infers the section of a line that is under no heading, given the lines before it. */
export function inferSection(
  line: Line,
  words: TermList,
  earlier: Record<Section, Line[]>
): Section {
  const isSentence = hasTag(words, (tags) => tags.verb || tags.duration);
  const hasSteps = earlier.steps.length > 0;
  const isShort = words.length <= MAX_UNQUANTIFIED_WORD_COUNT;
  const endsSentence = /[.!。]$/.test(line.text);
  const first = words.getTags(0);
  const isQuantified = first.amount && !first.indefinite;
  const isInstruction = isSentence && (hasSteps || endsSentence);
  if (first.listCue || (isQuantified && !isInstruction)) return 'ingredients';
  if (isSentence || line.marker === 'number' || hasSteps) return 'steps';
  const isItem = line.marker === 'bullet' || hasTag(words, (tags) => tags.amount || isEdible(tags));
  if (isItem && (isShort || !endsSentence)) return 'ingredients';
  if (earlier.ingredients.length === 0) return 'unused';
  return isShort && !endsSentence ? 'ingredients' : 'steps';
}
