import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isEdible, isNoteWord, startsObject } from '../terms/predicates';
import { isCapitalized } from '../terms/term';
import type { TermList } from '../terms/termList';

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
function continuesName(
  terms: TermList,
  index: number,
  hasAmount: boolean,
  syntax: Syntax
): boolean {
  const tags = terms.getTags(index);
  const previous = terms.getTags(index - 1);
  if (!isEdible(tags)) return false;
  if (terms.getTerm(index).separator === '-') return true;
  if (syntax.hasCompoundNouns) return false;
  const { key, groups } = terms.getTerm(index - 1);
  // A repeated word is emphasis: "mix mix mix".
  if (terms.getTerm(index).key === key) return false;
  const isSameGroup = terms.getTerm(index).groups.some((group) => groups.includes(group));
  if (syntax.headPosition === 'first') {
    return (
      tags.variety ||
      (previous.hypernym && !tags.seasoning && (isSameGroup || (hasAmount && !previous.plural)))
    );
  }
  // In "three avocados juice of two limes", the extract starts the next item.
  if (tags.extract && terms.getTags(index + 1).of && terms.getTags(index + 2).amount) return false;
  if (tags.foodPart || tags.extract || previous.variety || (tags.hypernym && isSameGroup)) {
    return true;
  }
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
function isNamePart(terms: TermList, index: number): boolean {
  const next = terms.getTags(index + 1);
  const afterNext = terms.getTags(index + 2);
  const hasObject = startsObject(next) && !next.amount && !afterNext.verb;
  return isCapitalized(terms.getTerm(index)) || !(hasObject || (next.unknown && afterNext.unknown));
}

/** Matches modifiers, then nouns: "extra virgin olive oil". */
function matchHeadLastName(
  terms: TermList,
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  const unknownFrom = terms.skipForward(from, isModifier);
  const headIndex = terms.skipForward(unknownFrom, (tags) => tags.unknown || isModifier(tags));
  const head = terms.getTags(headIndex);
  const unknownCount = headIndex - unknownFrom;
  const isSeparate = unknownCount > (hasAmount ? MAX_UNKNOWN_WORD_COUNT + 1 : 1);
  if (isSeparate || !canBeHead(head)) {
    const unknownTo = terms.skipForward(unknownFrom, (tags) => tags.unknown);
    return unknownTo > unknownFrom
      ? Math.min(unknownTo, unknownFrom + MAX_UNKNOWN_WORD_COUNT)
      : from;
  }
  // "leg of ham"
  const hasComplement =
    head.foodPart && terms.getTags(headIndex + 1).of && terms.getTags(headIndex + 2).food;
  let to = headIndex + (hasComplement ? 3 : 1);
  while (to - from < MAX_NAME_TERM_COUNT) {
    const { tags, separator } = terms.getTerm(to);
    const isInnerNoun =
      (tags.dish || tags.product) && !tags.foodPart && terms.getTags(to + 1).foodPart;
    const isLastNoun = hasAmount && !syntax.hasCompoundNouns && !terms.getTags(to - 1).plural;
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
  terms: TermList,
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  // After "un kilo de", any word before another "de" is a noun: "plat de côtes".
  const isBetweenLinks = hasAmount && terms.getTags(from - 1).of && terms.getTags(from + 1).of;
  const headIndex = isBetweenLinks
    ? from
    : terms.skipForward(from, (tags) => isModifier(tags) && !tags.dish);
  const head = terms.getTags(headIndex);

  if (!(canBeHead(head) || isBetweenLinks) || (head.unknown && !head.food && !hasAmount)) {
    return from;
  }
  let to = headIndex + 1;
  while (to - from < MAX_NAME_TERM_COUNT) {
    const tags = terms.getTags(to);
    const next = terms.getTags(to + 1);
    const isUnlistedModifier =
      (tags.unknown || (tags.dish && !tags.food && hasAmount)) && isNamePart(terms, to);
    const isComplement =
      (canBeHead(next) || (next.equipment && hasAmount)) &&
      !(next.unit && next.product) &&
      !(next.seasoning && terms.getTags(from - 1).definite);
    if (terms.getTerm(to).separator === '-') to += 1;
    else if (tags.of && isComplement) to += 2;
    else if (isModifier(tags) && !tags.manner) to += 1;
    else if (isUnlistedModifier || continuesName(terms, to, hasAmount, syntax)) to += 1;
    else break;
  }
  return to;
}

/** Returns the end of the food name that starts at `from`, or `from` if there is none. */
export function findNameEnd(
  terms: TermList,
  from: number,
  hasAmount: boolean,
  syntax: Syntax
): number {
  const matchName = syntax.headPosition === 'last' ? matchHeadLastName : matchHeadFirstName;
  return matchName(terms, from, hasAmount, syntax);
}
