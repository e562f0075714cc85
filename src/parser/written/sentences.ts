import { isTimer } from '../spoken/timers';
import { isPause } from '../terms/predicates';
import type { Term } from '../terms/term';
import { TermList } from '../terms/termList';
import { capitalizeText } from '../text';
import type { ParsedStep } from '../types';

/** Whether a sentence ends at `index`. A full stop before a small letter ends an abbreviation. */
function endsSentence(terms: TermList, index: number): boolean {
  const { tags, text } = terms.getTerm(index);
  const next = terms.getTerm(index + 1);
  if (!tags.sentenceEnd || text === ';' || next.tags.punctuation) return false;
  const initial = next.text.charAt(0);
  return text !== '.' || initial === initial.toUpperCase();
}

export function splitSentences(terms: TermList): TermList[] {
  const sentences: Term[][] = [];
  let from = 0;
  for (let index = 0; index < terms.length; index += 1) {
    if (index < terms.length - 1 && !endsSentence(terms, index)) continue;
    sentences.push(terms.slice(from, index + 1));
    from = index + 1;
  }
  return sentences
    .filter((items) => items.some(({ tags }) => !tags.punctuation))
    .map((items) => new TermList(items));
}

function createStep(text: string, timerSeconds: number | null): ParsedStep {
  return { text: capitalizeText(text.trim().replace(/[,，、،]$/, '')), timerSeconds };
}

/** Turns a sentence of `source` into one step for each of its timers, with its words unchanged. */
export function splitAtTimers(source: string, sentence: TermList): ParsedStep[] {
  const steps: ParsedStep[] = [];
  let { start } = sentence.getTerm(0);
  let splitOffset = start;
  let timerSeconds: number | null = null;
  sentence.items.forEach((term, index) => {
    if (isPause(term.tags) || sentence.getTags(index + 1).and) splitOffset = term.end;
    if (!isTimer(sentence, index)) return;
    if (timerSeconds !== null) {
      const end = Math.min(splitOffset, term.start);
      steps.push(createStep(source.slice(start, end), timerSeconds));
      start = end;
    }
    timerSeconds = term.value;
    splitOffset = term.end;
  });
  const { end } = sentence.getTerm(sentence.length - 1);
  return [...steps, createStep(source.slice(start, end), timerSeconds)];
}
