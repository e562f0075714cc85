import { hasQuantity, type Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import { isConnective, isDeterminer, isPause } from '../terms/predicates';
import type { TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import { capitalizeText } from '../text';
import type { Clause } from './clauseKinds';

/** A term that a step does not start with: "and", "okay", "sorry". */
export function isLeadingPadding(tags: Tags): boolean {
  const isApology = tags.correction && !tags.verb && !tags.negation && !tags.preverb;
  return !tags.sequence && (isConnective(tags) || tags.methodCue || isApology);
}

function isTrailingPadding(tags: Tags): boolean {
  if (tags.manner || tags.preposition) return false;
  return isConnective(tags) || tags.subordinator || (tags.hesitation && !tags.verb);
}

function isArticle(tags: Tags): boolean {
  return isDeterminer(tags) && !tags.preposition;
}

/** Returns the text of `range`, with a comma between foods that were spoken back to back. */
function formatClause(terms: TermList, { from, to }: TermRange, mentions: Mention[]): string {
  let text = '';
  let partFrom = from;
  mentions.forEach((mention, index) => {
    const next = mentions[index + 1];
    const isAdjacent =
      next &&
      !terms.getTags(next.from).preposition &&
      terms.skipBackward(next.from, isArticle) === mention.to;
    if (!isAdjacent || mention.to <= partFrom || mention.to >= to) return;
    text += `${terms.getText({ from: partFrom, to: mention.to })}, `;
    partFrom = mention.to;
  });
  return text + terms.getText({ from: partFrom, to });
}

function needsComma(terms: TermList, previous: Clause, clause: Clause): boolean {
  if (isPause(terms.getTags(previous.to - 1)) || previous.to < clause.from) return true;
  // A fragment without a quantity is the subject or the setting of the verb after it.
  if (previous.kind === 'fragment') return previous.mentions.some(hasQuantity);
  return clause.kind === 'action' || !terms.hasTerm(clause, (tags) => tags.aside || tags.listCue);
}

/** Writes `clauses` as sentences, with the capitals and punctuation that dictation omits. */
export function formatStepText(terms: TermList, clauses: Clause[]): string {
  let text = '';
  let previous: Clause | undefined;
  for (const clause of clauses) {
    const from = terms.skipForward(clause.from, isLeadingPadding);
    const to = terms.skipBackward(clause.to, isTrailingPadding);
    if (from >= to) continue;
    const isPunctuated = terms.getTags(clause.to - 1).punctuation;
    const content = formatClause(terms, { from, to }, isPunctuated ? [] : clause.mentions);
    const link = terms.slice(clause.from, from).find(({ tags }) => tags.and);
    const startsSentence = terms.hasTerm(
      { from: clause.from - 1, to: from },
      (tags) => tags.sentenceEnd || tags.reminder
    );
    if (!previous) text = capitalizeText(content);
    else if (startsSentence) text += `. ${capitalizeText(content)}`;
    else if (link) text += ` ${link.text} ${content}`;
    else text += `${needsComma(terms, previous, clause) ? ',' : ''} ${content}`;
    previous = clause;
  }
  return text && `${text}.`;
}
