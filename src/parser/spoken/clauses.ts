import { hasQuantity, type Mention } from '../foods/mentions';
import type { Syntax } from '../lexicon/types';
import { isDeterminer } from '../terms/predicates';
import type { TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import { findClauseStarts } from './boundaries';
import {
  classifyMethodClause,
  classifyOpeningClause,
  createClause,
  isContent,
  isInstructionVerb,
  MIN_LIST_LENGTH,
  type Clause,
} from './clauseKinds';

/** Whether `gap`, between two foods, has only links or a heading such as "for the sauce". */
function isListGap(terms: TermList, gap: TermRange): boolean {
  if (terms.hasTerm(gap, (tags) => tags.for || tags.listCue)) return true;
  return !terms.hasTerm(
    gap,
    (tags) => isContent(tags) && !tags.quantifier && !tags.common && !tags.approximation
  );
}

/**
 * Divides a clause in which the list runs into the method with no boundary, as it does when the
 * verb comes last: "…und 4 Würstchen | den Speck würfeln".
 */
function splitLeadingList(terms: TermList, clause: Clause, followsList: boolean): Clause[] {
  const keys = new Set<string>();
  let listTo = clause.from;
  let listLength = 0;
  for (const mention of clause.mentions) {
    const key = mention.nameTerms[0]?.key ?? '';
    const gap = { from: listTo, to: mention.from };
    const isItem = listLength === 0 ? !mention.isDefinite : isListGap(terms, gap);
    if (!isItem || (keys.has(key) && !hasQuantity(mention))) break;
    keys.add(key);
    listTo = mention.to;
    listLength += 1;
  }
  const list = { from: clause.from, to: Math.min(listTo, clause.to) };
  const isCued = followsList || terms.hasTerm(list, (tags) => tags.listCue);
  const isLongEnough = listLength >= (isCued ? 1 : MIN_LIST_LENGTH);
  const hasOwnObject = listLength < clause.mentions.length || isCued;
  const startsSentence = followsList && terms.getTags(clause.from - 1).sentenceEnd;
  const isList = isLongEnough && hasOwnObject && !startsSentence;
  if (!isList || terms.hasTerm(list, isInstructionVerb)) return [clause];
  return [
    createClause(terms, list, clause.mentions.slice(0, listLength)),
    createClause(terms, { from: list.to, to: clause.to }, clause.mentions.slice(listLength)),
  ];
}

/** Divides "…and salt | in a large bowl" where the words after the last food start the method. */
function splitListTail(terms: TermList, clause: Clause): Clause[] {
  const tail = { from: clause.mentions.at(-1)?.to ?? clause.to, to: clause.to };
  const startsMethod =
    !terms.getTags(tail.from).for &&
    !terms.getTags(clause.to - 1).sentenceEnd &&
    terms.hasTerm(tail, (tags) => tags.equipment || isDeterminer(tags));
  return startsMethod ? [{ ...clause, to: tail.from }, createClause(terms, tail, [])] : [clause];
}

/** Divides `terms` into clauses, and decides which are the list, the method and asides. */
export function findClauses(terms: TermList, mentions: Mention[], syntax: Syntax): Clause[] {
  const starts = findClauseStarts(terms, syntax);
  const clauses: Clause[] = [];
  let mentionIndex = 0;
  let isInMethod = false;
  starts.forEach((from, index) => {
    const to = starts[index + 1] ?? terms.length;
    const mentionFrom = mentionIndex;
    while ((mentions[mentionIndex]?.from ?? to) < to) mentionIndex += 1;
    const whole = createClause(terms, { from, to }, mentions.slice(mentionFrom, mentionIndex));
    let parts = [whole];
    if (!isInMethod && whole.kind === 'fragment') parts = splitListTail(terms, whole);
    if (!isInMethod && whole.kind === 'action') {
      parts = splitLeadingList(terms, whole, clauses.at(-1)?.kind === 'list');
    }
    for (const clause of parts) {
      clause.kind = isInMethod
        ? classifyMethodClause(terms, clause)
        : classifyOpeningClause(terms, clause);
      // "Preheat the oven" can come before the list.
      const handlesFood = mentionIndex > 0 || clause.timerSeconds !== null;
      isInMethod ||= clause.kind === 'action' && handlesFood;
      clauses.push(clause);
    }
  });
  return clauses;
}
