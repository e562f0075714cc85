import { addTag, createTags, removeVerbTags, type Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isAdjective, isDeterminer, isEdible, isNoun } from './predicates';
import { getTags, getTerm, skipBackward, skipForward, updateTerm, type Term } from './term';

const VERB = createTags('verb');

function hasNominalMeaning(tags: Tags): boolean {
  return isNoun(tags) || isAdjective(tags) || tags.unit || tags.amount;
}

/** Decides between "brown the beef" and "a brown onion", or "je sale" and "le sucre". */
function isUsedAsVerb(terms: Term[], index: number, syntax: Syntax): boolean {
  const { tags, text, separator } = getTerm(terms, index);
  const previous = getTags(terms, index - 1);
  const next = getTags(terms, index + 1);
  if (syntax.hasCompoundNouns && !previous.sentenceEnd) {
    return text === text.toLowerCase() && !(isAdjective(tags) && isNoun(next));
  }
  if (separator === '-' || previous.of || previous.titleCue) return false;
  const beforePreverbs = skipBackward(terms, index, (other) => other.preverb && !other.subject);
  if (getTags(terms, beforePreverbs - 1).subject) return true;
  if (previous.preverb && !previous.definite && !previous.preposition && !tags.food) return true;
  const determiner = getTags(terms, skipBackward(terms, index, isAdjective) - 1);
  if (isDeterminer(determiner) || determiner.amount || previous.preposition) return false;
  const startsClause = previous.punctuation || previous.and || previous.sequence;
  if (next.object || (next.definite && !next.amount)) {
    return startsClause || !tags.food || syntax.headPosition === 'last';
  }
  if (next.amount) {
    const objectIndex = skipForward(
      terms,
      index + 2,
      (other) => isAdjective(other) || other.setting
    );
    if (getTags(terms, objectIndex).equipment) return true;
    if (tags.food) return previous.sentenceEnd && !tags.seasoning && getTags(terms, index + 2).of;
    return (
      startsClause || !(isEdible(previous) && (tags.foodPart || tags.unit || tags.preparation))
    );
  }
  if (tags.food || next.of || (isAdjective(tags) && isNoun(next))) return false;
  if (isAdjective(tags)) {
    const isCoordinated =
      (previous.and || previous.sequence) && !getTags(terms, index - 2).preparation;
    return previous.sentenceEnd || isCoordinated;
  }
  return startsClause || !(isNoun(previous) || previous.unknown || isAdjective(previous));
}

/** Leaves each word that can be both a verb and something else with one of the two meanings. */
export function resolveVerbs(terms: Term[], syntax: Syntax): Term[] {
  return terms.map((term, index) => {
    const { tags } = term;
    if (!tags.verb || !hasNominalMeaning(tags)) return term;
    const verbTags = tags.finalVerb ? addTag(VERB, 'finalVerb') : VERB;
    const isVerb = isUsedAsVerb(terms, index, syntax);
    return updateTerm(term, { tags: isVerb ? verbTags : removeVerbTags(tags) });
  });
}
