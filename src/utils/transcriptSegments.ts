import type { ParsedRecipe, Span } from '../parser';

interface TranscriptSegment {
  text: string;
  mark: 'unused' | 'clockTime' | null;
}

/** Splits `transcript` at the edges of its spans. A clock time takes precedence where they overlap. */
export function getTranscriptSegments(
  transcript: string,
  { unusedSpans, clockTimeSpans }: Pick<ParsedRecipe, 'unusedSpans' | 'clockTimeSpans'>
): TranscriptSegment[] {
  const edges = [...unusedSpans, ...clockTimeSpans].flatMap(({ start, end }) => [start, end]);
  const offsets = [...new Set([0, ...edges])]
    .filter((offset) => offset < transcript.length)
    .sort((first, second) => first - second);

  return offsets.map((offset, index) => {
    const text = transcript.slice(offset, offsets[index + 1]);
    if (containsOffset(clockTimeSpans, offset)) return { text, mark: 'clockTime' };
    return { text, mark: containsOffset(unusedSpans, offset) ? 'unused' : null };
  });
}

function containsOffset(spans: Span[], offset: number): boolean {
  return spans.some(({ start, end }) => start <= offset && offset < end);
}
