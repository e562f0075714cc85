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

function isVerbComplement(tags: Tags): boolean {
  return !tags.verb && (tags.with || tags.object || tags.preverb);
}

function isUnlistedFood(terms: TermList, index: number, syntax: Syntax): boolean {
  const to = terms.skipForward(index, (tags) => tags.unknown);
  const next = terms.getTags(to);
  const isWholeName = to - index <= MAX_NAME_WORD_COUNT && !isNoun(next) && !next.of;
  // A capital marks a noun in German, and a person or a place in the other languages.
  if (!isWholeName || isCapitalized(terms.getTerm(index)) !== syntax.hasCompoundNouns) return false;
  const leadIndex = terms.skipBackward(index, isObjectLead) - 1;
  const lead = terms.getTags(leadIndex);
  const isBare = leadIndex === index - 1;
  // "mit [Salsiz] bestreuen"
  if (next.finalVerb && next.additionCue) return lead.with || endsClause(lead);
  // "salt, [kalonji] and oil"
  if (isPause(lead) && endsClause(next)) {
    return terms.getTags(leadIndex - 1).food && terms.getTags(to + 1).food;
  }
  // "…with [lavash]."
  if (lead.with && isBare && next.sentenceEnd) return true;
  // In "servez [aussitôt]", the word without an article is an adverb.
  if (lead.verb && isBare && syntax.headPosition === 'first' && !endsClause(next)) return false;
  // "add the [puntarelle]", "season it with [kalonji]"
  return terms.getTags(terms.skipBackward(leadIndex + 1, isVerbComplement) - 1).additionCue;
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
