import { hasQuantity, type Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import { isConnective, isDeterminer, isPause } from '../terms/predicates';
import {
  getTags,
  hasTerm,
  joinTerms,
  skipBackward,
  skipForward,
  type Term,
  type TermRange,
} from '../terms/term';
import { capitalizeText } from '../text';
import type { Clause } from './clauseKinds';

/** A term that a step does not start with: "and", "okay", "sorry". */
export function isLeadingPadding(tags: Tags): boolean {
  const isApology = tags.correction && !tags.verb && !tags.negation && !tags.preverb;
  return !tags.sequence && (isConnective(tags) || tags.methodCue || isApology);
}

function isTrailingPadding(tags: Tags): boolean {
  if (tags.manner || tags.preposition) return false;
  return isConnective(tags) || tags.subordinator;
}

function isArticle(tags: Tags): boolean {
  return isDeterminer(tags) && !tags.preposition;
}

/** Returns the text of `range`, with a comma between foods that were spoken back to back. */
function formatClause(terms: Term[], { from, to }: TermRange, mentions: Mention[]): string {
  let text = '';
  let partFrom = from;
  mentions.forEach((mention, index) => {
    const next = mentions[index + 1];
    const isAdjacent =
      next &&
      !getTags(terms, next.from).preposition &&
      skipBackward(terms, next.from, isArticle) === mention.to;
    if (!isAdjacent || mention.to <= partFrom || mention.to >= to) return;
    text += `${joinTerms(terms, { from: partFrom, to: mention.to })}, `;
    partFrom = mention.to;
  });
  return text + joinTerms(terms, { from: partFrom, to });
}

function needsComma(terms: Term[], previous: Clause, clause: Clause): boolean {
  if (isPause(getTags(terms, previous.to - 1)) || previous.to < clause.from) return true;
  // A fragment without a quantity is the subject or the setting of the verb after it.
  if (previous.kind === 'fragment') return previous.mentions.some(hasQuantity);
  return clause.kind === 'action' || !hasTerm(terms, clause, (tags) => tags.aside || tags.listCue);
}

/** Writes `clauses` as sentences, with the capitals and punctuation that dictation omits. */
export function formatStepText(terms: Term[], clauses: Clause[]): string {
  let text = '';
  let previous: Clause | undefined;
  for (const clause of clauses) {
    const from = skipForward(terms, clause.from, isLeadingPadding);
    const to = skipBackward(terms, clause.to, isTrailingPadding);
    if (from >= to) continue;
    const isPunctuated = getTags(terms, clause.to - 1).punctuation;
    const content = formatClause(terms, { from, to }, isPunctuated ? [] : clause.mentions);
    const link = terms.slice(clause.from, from).find(({ tags }) => tags.and);
    if (!previous) text = capitalizeText(content);
    else if (getTags(terms, clause.from - 1).sentenceEnd) text += `. ${capitalizeText(content)}`;
    else if (link) text += ` ${link.text} ${content}`;
    else text += `${needsComma(terms, previous, clause) ? ',' : ''} ${content}`;
    previous = clause;
  }
  return text && `${text}.`;
}
