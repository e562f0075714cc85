import { addTag, type Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { endsClause, isAdjective, isNoun, isPause } from '../terms/predicates';
import { isCapitalized, updateTerm } from '../terms/term';
import { TermList } from '../terms/termList';

const MAX_NAME_WORD_COUNT = 2;

/** A word between a verb and its object: "the", "a little", "chopped". */
function isObjectLead(tags: Tags): boolean {
  if (tags.with || tags.verb || isNoun(tags)) return false;
  const isArticle = (tags.definite || tags.indefinite) && !tags.preposition;
  return isArticle || tags.quantifier || tags.of || isAdjective(tags);
}

/** Whether the term at `index` takes a food as its object: "add", "season with", "salt and". */
function governsFood(terms: TermList, index: number): boolean {
  const tags = terms.getTags(index);
  if (tags.and) return terms.getTags(index - 1).food && isObjectLead(terms.getTags(index + 1));
  const verbIndex =
    terms.skipBackward(
      index + 1,
      (other) => !other.verb && (other.with || other.object || other.preverb)
    ) - 1;
  return terms.getTags(verbIndex).additionCue;
}

function isUnlistedFood(terms: TermList, index: number, syntax: Syntax): boolean {
  const term = terms.getTerm(index);
  const to = terms.skipForward(index, (tags) => tags.unknown);
  const next = terms.getTags(to);
  const isWholeName = to - index <= MAX_NAME_WORD_COUNT && !isNoun(next) && !next.of;
  // A capital marks a noun in German, and a person or a place in the other languages.
  if (!isWholeName || isCapitalized(term) !== syntax.hasCompoundNouns) return false;
  const leadIndex = terms.skipBackward(index, isObjectLead) - 1;
  const lead = terms.getTags(leadIndex);
  // "mit Salsiz bestreuen"
  if (next.finalVerb && next.additionCue) return lead.with || endsClause(lead);
  const isBetweenFoods =
    isPause(lead) &&
    terms.getTags(leadIndex - 1).food &&
    endsClause(next) &&
    terms.getTags(to + 1).food;
  // "…, with lavash."
  const isSideDish = lead.with && leadIndex === index - 1 && next.sentenceEnd;
  return isBetweenFoods || isSideDish || governsFood(terms, leadIndex);
}

/** Tags as a food each unlisted word that stands where only a food can: "add the puntarelle". */
export function tagUnlistedFoods(terms: TermList, syntax: Syntax): TermList {
  return new TermList(
    terms.items.map((term, index) =>
      term.tags.unknown && !term.tags.nonFood && isUnlistedFood(terms, index, syntax)
        ? updateTerm(term, { tags: addTag(term.tags, 'food') })
        : term
    )
  );
}
