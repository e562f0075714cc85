import { addTag, createTags, removeVerbTags, type Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { hasNominalMeaning, isUsedAsVerb } from './ambiguousVerbs';
import { endsClause, startsObject } from './predicates';
import { isCapitalized, updateTerm } from './term';
import { TermList } from './termList';

const UNKNOWN = createTags('unknown');
const VERB = createTags('verb');
const FINAL_VERB = createTags('verb', 'finalVerb');
const VERB_CUES = ['shapingCue', 'additionCue'] as const;

/** Whether the unlisted word at `index` looks like an infinitive that ends its clause. */
function isUnlistedFinalVerb(terms: TermList, index: number): boolean {
  const term = terms.getTerm(index);
  const next = terms.getTags(index + 1);
  // A German infinitive ends in "en", "eln" or "ern"; so can a participle, which has "ge".
  const isInfinitive =
    /e[lr]?n$/.test(term.key) && !term.key.includes('ge') && !isCapitalized(term);
  return isInfinitive && (endsClause(next) || next.finalVerb);
}

/** A word that has no use except before a verb: Spanish "se". */
function isClitic(tags: Tags): boolean {
  const hasOtherUse = tags.definite || tags.negation || tags.object || tags.preposition;
  return tags.preverb && !hasOtherUse && !tags.common;
}

/** Whether the unlisted word at `index` starts a clause and has an object: "Shuck six ears". */
function isUnlistedLeadingVerb(terms: TermList, index: number, syntax: Syntax): boolean {
  const previous = terms.getTags(index - 1);
  const next = terms.getTags(index + 1);
  // "pilam-se"
  if (isClitic(next) && terms.getTerm(index + 1).separator === '-') return true;
  if (syntax.headPosition === 'first' && isClitic(previous)) return next.definite || next.amount;
  const hasObject = startsObject(next) && !next.indefinite && !terms.getTags(index + 2).punctuation;
  return index > 0 && endsClause(previous) && hasObject;
}

function resolveUnlistedWord(terms: TermList, index: number, syntax: Syntax): Tags {
  const tags = terms.getTags(index);
  if (tags.nonFood) return tags;
  if (syntax.hasFinalInfinitives) {
    return isUnlistedFinalVerb(terms, index) ? addTag(FINAL_VERB, 'inferredVerb') : UNKNOWN;
  }
  return isUnlistedLeadingVerb(terms, index, syntax) ? addTag(VERB, 'inferredVerb') : UNKNOWN;
}

function resolveListedVerb(terms: TermList, index: number, syntax: Syntax): Tags {
  const tags = terms.getTags(index);
  // "2 pounds of chuck", "bicarbonate de soude"
  const owner = terms.getTerm(index - 2);
  const isComplement = terms.getTags(index - 1).of && (owner.unit !== null || owner.tags.food);
  if (isComplement && !hasNominalMeaning(tags)) return UNKNOWN;
  if (!isUsedAsVerb(terms, index, syntax)) return removeVerbTags(tags);
  if (!hasNominalMeaning(tags)) return tags;
  const verbTags = tags.finalVerb ? FINAL_VERB : VERB;
  return VERB_CUES.filter((cue) => tags[cue]).reduce(addTag, verbTags);
}

/** Decides, from its neighbours, whether each ambiguous or unlisted word is a verb. */
export function resolveVerbs(terms: TermList, syntax: Syntax): TermList {
  const items = terms.items.map((term, index) => {
    if (!term.tags.verb && !term.tags.unknown) return term;
    const resolveWord = term.tags.verb ? resolveListedVerb : resolveUnlistedWord;
    const tags = resolveWord(terms, index, syntax);
    return tags === term.tags ? term : updateTerm(term, { tags });
  });
  return new TermList(items);
}
