import type { Tags } from '../lexicon/tags';
import type { Lexicon } from '../lexicon/types';
import { isAdjective, isEdible, isMeasure, isPause } from '../terms/predicates';
import { readWords } from '../terms/readTerms';
import { updateTerm, type Term } from '../terms/term';
import { TermList } from '../terms/termList';

/** The most words between a retraction and the new value: "no, that's too much, half a cup". */
const MAX_EXPLANATION_LENGTH = 6;

function isCorrectionPadding(tags: Tags): boolean {
  return tags.correction || tags.punctuation || tags.discourse || tags.or;
}

function isNameWord(tags: Tags): boolean {
  if (tags.amount) return false;
  return isEdible(tags) || isAdjective(tags) || tags.of || tags.unknown || tags.servingsNoun;
}

function isExplanationWord(tags: Tags): boolean {
  return !isMeasure(tags) && !isEdible(tags) && !tags.reminder && !tags.sequence && !tags.and;
}

function listFoodKeys(name: Term[]): string[] {
  return name.filter(({ tags }) => isEdible(tags)).flatMap(({ key }) => key.split(' '));
}

/** Returns `replacement` in place of `retracted`: "ten minutes, no, twelve" is twelve minutes. */
function replaceMeasure(retracted: Term, replacement: Term, lexicon: Lexicon): Term {
  const { separator, tags, text } = retracted;
  const isBareNumber = replacement.tags.amount && replacement.unit === null;
  const unitWord =
    isBareNumber &&
    readWords(text, lexicon).find(
      (word) => word.tags.unit || word.tags.timeUnit || word.tags.settingNoun
    );
  if (!unitWord) return updateTerm(replacement, { separator });
  return updateTerm(replacement, {
    separator,
    tags,
    unit: unitWord.unit,
    text: `${replacement.text} ${unitWord.text}`,
    value: (replacement.value ?? 0) * (unitWord.value ?? 1),
  });
}

/** Returns the index of the measure that follows the retraction at `index`, or null. */
function findReplacement(terms: TermList, index: number, followsName: boolean): number | null {
  const from = terms.skipForward(index, isCorrectionPadding);
  const to = terms.skipForward(from, isExplanationWord);
  // In "one cup, no, use two cups", the verb restates; after a whole name it starts a new step.
  const isNewClause = terms.hasTerm(
    { from, to },
    (tags) => tags.sentenceEnd || (tags.verb && followsName)
  );
  return isMeasure(terms.getTags(to)) && to - from <= MAX_EXPLANATION_LENGTH && !isNewClause
    ? to
    : null;
}

function isOtherFood(newName: Term[], oldName: Term[]): boolean {
  const oldKeys = listFoodKeys(oldName);
  return oldKeys.length > 0 && !listFoodKeys(newName).some((key) => oldKeys.includes(key));
}

/** Whether `newName` is a shorter form of `oldName`: "2 red onions, no, 3 onions". */
function isShortenedName(newName: Term[], oldName: Term[]): boolean {
  const oldKeys = listFoodKeys(oldName);
  const newKeys = listFoodKeys(newName);
  const isShorter = newName.length < oldName.length || newKeys.length < oldKeys.length;
  return isShorter && newKeys.length > 0 && newKeys.every((key) => oldKeys.includes(key));
}

/**
 * Applies "two eggs, no sorry, three" to the end of `result`, where the retraction is at `index` of
 * `terms`. Returns the index at which to continue, or null if no measure is corrected.
 */
function correctMeasure(
  result: TermList,
  terms: TermList,
  index: number,
  lexicon: Lexicon
): number | null {
  const nameTo = result.skipBackward(result.length, isCorrectionPadding);
  const nameFrom = result.skipBackward(nameTo, isNameWord);
  const retracted = result.getTerm(nameFrom - 1);
  const oldName = result.slice(nameFrom, nameTo);
  const measureIndex = findReplacement(terms, index, oldName.length > 0);
  if (!isMeasure(retracted.tags) || measureIndex === null) return null;
  const replacement = terms.getTerm(measureIndex);
  const isOtherKind = replacement.tags.duration
    ? oldName.length > 0
    : retracted.tags.duration && replacement.unit !== null;
  if (isOtherKind) return null;
  const newName = terms.slice(measureIndex + 1, terms.skipForward(measureIndex + 1, isNameWord));
  const isRepeated = isShortenedName(newName, oldName);
  const hasNewName = listFoodKeys(newName).length > 0 && !isRepeated;
  const padding = { from: index, to: measureIndex };
  const isFirm = terms.hasTerm(padding, (tags) => tags.correction && !tags.hesitation);
  if (hasNewName && !isFirm && isOtherFood(newName, oldName)) return null;
  result.items[nameFrom - 1] = replaceMeasure(retracted, replacement, lexicon);
  // In "two eggs no three salt and pepper", the seasoning is the next item.
  const isNextItem = replacement.unit === null && newName[0]?.tags.seasoning;
  result.items.length = hasNewName && !isNextItem ? nameFrom : nameTo;
  return measureIndex + 1 + (isRepeated ? newName.length : 0);
}

/** Applies "parsley, no sorry, coriander", like `correctMeasure`. */
function correctFood(result: TermList, terms: TermList, index: number): number | null {
  const nameTo = result.skipBackward(result.length, isPause);
  const paddingTo = terms.skipForward(index, (tags) => tags.correction || isPause(tags));
  const foodIndex = terms.skipForward(paddingTo, (tags) => tags.of || tags.definite);
  // A single "no" before a food is a negation: "pepper, no salt".
  const isNegation = paddingTo === index + 1 && terms.getTags(index).negation;
  const joinsFoods = result.getTags(nameTo - 1).food && terms.getTags(foodIndex).food;
  if (isNegation || !joinsFoods) return null;
  result.items.length = nameTo - 1;
  return foodIndex;
}

/** Whether the marker at `index` retracts. "Wait 5 minutes" and Portuguese "no forno" do not. */
function isRetraction(terms: TermList, index: number): boolean {
  const tags = terms.getTags(index);

  const next = terms.getTags(index + 1);
  const previous = terms.getTags(terms.skipBackward(index, isPause) - 1);
  if (next.correction || next.punctuation) return true;
  if (previous.amount && !tags.negation && !next.duration) return true;
  // "three, no it's four"
  const isRestated = next.titleCue && next.common && terms.getTags(index + 2).amount;
  return !tags.verb && (isMeasure(next) || isRestated || !(tags.negation || tags.preverb));
}

/** Keeps only the corrected value of each self-correction. */
export function applyCorrections(terms: TermList, lexicon: Lexicon): TermList {
  const result = new TermList();
  let resumeIndex = 0;
  terms.items.forEach((term, index) => {
    if (index >= resumeIndex && term.tags.correction && isRetraction(terms, index)) {
      resumeIndex =
        correctMeasure(result, terms, index, lexicon) ?? correctFood(result, terms, index) ?? index;
    }
    if (index >= resumeIndex) result.items.push(term);
  });
  return result;
}
