import { isPause } from '../terms/predicates';
import { getTags, getTerm, type Term } from '../terms/term';

/** Whether `term` is a filler, a discourse marker between commas, or a stutter: "and and". */
function isFiller(terms: Term[], index: number, { tags, key }: Term): boolean {
  if (tags.filler) return true;
  if (tags.and || tags.indefinite || tags.with) return getTerm(terms, index + 1).key === key;
  if (!tags.discourse || tags.correction || tags.sequence) return false;
  return getTags(terms, index - 1).punctuation && isPause(getTags(terms, index + 1));
}

/** Removes each filler with the commas that set it off. */
export function removeFillers(terms: Term[]): Term[] {
  const result: Term[] = [];
  let followsFiller = false;
  terms.forEach((term, index) => {
    const isClosingComma = followsFiller && isPause(term.tags);
    followsFiller = isFiller(terms, index, term);
    if (!followsFiller) {
      if (!isClosingComma) result.push(term);
      return;
    }
    const before = getTags(result, result.length - 2);
    const interruptsPhrase =
      before.preposition || before.and || before.sequence || before.amount || before.verb;
    const isNeedless = interruptsPhrase || getTags(terms, index + 1).sentenceEnd;
    if (isNeedless && isPause(getTags(result, result.length - 1))) result.pop();
  });
  return result;
}
