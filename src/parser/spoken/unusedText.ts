import { isConnective, isNoun } from '../terms/predicates';
import type { TagPredicate, TermRange } from '../terms/term';
import { TermList } from '../terms/termList';
import type { Span } from '../types';

/** Returns the source span of each of `ranges` that says enough for the cook to miss it. */
export function findUnusedSpans(terms: TermList, ranges: TermRange[]): Span[] {
  return ranges.flatMap(({ from, to }) => {
    const wordFrom = terms.skipForward(from, (tags) => tags.punctuation);
    const rangeTerms = terms.slice(wordFrom, to).filter(({ tags }) => !tags.metadata);
    const words = rangeTerms.filter(({ tags }) => !tags.punctuation);
    if (words.length < 2 && !words.some(({ tags }) => tags.unknown || isNoun(tags))) return [];
    // A correction moves a later term forward, so the last term does not always end last.
    const end = rangeTerms.reduce((maximum, term) => Math.max(maximum, term.end), 0);
    return { start: terms.getTerm(wordFrom).start, end };
  });
}

/** Whether `preamble` already has an ingredient or an instruction. */
function isPartOfRecipe(terms: TermList, preamble: TermRange): boolean {
  const hasWord = (predicate: TagPredicate): boolean => terms.hasTerm(preamble, predicate);
  if (terms.slice(0, preamble.to).some(({ tags, unit }) => tags.amount && unit !== null)) {
    return true;
  }
  const first = terms.getTags(
    terms.skipForward(0, (tags) => isConnective(tags) || tags.sequence || tags.subject)
  );
  const isCommand = first.verb && !first.titleCue && hasWord((tags) => tags.food);
  const hasVerb = hasWord((tags) => tags.verb && !tags.titleCue);
  return isCommand || (hasVerb && hasWord((tags) => tags.duration || tags.equipment));
}

/** Returns `terms` without the `announcement` of the title and any small talk before it. */
export function removeOpening(
  terms: TermList,
  announcement: TermRange
): { remainder: TermList; unusedSpans: Span[] } {
  const preamble = { from: 0, to: announcement.from };
  const rest = terms.slice(announcement.to);
  if (isPartOfRecipe(terms, preamble)) {
    // Without a cue or a sentence of its own, the title is the object of an instruction.
    const isSeparate =
      terms.getTags(preamble.to - 1).sentenceEnd ||
      terms.hasTerm(announcement, (tags) => tags.titleCue && !tags.verb);
    const remainder = isSeparate ? new TermList([...terms.slice(0, preamble.to), ...rest]) : terms;
    return { remainder, unusedSpans: [] };
  }
  const isAnecdote = terms.hasTerm(
    preamble,
    (tags) => (tags.verb && !tags.titleCue) || tags.aside || tags.food || tags.nonFood
  );
  return {
    remainder: new TermList(rest),
    unusedSpans: isAnecdote ? findUnusedSpans(terms, [preamble]) : [],
  };
}
