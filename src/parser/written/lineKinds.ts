import { isEdible, isMeasure, isNoun } from '../terms/predicates';
import { isCapitalized, type TagPredicate } from '../terms/term';
import type { TermList } from '../terms/termList';
import type { Line } from './lines';

export type Section = 'ingredients' | 'steps' | 'unused';

const MAX_HEADING_WORD_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 14;
const MAX_UNQUANTIFIED_WORD_COUNT = 6;
const SENTENCE_END = /[.!。]$/;
const URL_LINE = /^(?:https?:\/\/|www\.)\S+$/;
/** The buttons with which a web page scales a recipe: "1x 2x 3x". */
const SCALE_BUTTONS_LINE = /^(?:[\d½./]{1,3}x ?)+$/i;

function hasTag(terms: TermList, predicate: TagPredicate): boolean {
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
  return first.notesCue && !hasTag(words, isMeasure) ? 'unused' : null;
}

/** Whether `line` is a link or a control that was copied along with a web page. */
export function isPageControl(line: Line, words: TermList): boolean {
  if (line.marker !== null || line.indent > 0) return false;
  const hasLabel = words.getTags(0).pageControl && !hasTag(words, isNoun);
  return hasLabel || URL_LINE.test(line.text) || SCALE_BUTTONS_LINE.test(line.text);
}

/** "Nutrition: 250 calories" */
export function isLabelledNote(line: Line, terms: TermList): boolean {
  const isNote = terms.getTags(0).notesCue && terms.getTerm(1).text === ':';
  return isNote && line.marker === null && line.indent === 0;
}

/** Whether `line` names one component of the dish: "For the sauce:", "Filling". */
export function isSubheading(line: Line, words: TermList, nextLine: Line | undefined): boolean {
  if (line.marker !== null) return line.marker === 'heading';
  if (!nextLine || words.length > MAX_HEADING_WORD_COUNT) return false;
  if (line.text.endsWith(':')) return !hasTag(words, (tags) => tags.duration);
  if (hasTag(words, isMeasure) || SENTENCE_END.test(line.text)) return false;
  const isComponent = words.items.every(({ tags }) => tags.component || tags.definite);
  // A food before the first numbered step is the last ingredient.
  const isFood = hasTag(words, (tags) => tags.food || tags.unknown) && !words.getTags(0).verb;
  const headsList = nextLine.marker === 'bullet' || (nextLine.marker === 'number' && !isFood);
  const isLabel =
    isCapitalized(words.getTerm(0)) && (isComponent || headsList) && !words.getTags(0).seasoning;
  return words.getTags(0).for || isLabel;
}

/** Whether `words` are a greeting or a sign-off of a message: "love you xx". */
function isSmallTalk(words: TermList): boolean {
  const isAboutCooking = hasTag(words, (tags) => tags.verb || isNoun(tags) || isMeasure(tags));
  return !isAboutCooking && hasTag(words, (tags) => tags.discourse || tags.subject || tags.aside);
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
  if (line.marker === null && isSmallTalk(words)) return 'unused';
  const isSentence = hasTag(words, (tags) => tags.verb || tags.duration);
  const hasSteps = earlier.steps.length > 0;
  const isShort = words.length <= MAX_UNQUANTIFIED_WORD_COUNT;
  const endsSentence = SENTENCE_END.test(line.text);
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
