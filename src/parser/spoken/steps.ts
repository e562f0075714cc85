import type { Mention } from '../foods/mentions';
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
import type { ParsedStep } from '../types';
import type { Clause } from './clauses';

interface StepGroup {
  clauses: Clause[];
  timerSeconds: number | null;
  termCount: number;
  /** A step is complete once it has a main clause with a verb or a food. */
  isComplete: boolean;
}

/** The most terms that a step may have if it spans each kind of clause boundary. */
const STEP_LENGTHS = { sentence: 0, sequence: 0, verb: 6, conjunction: 28 };
/** A timed clause counts as this many more terms, since it usually deserves its own step. */
const TIMER_WEIGHT = 11;

function isPadding(tags: Tags): boolean {
  return (
    isConnective(tags) ||
    tags.methodCue ||
    (tags.correction && !tags.verb && !tags.negation && !tags.preverb)
  );
}

function getBoundaryKind(terms: Term[], { from }: Clause): keyof typeof STEP_LENGTHS {
  const lead = {
    from,
    to: skipForward(terms, from, (tags) => isPadding(tags) && !tags.sequence) + 1,
  };
  if (getTags(terms, from - 1).sentenceEnd) return 'sentence';
  if (hasTerm(terms, lead, (tags) => tags.sequence || tags.condition)) return 'sequence';
  const isJoined =
    isPause(getTags(terms, from - 1)) || hasTerm(terms, lead, (tags) => tags.and || isPause(tags));
  return isJoined ? 'conjunction' : 'verb';
}

function isDependent(terms: Term[], clause: Clause): boolean {
  return (
    hasTerm(terms, clause, (tags) => tags.condition) && !getTags(terms, clause.to - 1).sentenceEnd
  );
}

/** Whether a clause without a verb is an instruction anyway: "then two eggs", "into the oven". */
function impliesAction(terms: Term[], clause: Clause): boolean {
  if (hasTerm(terms, clause, (tags) => tags.untimedCue || tags.reminder)) return false;
  const hasPreposition = hasTerm(terms, clause, (tags) => tags.preposition || tags.object);
  return clause.mentions.some(({ quantity }) => quantity !== null || hasPreposition);
}

function startsStep(
  terms: Term[],
  clause: Clause,
  next: Clause | undefined,
  group: StepGroup
): boolean {
  if (clause.timerSeconds !== null && group.timerSeconds !== null) return true;
  if (!group.isComplete) return false;
  const boundaryKind = getBoundaryKind(terms, clause);
  if (clause.kind === 'fragment') {
    const leadsAction = next?.kind === 'action' && !getTags(terms, clause.to - 1).sentenceEnd;
    return STEP_LENGTHS[boundaryKind] === 0 && (leadsAction || impliesAction(terms, clause));
  }
  const timerWeight = clause.timerSeconds === null ? 0 : TIMER_WEIGHT;
  return group.termCount + clause.to - clause.from + timerWeight > STEP_LENGTHS[boundaryKind];
}

function groupClauses(terms: Term[], clauses: Clause[]): StepGroup[] {
  const groups: StepGroup[] = [];
  clauses.forEach((clause, index) => {
    let group = groups.at(-1);
    if (!group || startsStep(terms, clause, clauses[index + 1], group)) {
      group = { clauses: [], timerSeconds: null, termCount: 0, isComplete: false };
      groups.push(group);
    }
    group.clauses.push(clause);
    group.timerSeconds ??= clause.timerSeconds;
    group.termCount += clause.to - clause.from;
    const next = clauses[index + 1];
    const isSubjectOfNext = next?.from === clause.to && getBoundaryKind(terms, next) === 'verb';
    const standsAlone = groups.length > 1 && impliesAction(terms, clause) && !isSubjectOfNext;
    group.isComplete ||= (clause.kind === 'action' || standsAlone) && !isDependent(terms, clause);
  });
  return groups;
}

/** Returns the text of `range`, with a comma between foods that were spoken back to back. */
function formatClause(terms: Term[], { from, to }: TermRange, mentions: Mention[]): string {
  const parts: string[] = [];
  let partFrom = from;
  mentions.forEach((mention, index) => {
    const next = mentions[index + 1];
    const nextFrom =
      next && skipBackward(terms, next.from, (tags) => isDeterminer(tags) && !tags.preposition);
    if (nextFrom !== mention.to || mention.to <= partFrom || mention.to >= to) return;
    parts.push(joinTerms(terms, { from: partFrom, to: mention.to }));
    partFrom = mention.to;
  });
  return [...parts, joinTerms(terms, { from: partFrom, to })].join(', ');
}

/** A fragment without a quantity is the subject or the setting of the verb after it. */
function needsComma(terms: Term[], previous: Clause, clause: Clause): boolean {
  if (isPause(getTags(terms, previous.to - 1)) || previous.to < clause.from) return true;
  if (previous.kind === 'fragment')
    return previous.mentions.some(({ quantity }) => quantity !== null);
  return clause.kind === 'action' || !hasTerm(terms, clause, (tags) => tags.aside || tags.listCue);
}

/** Writes `clauses` as sentences, with the capitals and punctuation that dictation omits. */
function formatStepText(terms: Term[], clauses: Clause[]): string {
  let text = '';
  let previous: Clause | undefined;
  for (const clause of clauses) {
    const contentFrom = skipForward(
      terms,
      clause.from,
      (tags) => isPadding(tags) && !tags.sequence
    );
    const to = skipBackward(
      terms,
      clause.to,
      (tags) => (isConnective(tags) && !tags.manner) || (tags.subordinator && !tags.preposition)
    );
    if (contentFrom >= to) continue;
    const content = formatClause(terms, { from: contentFrom, to }, clause.mentions);
    const link = terms.slice(clause.from, contentFrom).find(({ tags }) => tags.and);
    if (!previous) text = capitalizeText(content);
    else if (getTags(terms, clause.from - 1).sentenceEnd) text += `. ${capitalizeText(content)}`;
    else if (link) text += ` ${link.text} ${content}`;
    else text += `${needsComma(terms, previous, clause) ? ',' : ''} ${content}`;
    previous = clause;
  }
  return text && `${text}.`;
}

/** Groups the clauses of the method into steps, each with at most one timer. */
export function buildSteps(terms: Term[], clauses: Clause[]): ParsedStep[] {
  const method = clauses.filter(({ kind }) => kind === 'action' || kind === 'fragment');
  return groupClauses(terms, method)
    .map((group) => ({
      text: formatStepText(terms, group.clauses),
      timerSeconds: group.timerSeconds,
    }))
    .filter(({ text }) => text !== '');
}
