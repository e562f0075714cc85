import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import {
  endsClause,
  isAdjective,
  isConnective,
  isDeterminer,
  isEdible,
  isMeasure,
  isNoun,
  isPause,
  startsObject,
} from './predicates';
import { isCapitalized } from './term';
import type { TermList } from './termList';

/** A word that the lexicon lists as a verb, with its neighbours. */
interface VerbContext {
  terms: TermList;
  index: number;
  tags: Tags;
  previous: Tags;
  next: Tags;
  syntax: Syntax;
}

export function hasNominalMeaning(tags: Tags): boolean {
  return isNoun(tags) || isAdjective(tags) || tags.unit || tags.amount;
}

/** "Mousse au chocolat" opens with a title, and "Roast the peppers" does not. */
function opensTitle({ terms, index, tags, next }: VerbContext): boolean {
  if (!tags.dish || terms.skipBackward(index, isConnective) > 0) return false;
  return !startsObject(next) && !next.duration && !terms.getTags(index + 2).duration;
}

/** "you just brown", "on sale" */
function followsSubject({ terms, index }: VerbContext): boolean {
  const from = terms.skipBackward(index, (tags) => tags.preverb && !tags.subject);
  return terms.getTags(from - 1).subject;
}

/** "the top", "2 g butter" */
function followsDeterminer({ terms, index, tags, previous, next }: VerbContext): boolean {
  // In "heat the oven to 220 rub it", the number is a setting.
  if (
    previous.cardinal &&
    terms.getTags(index - 2).preposition &&
    startsObject(next) &&
    !next.amount
  ) {
    return false;
  }
  const determiner = terms.getTags(terms.skipBackward(index, isAdjective) - 1);
  if (hasNominalMeaning(tags)) return isDeterminer(determiner) || determiner.amount;
  // Spanish "la" and English "that" are also pronouns.
  return isDeterminer(determiner) && !determiner.preverb && !determiner.object;
}

/** Decides in a language that capitalizes its nouns: "Würfel" and "würfel". */
function isLowerCaseVerb({ terms, index, tags, previous, next }: VerbContext): boolean {
  if (isCapitalized(terms.getTerm(index)) || (tags.food && previous.amount)) return false;
  if (tags.amount) return !isNoun(next) && !isAdjective(next) && !next.servingsNoun;
  return !(isAdjective(tags) && isNoun(next));
}

/** Decides between "butter a dish" and "sugar butter a pinch of salt". */
function isFoodUsedAsVerb({ terms, index, tags, previous, next, syntax }: VerbContext): boolean {
  const isHeadLast = syntax.headPosition === 'last';
  // A cook toasts and wraps far more often than buying toast or a wrap.
  if (isHeadLast && tags.product) return startsObject(next) || next.preposition;
  if (!next.amount) {
    if (isHeadLast) return startsObject(next);
    return endsClause(previous) && (startsObject(next) || (next.with && !tags.seasoning));
  }
  const objectIndex = terms.skipForward(index + 2, (other) => isAdjective(other) || other.setting);
  const object = terms.getTags(objectIndex);
  const isOpening = isHeadLast ? previous.sentenceEnd : endsClause(previous);
  return object.equipment || (isOpening && object.of && !tags.seasoning);
}

/** In "chicken and rice brown 4 thighs", the words before the verb are a whole title. */
function followsTitle(terms: TermList, index: number): boolean {
  const isWholeTitle = (index > 1 || terms.getTags(0).dish) && !terms.getTags(index).dish;
  return (
    isWholeTitle &&
    terms.skipBackward(index, (tags) => !tags.amount && !tags.listCue && !tags.verb) === 0
  );
}

/** Decides between "roast for an hour" and "roast peppers" or "serve warm". */
function isAdjectiveUsedAsVerb({ terms, index, previous, next, syntax }: VerbContext): boolean {
  const isSecondAdjective = previous.and && isAdjective(terms.getTags(index - 2));
  if (isNoun(next) || previous.manner || isSecondAdjective) return false;
  if (next.amount && (!isNoun(previous) || followsTitle(terms, index))) return true;
  const hasMeasure = next.preposition && !next.into && isMeasure(terms.getTags(index + 2));
  if (hasMeasure && syntax.headPosition === 'last') return true;
  return previous.sentenceEnd || previous.sequence || previous.and;
}

/** Decides between "eggs mix for a minute" and "soup mix". */
function isNounUsedAsVerb({ terms, index, tags, previous, next }: VerbContext): boolean {
  const isTimed = next.duration || (next.for && !terms.getTags(index + 2).amount);
  const canEndName = isEdible(tags) || tags.unit || tags.dish;
  // "one egg mix then fry"
  const precedesStep = next.sequence || (next.and && terms.getTags(index + 2).verb);
  const endsList =
    tags.product && precedesStep && previous.food && terms.getTags(index - 2).cardinal;
  if (isTimed || endsList || !canEndName) return !previous.into;
  if (tags.unit && !isEdible(tags) && !tags.dish && next.preposition && !next.with) return true;
  const continuesDish = previous.dish && (tags.foodPart || (tags.dish && next.sentenceEnd));
  const followsName = isEdible(previous) || previous.unknown || continuesDish;
  return !followsName && !previous.into;
}

/** Decides whether the listed verb at `index` is used as a verb there. */
export function isUsedAsVerb(terms: TermList, index: number, syntax: Syntax): boolean {
  const { tags, separator } = terms.getTerm(index);
  const previous = terms.getTags(index - 1);
  const next = terms.getTags(index + 1);
  const context = { terms, index, tags, previous, next, syntax };
  const isFunctionWord = tags.indefinite || tags.preposition || (tags.correction && isPause(next));
  if (isFunctionWord || opensTitle(context)) return false;
  if (syntax.hasCompoundNouns && !previous.sentenceEnd) return isLowerCaseVerb(context);
  if (followsSubject(context)) return true;
  if (followsDeterminer(context)) return false;
  if (!hasNominalMeaning(tags)) return true;
  const isGoverned = previous.of || previous.titleCue || (previous.preposition && !previous.object);
  if (separator === '-' || isGoverned) return false;
  // "Zest and juice two lemons"
  if (tags.extract && next.and && terms.getTags(index + 2).extract) {
    return startsObject(terms.getTags(index + 3));
  }
  if (tags.food) return isFoodUsedAsVerb(context);
  if (previous.preverb || (startsObject(next) && !next.amount)) return true;
  if (next.of) return false;
  return isAdjective(tags) ? isAdjectiveUsedAsVerb(context) : isNounUsedAsVerb(context);
}
