import type { SnippetSegment } from '../../types/search';
import { foldSearchText, isShortTerm } from './searchText';

interface TextRange {
  start: number;
  end: number;
}

const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 80;
const WORD_CHARACTER_PAIR = /^[\p{Ll}\d]{2}$/u;

function findTermRanges(foldedText: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = foldedText.indexOf(term);
  while (start !== -1) {
    const isInsideWord =
      start > 0 && WORD_CHARACTER_PAIR.test(foldedText.slice(start - 1, start + 1));
    if (!(isInsideWord && isShortTerm(term))) {
      ranges.push({ start, end: start + term.length });
    }
    start = foldedText.indexOf(term, start + 1);
  }
  return ranges;
}

export function containsTerm(text: string, term: string): boolean {
  return findTermRanges(foldSearchText(text), term).length > 0;
}

/** Splits `text` into segments that do and do not match one of the folded `terms`. */
export function highlightTerms(text: string, terms: string[]): SnippetSegment[] {
  const foldedText = foldSearchText(text);
  const matchFlags = new Uint8Array(foldedText.length);
  for (const { start, end } of terms.flatMap((term) => findTermRanges(foldedText, term))) {
    matchFlags.fill(1, start, end);
  }

  const segments: SnippetSegment[] = [];
  let foldedIndex = 0;
  for (const character of text) {
    const isKeptAscii = character <= '~' && character !== "'";
    const foldedLength = isKeptAscii ? 1 : foldSearchText(character).length;
    const isMatch = matchFlags[foldedIndex] === 1;
    const lastSegment = segments.at(-1);
    // A combining accent folds to nothing, and stays with its base letter.
    if (lastSegment && (lastSegment.isMatch === isMatch || foldedLength === 0)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    foldedIndex += foldedLength;
  }
  return segments;
}

/** Shortens `text` to the context of the first match of `terms`, with ellipses where it was cut. */
export function extractExcerpt(text: string, terms: string[]): string {
  const singleLine = text.trim().replace(/\s+/g, ' ');
  const segments = highlightTerms(singleLine, terms);
  const matchIndex = Math.max(
    segments.findIndex((segment) => segment.isMatch),
    0
  );
  const texts = segments.map((segment) => segment.text);
  return [
    truncateStart(texts.slice(0, matchIndex).join('')),
    texts[matchIndex],
    truncateEnd(texts.slice(matchIndex + 1).join('')),
  ].join('');
}

function truncateStart(text: string): string {
  const context = [...text].slice(-LEADING_CONTEXT_LENGTH).join('');
  return context === text ? text : `…${context.replace(/^\S* /, '')}`;
}

function truncateEnd(text: string): string {
  const context = [...text].slice(0, TRAILING_CONTEXT_LENGTH).join('');
  return context === text ? text : `${context.replace(/ \S*$/, '')}…`;
}
