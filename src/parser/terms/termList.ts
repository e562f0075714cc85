import { createTags, type Tags } from '../lexicon/tags';
import {
  joinTerms,
  updateTerm,
  type TagPredicate,
  type Term,
  type TermMatch,
  type TermRange,
} from './term';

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

/** A sequence of terms, with the bounded look-around that the stages of the parser use. */
export class TermList {
  readonly items: Term[];

  constructor(items: Term[] = []) {
    this.items = items;
  }

  get length(): number {
    return this.items.length;
  }

  /** Returns the term at `index`. An index outside the list reads as the end of a sentence. */
  getTerm(index: number): Term {
    if (index < 0 || index >= this.items.length) return TEXT_BOUNDARY;
    return this.items[index] ?? TEXT_BOUNDARY;
  }

  getTags(index: number): Tags {
    return this.getTerm(index).tags;
  }

  getText({ from, to }: TermRange): string {
    return to > from ? joinTerms(this.slice(from, to)) : '';
  }

  slice(from: number, to?: number): Term[] {
    return this.items.slice(from, to);
  }

  /** Returns the end of the run of terms that starts at `from` and satisfies `predicate`. */
  skipForward(from: number, predicate: TagPredicate): number {
    const limit = Math.min(this.items.length, from + MAX_SCAN_LENGTH);
    let index = from;
    while (index < limit && predicate(this.getTags(index))) index += 1;
    return index;
  }

  /** Returns the start of the run of terms that ends before `to` and satisfies `predicate`. */
  skipBackward(to: number, predicate: TagPredicate): number {
    const limit = Math.max(0, to - MAX_SCAN_LENGTH);
    let index = to;
    while (index > limit && predicate(this.getTags(index - 1))) index -= 1;
    return index;
  }

  hasTerm({ from, to }: TermRange, predicate: TagPredicate): boolean {
    for (let index = from; index < to; index += 1) {
      if (predicate(this.getTags(index))) return true;
    }
    return false;
  }

  /** Merges the terms of `range` into one term with the given `fields`. */
  mergeRange(range: TermRange, fields: Partial<Term>): TermMatch {
    const term = updateTerm(this.getTerm(range.from), fields);
    if (range.to > range.from + 1) {
      term.end = this.getTerm(range.to - 1).end;
      term.text = this.getText(range);
    }
    return { term, to: range.to };
  }

  /** Tries `matchAt` at each number or unit, and returns the list with each match in place. */
  replaceMeasures(matchAt: (terms: TermList, index: number) => TermMatch | null): TermList {
    const items = this.items.slice();
    let length = 0;
    for (let index = 0; index < this.items.length; length += 1) {
      const term = this.getTerm(index);
      const { tags, value } = term;
      const canMatch = value !== null || tags.unit || tags.clockTime || tags.decimalLink;
      const match = canMatch ? matchAt(this, index) : null;
      items[length] = match ? match.term : term;
      index = match ? match.to : index + 1;
    }
    items.length = length;
    return new TermList(items);
  }
}
