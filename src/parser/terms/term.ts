import { createTags, type Tags } from '../lexicon/tags';
import type { LexiconEntry } from '../lexicon/types';
import type { Span } from '../types';

/** One or more tokens with one meaning: "olive oil", "two and a half cups". */
export interface Term extends Span, LexiconEntry {
  text: string;
  /** What stands between the previous term and this one: a space, a hyphen or nothing. */
  separator: string;
  /** The part of an amount that `value` and `unit` cannot hold: a range or a size. */
  note: string | null;
}

/** Indices into an array of terms; `to` is exclusive. */
export interface TermRange {
  from: number;
  to: number;
}

/** A term that replaces the terms from the current index up to `to`. */
export interface TermMatch {
  term: Term;
  to: number;
}

export type TagPredicate = (tags: Tags) => boolean;

/** No rule scans further than this many terms, which keeps every stage linear. */
const MAX_SCAN_LENGTH = 12;

const TEXT_BOUNDARY: Term = {
  start: 0,
  end: 0,
  text: '',
  separator: ' ',
  key: '',
  tags: createTags('punctuation', 'sentenceEnd'),
  value: null,
  unit: null,
  groups: [],
  note: null,
};

/** Returns the term at `index`. An index outside `terms` reads as the end of a sentence. */
export function getTerm(terms: Term[], index: number): Term {
  return (index >= 0 && index < terms.length && terms[index]) || TEXT_BOUNDARY;
}

export function getTags(terms: Term[], index: number): Tags {
  return getTerm(terms, index).tags;
}

export function isCapitalized({ text }: Term): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

/** Returns the end of the run of terms that starts at `from` and satisfies `predicate`. */
export function skipForward(terms: Term[], from: number, predicate: TagPredicate): number {
  const limit = Math.min(terms.length, from + MAX_SCAN_LENGTH);
  let index = from;
  while (index < limit && predicate(getTags(terms, index))) index += 1;
  return index;
}

/** Returns the start of the run of terms that ends before `to` and satisfies `predicate`. */
export function skipBackward(terms: Term[], to: number, predicate: TagPredicate): number {
  const limit = Math.max(0, to - MAX_SCAN_LENGTH);
  let index = to;
  while (index > limit && predicate(getTags(terms, index - 1))) index -= 1;
  return index;
}

export function hasTerm(terms: Term[], { from, to }: TermRange, predicate: TagPredicate): boolean {
  for (let index = from; index < to; index += 1) {
    if (predicate(getTags(terms, index))) return true;
  }
  return false;
}

/** Returns the text of `range`, which defaults to all of `terms`. */
export function joinTerms(terms: Term[], range?: TermRange): string {
  const from = range?.from ?? 0;
  const to = range?.to ?? terms.length;
  let text = '';
  for (let index = from; index < to; index += 1) {
    const term = getTerm(terms, index);
    text += index === from ? term.text : term.separator + term.text;
  }
  return text;
}

/** Returns a copy of `term` with `changes` applied. */
export function updateTerm(term: Term, changes: Partial<Term>): Term {
  return {
    start: term.start,
    end: changes.end ?? term.end,
    text: changes.text ?? term.text,
    separator: changes.separator ?? term.separator,
    key: term.key,
    tags: changes.tags ?? term.tags,
    value: changes.value ?? term.value,
    unit: changes.unit ?? term.unit,
    groups: term.groups,
    note: changes.note ?? term.note,
  };
}

/** Merges the terms of `range` into one term with the given `fields`. */
export function mergeTerms(terms: Term[], range: TermRange, fields: Partial<Term>): TermMatch {
  const term = updateTerm(getTerm(terms, range.from), fields);
  term.end = getTerm(terms, range.to - 1).end;
  term.text = joinTerms(terms, range);
  return { term, to: range.to };
}

/** Tries `matchAt` at each number or unit of `terms`, and replaces each range that it matches. */
export function replaceMeasures(
  terms: Term[],
  matchAt: (terms: Term[], index: number) => TermMatch | null
): Term[] {
  const result: Term[] = [];
  for (let index = 0; index < terms.length;) {
    const term = getTerm(terms, index);
    const { tags, value } = term;
    const canMatch = value !== null || tags.unit || tags.clockTime || tags.decimalLink;
    const match = canMatch ? matchAt(terms, index) : null;
    result.push(match ? match.term : term);
    index = match ? match.to : index + 1;
  }
  return result;
}
