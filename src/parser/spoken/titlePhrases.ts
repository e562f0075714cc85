import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isAdjective, isEdible, isNoun } from '../terms/predicates';
import { isCapitalized, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';

const MAX_TITLE_TERM_COUNT = 12;

export function isTitleWord(tags: Tags): boolean {
  if (tags.dish) return true;
  if (tags.amount || tags.aside || tags.listCue || tags.titleCue || tags.discourse) return false;
  return isNoun(tags) || isAdjective(tags) || tags.unknown || tags.unit || tags.timeUnit;
}

/** Returns the end of the words that link two parts of a title at `from`: "and", "à la". */
function findLinkEnd(terms: TermList, from: number): number {
  const tags = terms.getTags(from);
  if (tags.and) return terms.getTags(from + 1).kindLink ? findLinkEnd(terms, from + 1) : from + 1;
  if (!(tags.preposition || tags.quantifier) || tags.for) return from;
  return terms.getTags(from + 1).definite && !tags.definite ? from + 2 : from + 1;
}

/** Whether the word at `index`, with no link before it, is the first word after the title. */
function startsNewPhrase(terms: TermList, index: number, syntax: Syntax): boolean {
  const term = terms.getTerm(index);
  const { tags } = term;
  const previous = terms.getTags(index - 1);
  const next = terms.getTags(index + 1);
  if (syntax.hasCompoundNouns) {
    return isNoun(previous) && !next.punctuation && (tags.food || !isCapitalized(term));
  }
  if (syntax.headPosition === 'last') {
    const isComplete = previous.dish && !previous.food && !previous.variety;
    return isComplete && tags.food && !tags.dish && (next.amount || next.food);
  }
  if (tags.food) {
    // In "farine 250 grammes lait", the food has an amount after it.
    const amountIndex = terms.skipForward(index + 1, isAdjective);
    return terms.getTerm(amountIndex).unit !== null && !terms.getTags(amountIndex + 1).of;
  }
  if (!tags.unknown) return tags.dish && !tags.variety && previous.unknown;
  // One unlisted word is an adjective. A run of them that ends no sentence is a remark.
  const runTo = terms.skipForward(index, (other) => other.unknown);
  return !isCapitalized(term) && runTo - index > 1 && !terms.getTags(runTo).punctuation;
}

/** Returns the parts of the noun phrase at `from`, without their links: "soupe", "oignon". */
function findPhraseParts(terms: TermList, from: number, syntax: Syntax): TermRange[] {
  let part = { from, to: from + 1 };
  const parts = [part];
  while (part.to - from < MAX_TITLE_TERM_COUNT) {
    const index = findLinkEnd(terms, part.to);
    const { tags, separator } = terms.getTerm(index);
    const isLinked = index > part.to;
    const isNameWord = isTitleWord(tags) && (isLinked || !startsNewPhrase(terms, index, syntax));
    if (separator !== '-' && !isNameWord) break;
    if (isLinked && separator !== '-') parts.push((part = { from: index, to: index }));
    part.to = index + 1;
  }
  return parts;
}

/** Whether `part` says where, when or whence, rather than what the dish is: "in the hostel". */
function isCircumstance(terms: TermList, part: TermRange, previous: TermRange): boolean {
  const link = terms.getTags(previous.to);
  const isKind =
    link.of || link.kindLink || link.quantifier || link.rangeLink || link.with || link.and;
  const hasArticle = part.from > previous.to + 1;
  // "the stew over the bread"
  if (!isKind && !link.into && hasArticle) return true;
  if (terms.hasTerm(part, (tags) => isEdible(tags) || tags.dish || tags.product)) return false;
  if ((link.into || link.with) && hasArticle) return true;
  if (terms.getTerm(part.to).text === '.' && !terms.getTags(part.from).nonFood) return false;
  const followsFood = terms.hasTerm(previous, (tags) => isNoun(tags) || isAdjective(tags));
  const isSecondQualifier = !followsFood && terms.getTags(previous.from - 1).preposition;
  return !isKind || (isSecondQualifier && !isCapitalized(terms.getTerm(part.from)));
}

/** Returns the noun phrase that starts at `from`, without the words around the name of a dish. */
export function findTitlePhrase(terms: TermList, from: number, syntax: Syntax): TermRange {
  const parts = findPhraseParts(terms, from, syntax);
  const firstNoun = parts.find((part) => terms.hasTerm(part, isNoun));
  // In "fond of kedgeree", the name starts at the dish.
  const startsLater = firstNoun && terms.hasTerm(firstNoun, (tags) => tags.dish && !tags.food);
  const phrase = { from: startsLater ? firstNoun.from : from, to: from + 1 };
  let previous: TermRange | undefined;
  for (const part of parts) {
    if (previous && part.from > phrase.from && isCircumstance(terms, part, previous)) break;
    phrase.to = part.to;
    previous = part;
  }
  if (syntax.headPosition === 'first') return phrase;
  const nounTo = terms.skipBackward(phrase.to, (tags) => isAdjective(tags) && !isNoun(tags));
  return { from: phrase.from, to: Math.max(phrase.from + 1, nounTo) };
}
