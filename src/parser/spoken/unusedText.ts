import { isNoun } from '../terms/predicates';
import { getTerm, hasTerm, skipForward, type Term, type TermRange } from '../terms/term';
import type { Span } from '../types';

/** Returns the source span of each of `ranges` that says enough for the cook to miss it. */
export function findUnusedSpans(terms: Term[], ranges: TermRange[]): Span[] {
  return ranges.flatMap(({ from, to }) => {
    const wordFrom = skipForward(terms, from, (tags) => tags.punctuation);
    const rangeTerms = terms.slice(wordFrom, to).filter(({ tags }) => !tags.metadata);
    const words = rangeTerms.filter(({ tags }) => !tags.punctuation);
    if (words.length < 2 && !words.some(({ tags }) => tags.unknown || isNoun(tags))) return [];
    // A correction moves a later term forward, so the last term does not always end last.
    const end = rangeTerms.reduce((maximum, term) => Math.max(maximum, term.end), 0);
    return { start: getTerm(rangeTerms, 0).start, end };
  });
}

/** Returns `terms` without the `announcement` of the title and any small talk before it. */
export function removeOpening(
  terms: Term[],
  announcement: TermRange
): { body: Term[]; unusedSpans: Span[] } {
  const range = { from: 0, to: announcement.from };
  const preamble = terms.slice(0, announcement.from);
  const body = terms.slice(announcement.to);
  const hasVerb = hasTerm(terms, range, (tags) => tags.verb && !tags.titleCue);
  const hasAmount = preamble.some(({ tags, unit }) => tags.amount && unit !== null);
  const hasInstruction =
    hasVerb && hasTerm(terms, range, (tags) => tags.duration || tags.equipment);
  if (hasAmount || hasInstruction) return { body: [...preamble, ...body], unusedSpans: [] };
  const isAnecdote = hasVerb || hasTerm(terms, range, (tags) => tags.aside || tags.food);
  return { body, unusedSpans: isAnecdote ? findUnusedSpans(terms, [range]) : [] };
}
