import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isEdible, isNoteWord, startsObject } from '../terms/predicates';
import { getTags, getTerm, isCapitalized, skipForward, type Term } from '../terms/term';

const MAX_NAME_TERM_COUNT = 8;
const MAX_UNKNOWN_WORD_COUNT = 2;

/** A word that can be the main noun of a food with a quantity. */
function canBeHead(tags: Tags): boolean {
  return isEdible(tags) || tags.unknown || tags.product || tags.dish;
}

function isModifier(tags: Tags): boolean {
  return !isEdible(tags) && (tags.variety || isNoteWord(tags));
}

/** Whether the food at `index` continues the name before it: "cherry tomatoes", "queso crema". */
function continuesName(terms: Term[], index: number, hasAmount: boolean, syntax: Syntax): boolean {
  const tags = getTags(terms, index);
  const previous = getTags(terms, index - 1);
  if (!isEdible(tags)) return false;
  if (getTerm(terms, index).separator === '-') return true;
  if (syntax.hasCompoundNouns) return false;
  const { key, groups } = getTerm(terms, index - 1);
  if (getTerm(terms, index).key === key) return false;
  const isSameGroup = getTerm(terms, index).groups.some((group) => groups.includes(group));
  if (syntax.headPosition === 'first') {
    return tags.variety || (previous.hypernym && !tags.seasoning && (hasAmount || isSameGroup));
  }
  if (tags.foodPart || tags.extract || previous.variety || (tags.hypernym && isSameGroup))
    return true;
  return (
    hasAmount &&
    !previous.plural &&
    !previous.seasoning &&
    !tags.seasoning &&
    !tags.water &&
    !tags.unit
  );
}

/** Whether the unlisted word at `index` belongs to a name, rather than starting a clause. */
function isNamePart(terms: Term[], index: number): boolean {
  const next = getTags(terms, index + 1);
  const afterNext = getTags(terms, index + 2);
  const hasObject = startsObject(next) && !next.amount && !afterNext.verb;
  return (
    isCapitalized(getTerm(terms, index)) || !(hasObject || (next.unknown && afterNext.unknown))
  );
}

/** Matches modifiers, then nouns: "extra virgin olive oil". */
function matchHeadLastName(
  terms: Term[],
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  const unknownFrom = skipForward(terms, from, isModifier);
  const headIndex = skipForward(terms, unknownFrom, (tags) => tags.unknown || isModifier(tags));
  const head = getTags(terms, headIndex);
  const unknownCount = headIndex - unknownFrom;
  const isSeparate = unknownCount > (hasAmount ? MAX_UNKNOWN_WORD_COUNT + 1 : 1);
  if (isSeparate || !canBeHead(head)) {
    const unknownTo = skipForward(terms, unknownFrom, (tags) => tags.unknown);
    return unknownTo > unknownFrom
      ? Math.min(unknownTo, unknownFrom + MAX_UNKNOWN_WORD_COUNT)
      : from;
  }
  // "leg of ham"
  const hasComplement =
    head.foodPart && getTags(terms, headIndex + 1).of && getTags(terms, headIndex + 2).food;
  let to = headIndex + (hasComplement ? 3 : 1);
  while (to - from < MAX_NAME_TERM_COUNT) {
    const { tags, separator } = getTerm(terms, to);
    const isInnerNoun =
      (tags.dish || tags.product) && !tags.foodPart && getTags(terms, to + 1).foodPart;
    const isLastNoun = hasAmount && !syntax.hasCompoundNouns && !getTags(terms, to - 1).plural;
    const isUnlistedNoun =
      canBeHead(tags) &&
      !isEdible(tags) &&
      (separator === '-' || (isLastNoun && isNamePart(terms, to)));
    if (!isInnerNoun && !isUnlistedNoun && !continuesName(terms, to, hasAmount, syntax)) break;
    to += 1;
  }
  return to;
}

/** Matches a noun, then modifiers and complements: "aceite de oliva virgen extra". */
function matchHeadFirstName(
  terms: Term[],
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  // After "un kilo de", any word before another "de" is a noun: "plat de côtes".
  const isBetweenLinks = hasAmount && getTags(terms, from - 1).of && getTags(terms, from + 1).of;
  const headIndex = isBetweenLinks
    ? from
    : skipForward(terms, from, (tags) => isModifier(tags) && !tags.dish);
  const head = getTags(terms, headIndex);

  if (!(canBeHead(head) || isBetweenLinks) || (head.unknown && !hasAmount)) return from;
  let to = headIndex + 1;
  while (to - from < MAX_NAME_TERM_COUNT) {
    const tags = getTags(terms, to);
    const next = getTags(terms, to + 1);
    const isUnlistedModifier =
      (tags.unknown || (tags.dish && !tags.food && hasAmount)) && isNamePart(terms, to);
    const isComplement =
      (canBeHead(next) || (next.equipment && hasAmount)) &&
      !(next.unit && next.product) &&
      !(next.seasoning && getTags(terms, from - 1).definite);
    if (getTerm(terms, to).separator === '-') to += 1;
    else if (tags.of && isComplement) to += 2;
    else if (isModifier(tags) && !tags.manner) to += 1;
    else if (isUnlistedModifier || continuesName(terms, to, hasAmount, syntax)) to += 1;
    else break;
  }
  return to;
}

/** Returns the end of the food name that starts at `from`, or `from` if there is none. */
export function findNameEnd(
  terms: Term[],
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  const matchName = syntax.headPosition === 'last' ? matchHeadLastName : matchHeadFirstName;
  return matchName(terms, from, hasAmount, syntax);
}
