import { isPause } from '../terms/predicates';
import type { Term } from '../terms/term';
import { TermList } from '../terms/termList';

/** Whether `term` is a filler, a discourse marker between commas, or a stutter: "and and". */
function isFiller(terms: TermList, index: number, { tags, key }: Term): boolean {
  if (tags.filler) return true;
  if (tags.and || tags.indefinite || tags.with) return terms.getTerm(index + 1).key === key;
  if (!tags.discourse || tags.correction || tags.sequence) return false;
  return terms.getTags(index - 1).punctuation && isPause(terms.getTags(index + 1));
}

/** Removes each filler with the commas that set it off. */
export function removeFillers(terms: TermList): TermList {
  const result = new TermList();
  let followsFiller = false;
  terms.items.forEach((term, index) => {
    const isClosingComma = followsFiller && isPause(term.tags);
    followsFiller = isFiller(terms, index, term);
    if (!followsFiller) {
      if (!isClosingComma) result.items.push(term);
      return;
    }
    const before = result.getTags(result.length - 2);
    const interruptsPhrase =
      before.preposition || before.and || before.sequence || before.amount || before.verb;
    const isNeedless = interruptsPhrase || terms.getTags(index + 1).sentenceEnd;
    if (isNeedless && isPause(result.getTags(result.length - 1))) result.items.pop();
  });
  return result;
}
