import type { Tags } from '../lexicon/tags';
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

export function isCapitalized({ text }: Term): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

/** Returns the text of `terms`, with the spaces and hyphens between them. */
export function joinTerms(terms: readonly Term[]): string {
  let text = '';
  for (const term of terms) text += text === '' ? term.text : term.separator + term.text;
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
