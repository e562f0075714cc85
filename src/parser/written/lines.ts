import type { Lexicon } from '../lexicon/types';
import { readWords } from '../terms/readTerms';
import type { Span } from '../types';

export interface Line extends Span {
  /** The line without its marker and its surrounding white space. */
  text: string;
  /** `text` with its marker. */
  fullText: string;
  marker: 'bullet' | 'number' | 'heading' | null;
  indent: number;
}

const MARKERS = [
  [
    'number',
    /^(?:(\p{L}+) )?\d{1,3} ?(?:\.[-)]|[.):、．]|º[.)]?|[-–](?= \p{Lu}))(?:\s+|$|(?=[\p{Lu}\p{Lo}]))/u,
  ],
  ['number', /^(?:[①-⑳]|\d\ufe0f?\u20e3)\s*/],
  ['heading', /^#{1,6}\s+/],
  ['bullet', /^(?:(?:[-*+]\s+)?\[[ xX]?\]\s*|[-*+–—]\s+|[•·・▪▢□◦‣●○☐✓✔]\s*|-(?=[\p{L}\d]))/u],
] as const;
const MARKDOWN_EMPHASIS = /\*\*|__/g;

function createLine(rawText: string, offset: number, lexicon: Lexicon): Line {
  const trimmed = rawText.trim();
  const indent = rawText.length - rawText.trimStart().length;
  const span = { start: offset + indent, end: offset + indent + trimmed.length };
  const text = trimmed.replace(MARKDOWN_EMPHASIS, '');
  for (const [marker, pattern] of MARKERS) {
    const match = pattern.exec(text);
    // "Step 2:" is a marker, and "Serves 2." is not.
    if (!match || (match[1] && !readWords(match[1], lexicon)[0]?.tags.stepLabel)) continue;
    return {
      ...span,
      fullText: text,
      text: text.slice(match[0].length),
      marker,
      indent,
    };
  }
  return { ...span, fullText: text, text, marker: null, indent };
}

/** Returns the lines of `source` that have any text. A bare marker counts only as the title. */
export function splitLines(source: string, lexicon: Lexicon): Line[] {
  return Array.from(source.matchAll(/[^\r\n]+/g), (match) =>
    createLine(match[0], match.index, lexicon)
  ).filter(({ text, fullText, start }) => (start === 0 ? fullText : text) !== '');
}

/** Whether `line` is indented under the numbered item `parent`. */
export function isNestedLine(line: Line, parent: Line | undefined): boolean {
  return parent?.marker === 'number' && line.indent > parent.indent + 1;
}
