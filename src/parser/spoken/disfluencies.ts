import type { Tags } from '../lexicon/tags';
import { isAdjective, isEdible, isMeasure, isPause } from '../terms/predicates';
import {
  getTags,
  getTerm,
  hasTerm,
  skipBackward,
  skipForward,
  updateTerm,
  type Term,
} from '../terms/term';

/** The most words between a retraction and the new value: "no, that's too much, half a cup". */
const MAX_EXPLANATION_LENGTH = 6;

/** A discourse marker is a filler only between commas: "and, like, two eggs". */
function isFiller(terms: Term[], index: number, tags: Tags): boolean {
  if (!tags.discourse || tags.correction || tags.sequence) return tags.filler;
  return (
    tags.filler || (getTags(terms, index - 1).punctuation && isPause(getTags(terms, index + 1)))
  );
}

/** Removes each filler with the commas that set it off. */
export function removeFillers(terms: Term[]): Term[] {
  const result: Term[] = [];
  let followsFiller = false;
  terms.forEach((term, index) => {
    const isClosingComma = followsFiller && isPause(term.tags);
    followsFiller = isFiller(terms, index, term.tags);
    if (!followsFiller) {
      if (!isClosingComma) result.push(term);
      return;
    }
    const before = getTags(result, result.length - 2);
    const interruptsPhrase =
      before.preposition || before.and || before.sequence || before.amount || before.verb;
    const isNeedless = interruptsPhrase || getTags(terms, index + 1).sentenceEnd;
    if (isNeedless && isPause(getTags(result, result.length - 1))) result.pop();
  });
  return result;
}

function isCorrectionPadding(tags: Tags): boolean {
  return tags.correction || tags.punctuation || tags.discourse || tags.or;
}

function isNameWord(tags: Tags): boolean {
  return isEdible(tags) || isAdjective(tags) || tags.of || tags.unknown || tags.servingsNoun;
}

function isExplanationWord(tags: Tags): boolean {
  return !isMeasure(tags) && !isEdible(tags) && !tags.reminder && !tags.sequence && !tags.and;
}

function listFoodKeys(terms: Term[]): string[] {
  return terms.filter(({ tags }) => isEdible(tags)).flatMap(({ key }) => key.split(' '));
}

/** Returns `replacement`, with the unit of `retracted` if it is a bare number. */
function replaceMeasure(retracted: Term, replacement: Term): Term {
  const { separator, tags, unit, text, value } = retracted;
  const isBareNumber = replacement.tags.amount && replacement.unit === null;
  const unitText = /(?:\s|(?<=\d))\D+$/.exec(text)?.[0];
  if (!isBareNumber || !unitText || (tags.amount && !unit)) {
    return updateTerm(replacement, { separator });
  }
  const unitSeconds = [3600, 60, 1].find((seconds) => (value ?? 0) % seconds === 0) ?? 1;
  return updateTerm(replacement, {
    separator,
    tags,
    unit,
    text: replacement.text + unitText,
    value: (replacement.value ?? 0) * (tags.duration ? unitSeconds : 1),
  });
}

/**
 * Applies "two eggs, no sorry, three" to the end of `result`, where the retraction is at `index` of
 * `terms`. Returns the index at which to continue, or null if no measure is corrected.
 */
function correctMeasure(result: Term[], terms: Term[], index: number): number | null {
  const nameTo = skipBackward(result, result.length, isCorrectionPadding);
  const nameFrom = skipBackward(result, nameTo, (tags) => isNameWord(tags) && !tags.amount);
  const retracted = getTerm(result, nameFrom - 1);
  const paddingTo = skipForward(terms, index, isCorrectionPadding);
  const measureIndex = skipForward(terms, paddingTo, isExplanationWord);
  const replacement = getTerm(terms, measureIndex);
  const explanation = { from: paddingTo, to: measureIndex };
  const isExplained = measureIndex - paddingTo <= MAX_EXPLANATION_LENGTH;
  if (!isMeasure(retracted.tags) || !isMeasure(replacement.tags) || !isExplained) return null;
  // In "one cup, no, use two cups", the verb restates; after a whole name it starts a new step.
  if (hasTerm(terms, explanation, (tags) => tags.sentenceEnd || (tags.verb && nameFrom < nameTo)))
    return null;
  if (replacement.tags.duration && nameFrom < nameTo) return null;
  if (retracted.tags.duration && replacement.unit) return null;
  const newNameTo = skipForward(
    terms,
    measureIndex + 1,
    (tags) => isNameWord(tags) && !tags.amount
  );
  const oldKeys = listFoodKeys(result.slice(nameFrom, nameTo));
  const newKeys = listFoodKeys(terms.slice(measureIndex + 1, newNameTo));
  // In "2 red onions, no, 3 onions", the first name is the fuller one.
  const isShortened =
    newNameTo - measureIndex - 1 < nameTo - nameFrom || newKeys.length < oldKeys.length;
  const isNameRepeated =
    isShortened && newKeys.length > 0 && newKeys.every((key) => oldKeys.includes(key));
  const keepsName =
    isNameRepeated || newKeys.length === 0 || getTags(terms, measureIndex + 1).seasoning;
  result[nameFrom - 1] = replaceMeasure(retracted, replacement);
  result.length = keepsName ? nameTo : nameFrom;
  return isNameRepeated ? newNameTo : measureIndex + 1;
}

/** Applies "parsley, no sorry, coriander", like `correctMeasure`. */
function correctFood(result: Term[], terms: Term[], index: number): number | null {
  const nameTo = skipBackward(result, result.length, isPause);
  const paddingTo = skipForward(terms, index, (tags) => tags.correction || isPause(tags));
  const foodIndex = skipForward(terms, paddingTo, (tags) => tags.of || tags.definite);
  // A single "no" before a food is a negation: "pepper, no salt".
  const isNegation = paddingTo === index + 1 && getTags(terms, index).negation;
  if (isNegation || !getTags(result, nameTo - 1).food || !getTags(terms, foodIndex).food)
    return null;
  result.length = nameTo - 1;
  return foodIndex;
}

/** Whether the word at `index` retracts. "Wait 5 minutes" and Portuguese "no forno" do not. */
function isRetraction(terms: Term[], index: number): boolean {
  const tags = getTags(terms, index);
  if (!tags.correction) return false;
  const next = getTags(terms, index + 1);
  const previous = getTags(terms, skipBackward(terms, index, isPause) - 1);
  if (next.correction || next.punctuation || (previous.amount && !tags.negation && !next.duration))
    return true;
  const isRestated = next.titleCue && next.common && getTags(terms, index + 2).amount;
  return !tags.verb && (isMeasure(next) || isRestated || !(tags.negation || tags.preverb));
}

/** Keeps only the corrected value of each self-correction. */
export function applyCorrections(terms: Term[]): Term[] {
  const result: Term[] = [];
  for (let index = 0; index < terms.length;) {
    const nextIndex = isRetraction(terms, index)
      ? (correctMeasure(result, terms, index) ?? correctFood(result, terms, index))
      : null;
    if (nextIndex === null) result.push(getTerm(terms, index));
    index = nextIndex ?? index + 1;
  }
  return result;
}
