import { addTag, createTags, removeVerbTags, type Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import {
  isAdjective,
  isConnective,
  isDeterminer,
  isEdible,
  isMeasure,
  isNoun,
  isPause,
} from './predicates';
import {
  getTags,
  getTerm,
  isCapitalized,
  skipBackward,
  skipForward,
  updateTerm,
  type Term,
} from './term';

const UNKNOWN = createTags('unknown');
const VERB = createTags('verb');
const FINAL_VERB = createTags('verb', 'finalVerb');

function hasNominalMeaning(tags: Tags): boolean {
  return isNoun(tags) || isAdjective(tags) || tags.unit || tags.amount;
}

function isClauseStart(previous: Tags): boolean {
  return previous.punctuation || previous.and || previous.sequence || previous.methodCue;
}

function startsObject(tags: Tags): boolean {
  return !tags.preposition && (tags.object || tags.definite || tags.amount);
}

/** Whether an article or an amount makes the word at `index` a noun: "the top", "2 g butter". */
function followsDeterminer(terms: Term[], index: number): boolean {
  const determiner = getTags(terms, skipBackward(terms, index, isAdjective) - 1);
  // Spanish "la" and English "that" are also pronouns.
  const isPronoun = determiner.preverb || determiner.object;
  if (isPronoun && !hasNominalMeaning(getTags(terms, index))) return false;
  return (
    isDeterminer(determiner) || (determiner.amount && hasNominalMeaning(getTags(terms, index)))
  );
}

/** Decides for a food that is also a verb: "butter a dish" but "sugar butter a pinch of salt". */
function isFoodUsedAsVerb(terms: Term[], index: number, syntax: Syntax): boolean {
  const previous = getTags(terms, index - 1);
  const next = getTags(terms, index + 1);
  if (!next.amount) {
    const hasObject = startsObject(next);
    if (syntax.headPosition === 'last') return hasObject;
    return (
      isClauseStart(previous) && (hasObject || (next.with && !getTags(terms, index).seasoning))
    );
  }
  const object = getTags(
    terms,
    skipForward(terms, index + 2, (tags) => isAdjective(tags) || tags.setting)
  );
  const isOpening =
    syntax.headPosition === 'first' ? isClauseStart(previous) : previous.sentenceEnd;
  return object.equipment || (isOpening && object.of && !getTags(terms, index).seasoning);
}

/** Decides for an adjective that is also a verb, where no noun follows: "roast for an hour". */
function isAdjectiveUsedAsVerb(terms: Term[], index: number, syntax: Syntax): boolean {
  const previous = getTags(terms, index - 1);
  const next = getTags(terms, index + 1);
  if (previous.manner || (previous.and && isAdjective(getTags(terms, index - 2)))) return false;
  if (next.amount && !isNoun(previous)) return true;
  const hasMeasure = next.preposition && isMeasure(getTags(terms, index + 2)) && !next.into;
  if (hasMeasure && syntax.headPosition === 'last') return true;
  return previous.sentenceEnd || previous.sequence || previous.and;
}

/** Decides between "brown the beef" and "brown onions", or "mix well" and "soup mix". */
function isUsedAsVerb(terms: Term[], index: number, syntax: Syntax): boolean {
  const term = getTerm(terms, index);
  const { tags } = term;
  const previous = getTags(terms, index - 1);
  const next = getTags(terms, index + 1);
  if (tags.indefinite || tags.preposition || (tags.correction && isPause(next))) return false;
  // "Mousse au chocolat" opens with a title, and "Roast the peppers" does not.
  const opensText = tags.dish && skipBackward(terms, index, isConnective) === 0;
  if (opensText && !startsObject(next) && !next.duration && !getTags(terms, index + 2).duration) {
    return false;
  }
  if (syntax.hasCompoundNouns && !previous.sentenceEnd) {
    const precedesNoun = isNoun(next) || next.servingsNoun || (tags.amount && isAdjective(next));
    const isMeasuredFood = tags.food && previous.amount;
    return (
      !isCapitalized(term) &&
      !isMeasuredFood &&
      !((isAdjective(tags) || tags.amount) && precedesNoun)
    );
  }
  const subjectIndex = skipBackward(terms, index, (other) => other.preverb && !other.subject) - 1;
  if (getTags(terms, subjectIndex).subject) return true;
  if (followsDeterminer(terms, index)) return false;
  if (!hasNominalMeaning(tags)) return true;
  if (term.separator === '-' || previous.of || previous.titleCue) return false;
  if (previous.preposition && !previous.object) return false;
  // "Zest and juice two lemons"
  if (tags.extract && next.and && getTags(terms, index + 2).extract) {
    const object = getTags(terms, index + 3);
    return object.amount || object.definite;
  }
  if (tags.food) return isFoodUsedAsVerb(terms, index, syntax);
  if (previous.preverb || (startsObject(next) && !next.amount)) return true;
  if (next.of || (isAdjective(tags) && isNoun(next))) return false;
  if (isAdjective(tags)) return isAdjectiveUsedAsVerb(terms, index, syntax);
  const extendsName = isEdible(tags) || tags.unit || tags.dish;
  if (next.duration || (next.for && !getTags(terms, index + 2).amount) || !extendsName)
    return !previous.into;
  return (
    !(
      isEdible(previous) ||
      (previous.dish && tags.foodPart) ||
      previous.unknown ||
      previous.into
    ) ||
    (next.preposition && !next.with && !isEdible(tags) && !tags.dish)
  );
}

/** Whether the unlisted word at `index` stands where only a verb can: "Shuck six ears". */
function isUnlistedVerb(terms: Term[], index: number, syntax: Syntax): boolean {
  const term = getTerm(terms, index);
  const next = getTags(terms, index + 1);
  if (syntax.hasFinalInfinitives) {
    const isParticiple = term.key.includes('ge');
    const endsClause = next.punctuation || next.and || next.sequence || next.finalVerb;
    return endsClause && term.key.endsWith('n') && !isParticiple && !isCapitalized(term);
  }
  const previous = getTags(terms, index - 1);
  // A pronoun that is no article: Spanish "se embarra".
  const followsPronoun =
    previous.preverb &&
    !previous.definite &&
    !previous.negation &&
    !previous.object &&
    !previous.preposition &&
    !previous.common;
  if (syntax.headPosition === 'first' && followsPronoun && (next.definite || next.amount))
    return true;
  const hasObject =
    !next.preposition && (next.definite || next.object || (next.amount && !next.indefinite));
  const objectHead = getTags(terms, index + 2);
  return index > 0 && isClauseStart(previous) && hasObject && !objectHead.punctuation;
}

/** Decides, from its neighbours, whether each ambiguous or unlisted word is a verb. */
export function resolveVerbs(terms: Term[], syntax: Syntax): Term[] {
  return terms.map((term, index) => {
    const { tags } = term;
    if (tags.unknown && isUnlistedVerb(terms, index, syntax)) {
      return updateTerm(term, {
        tags: addTag(syntax.hasFinalInfinitives ? FINAL_VERB : VERB, 'inferredVerb'),
      });
    }
    if (!tags.verb) return term;
    // "2 pounds of chuck"
    const isMeasured = getTags(terms, index - 1).of && getTerm(terms, index - 2).unit !== null;
    if (isMeasured && !hasNominalMeaning(tags)) return updateTerm(term, { tags: UNKNOWN });
    if (!isUsedAsVerb(terms, index, syntax))
      return updateTerm(term, { tags: removeVerbTags(tags) });
    return hasNominalMeaning(tags)
      ? updateTerm(term, { tags: tags.finalVerb ? FINAL_VERB : VERB })
      : term;
  });
}
