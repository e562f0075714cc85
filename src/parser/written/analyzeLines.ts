import type { Lexicon } from '../lexicon/types';
import { readTerms } from '../terms/readTerms';
import { TermList } from '../terms/termList';
import { readHeading, type Section } from './lineKinds';
import { isNestedLine, type Line } from './lines';

export interface AnalyzedLine {
  line: Line;
  terms: TermList;
  /** `terms` without punctuation. */
  words: TermList;
  heading: Section | null;
}

function analyzeLine(line: Line, previous: Line | undefined, lexicon: Lexicon): AnalyzedLine {
  const terms = readTerms(line.text, lexicon);
  const words = new TermList(terms.items.filter(({ tags }) => !tags.punctuation));
  const heading = isNestedLine(line, previous) ? null : readHeading(line, words);
  return { line, terms, words, heading };
}

/** Joins a field that a web page lays out in two lines, "Prep" and "20 mins", or returns null. */
function joinField(label: Line, value: AnalyzedLine, lexicon: Lexicon): AnalyzedLine | null {
  const isValue = value.words.items.every(
    ({ tags }) => tags.duration || tags.number || tags.servingsNoun
  );
  if (!isValue || value.line.marker !== null) return null;
  const text = `${label.text.replace(/:$/, '')}: ${value.line.text}`;
  const line = { ...label, text, fullText: text, end: value.line.end };
  const field = analyzeLine(line, undefined, lexicon);
  const { prepTimeCue, cookTimeCue, servingsCue, untimedCue } = field.words.getTags(0);
  const isField = prepTimeCue || cookTimeCue || servingsCue || untimedCue;
  return isField && field.words.getTerm(1).value !== null ? field : null;
}

export function analyzeLines(lines: Line[], lexicon: Lexicon): AnalyzedLine[] {
  const rows: AnalyzedLine[] = [];
  for (const line of lines) {
    const previous = rows.at(-1);
    const row = analyzeLine(line, previous?.line, lexicon);
    const field = previous?.words.length === 1 ? joinField(previous.line, row, lexicon) : null;
    if (field) rows.pop();
    rows.push(field ?? row);
  }
  return rows;
}
