import type { LiveTranscript } from '../../types/speech';

interface RecognitionResult {
  text: string;
  isFinal: boolean;
  /** iOS scores an interim result only when it is the last one of an utterance. */
  isUtteranceEnd: boolean;
  /** Whether the recognizer may repeat the earlier segments of its task, as iOS does. */
  mayBeCumulative: boolean;
}

/** A session consists of native tasks, and a task of segments. */
export interface TranscriptState {
  previousTasksText: string;
  segments: string[];
  interim: RecognitionResult | null;
}

export const INITIAL_TRANSCRIPT_STATE: TranscriptState = {
  previousTasksText: '',
  segments: [],
  interim: null,
};

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|\p{N}+|[\p{L}\p{M}]+/gu;
/** The fraction of words that remain unchanged when a recognizer revises a text. */
const MIN_REVISION_OVERLAP = 0.7;
const MAX_SPELLED_NUMBER_LENGTH = 32;

export function joinSegments(...segments: string[]): string {
  return segments.filter(Boolean).join(' ');
}

export function getLiveTranscript(state: TranscriptState): LiveTranscript {
  return {
    finalText: joinSegments(state.previousTasksText, ...state.segments),
    interimText: state.interim?.text ?? '',
  };
}

export function applyResult(state: TranscriptState, result: RecognitionResult): TranscriptState {
  if (result.text === '') return result.isFinal ? commitInterim(state) : state;
  if (isDuplicateFinal(state, result)) return state;

  const current = isNewUtterance(state.interim, result) ? commitInterim(state) : state;
  const segments = isCumulative(current, result) ? [] : current.segments;
  const next = { ...current, segments, interim: result };
  return result.isFinal ? commitInterim(next) : next;
}

/** Keeps the pending interim result, because a task can end without a final one. */
export function applyTaskEnd(state: TranscriptState): TranscriptState {
  const { finalText } = getLiveTranscript(commitInterim(state));
  return { ...INITIAL_TRANSCRIPT_STATE, previousTasksText: finalText };
}

function commitInterim(state: TranscriptState): TranscriptState {
  if (!state.interim) return state;
  return { ...state, segments: [...state.segments, state.interim.text], interim: null };
}

/** A phrase that is really spoken twice has interim results before its second final result. */
function isDuplicateFinal(
  { segments, interim }: TranscriptState,
  result: RecognitionResult
): boolean {
  if (!result.isFinal || interim) return false;
  return splitWords(result.text).join() === splitWords(segments.at(-1) ?? '').join();
}

/** Detects a recognizer that restarted its text after a pause, without a final result. */
function isNewUtterance(interim: RecognitionResult | null, result: RecognitionResult): boolean {
  if (!interim) return false;
  // Android's final result is its interim text with formatting, which can shorten it greatly.
  if (result.isFinal && !result.mayBeCumulative) return false;
  if (interim.isUtteranceEnd && !result.isFinal) {
    return getPrefixOverlap(splitWords(interim.text), splitWords(result.text)) < 0.5;
  }
  // A revision covers the same audio, so it halves in length only when a number becomes digits.
  const mayBeNumber =
    /\p{N}/u.test(result.text) && interim.text.length <= MAX_SPELLED_NUMBER_LENGTH;
  return !mayBeNumber && result.text.length < interim.text.length / 2;
}

/** Detects a result that begins with the task's committed segments, and so replaces them. */
function isCumulative({ segments, interim }: TranscriptState, result: RecognitionResult): boolean {
  if (!result.mayBeCumulative || segments.length === 0 || (interim && !result.isFinal)) {
    return false;
  }

  const committedWords = splitWords(segments.join(' '));
  const words = splitWords(result.text);
  if (interim) {
    const interimWords = splitWords(interim.text);
    return (
      getPrefixOverlap(committedWords, words.slice(0, -interimWords.length)) >=
        MIN_REVISION_OVERLAP &&
      words.slice(committedWords.length).some((word) => interimWords.includes(word))
    );
  }
  const minOverlap = result.isFinal ? 1 : MIN_REVISION_OVERLAP;
  return words.length > 1 && getPrefixOverlap(committedWords, words) >= minOverlap;
}

/** Returns the fraction of `prefixWords` that occurs at the start of `words`. */
function getPrefixOverlap(prefixWords: string[], words: string[]): number {
  const vocabulary = new Set(prefixWords);
  const matches = words.slice(0, prefixWords.length).filter((word) => vocabulary.has(word));
  return matches.length / prefixWords.length;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}
