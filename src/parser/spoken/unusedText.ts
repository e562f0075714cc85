import { isNoun } from '../terms/predicates';
import type { TermRange } from '../terms/term';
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

/** Returns `terms` without the `announcement` of the title and any small talk before it. */
export function removeOpening(
  terms: TermList,
  announcement: TermRange
): { remainder: TermList; unusedSpans: Span[] } {
  const range = { from: 0, to: announcement.from };
  const preamble = terms.slice(0, announcement.from);
  const rest = terms.slice(announcement.to);
  const hasVerb = terms.hasTerm(range, (tags) => tags.verb && !tags.titleCue);
  const hasAmount = preamble.some(({ tags, unit }) => tags.amount && unit !== null);
  const hasInstruction = hasVerb && terms.hasTerm(range, (tags) => tags.duration || tags.equipment);
  if (hasAmount || hasInstruction) {
    return { remainder: new TermList([...preamble, ...rest]), unusedSpans: [] };
  }
  const isAnecdote = hasVerb || terms.hasTerm(range, (tags) => tags.aside || tags.food);
  return {
    remainder: new TermList(rest),
    unusedSpans: isAnecdote ? findUnusedSpans(terms, [range]) : [],
  };
}
