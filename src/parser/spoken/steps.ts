import { isNoun, isPause } from '../terms/predicates';
import type { TermList } from '../terms/termList';
import type { ParsedStep } from '../types';
import type { Clause } from './clauseKinds';
import { formatStepText, isLeadingPadding } from './stepText';

interface StepGroup {
  clauses: Clause[];
  timerSeconds: number | null;
  termCount: number;
  /** A step is complete once it has a main clause with a verb or a food. */
  isComplete: boolean;
}

/** The most terms that a step may have if it spans each kind of clause boundary. */
const STEP_LENGTHS = { sentence: 0, sequence: 0, verb: 6, conjunction: 28 };
/** A timer counts as this many terms, which keeps a timed step short. */
const TIMER_WEIGHT = 11;

function getBoundaryKind(terms: TermList, { from }: Clause): keyof typeof STEP_LENGTHS {
  if (terms.getTags(from - 1).sentenceEnd) return 'sentence';
  const lead = { from, to: terms.skipForward(from, isLeadingPadding) + 1 };
  if (terms.hasTerm(lead, (tags) => tags.sequence || tags.condition || tags.reminder)) {
    return 'sequence';
  }
  const isJoined =
    isPause(terms.getTags(from - 1)) || terms.hasTerm(lead, (tags) => tags.and || isPause(tags));
  return isJoined ? 'conjunction' : 'verb';
}

function isDependent(terms: TermList, clause: Clause): boolean {
  return (
    terms.hasTerm(clause, (tags) => tags.condition) && !terms.getTags(clause.to - 1).sentenceEnd
  );
}

/** Whether a clause without a verb is an instruction anyway: "then two eggs", "into the oven". */
function impliesAction(terms: TermList, clause: Clause): boolean {
  if (terms.hasTerm(clause, (tags) => tags.untimedCue || tags.reminder)) return false;
  const hasPreposition = terms.hasTerm(clause, (tags) => tags.preposition || tags.object);
  return clause.mentions.some(({ quantity }) => quantity !== null || hasPreposition);
}

function standsAlone(terms: TermList, fragment: Clause, next: Clause | undefined): boolean {
  const isSubjectOfNext = next?.from === fragment.to && getBoundaryKind(terms, next) === 'verb';
  return !isSubjectOfNext && impliesAction(terms, fragment);
}

function startsStep(
  terms: TermList,
  clause: Clause,
  next: Clause | undefined,
  group: StepGroup
): boolean {
  if (clause.timerSeconds !== null && group.timerSeconds !== null) return true;
  // "Den Teig schlagen | bis er Blasen wirft"
  const isSubordinate =
    terms.getTags(clause.from).subordinator &&
    terms.getTags(clause.from - 1).finalVerb &&
    !terms.hasTerm(clause, (tags) => tags.finalVerb);
  if (!group.isComplete || isSubordinate) return false;
  const boundaryKind = getBoundaryKind(terms, clause);
  if (clause.kind === 'fragment') {
    const leadsAction = next?.kind === 'action' && !terms.getTags(clause.to - 1).sentenceEnd;
    return STEP_LENGTHS[boundaryKind] === 0 && (leadsAction || impliesAction(terms, clause));
  }
  // A duration alone belongs to the instruction before it.
  if (
    !terms.hasTerm(clause, (tags) => tags.verb || tags.unknown || tags.preposition || isNoun(tags))
  ) {
    return false;
  }
  const timerWeight = (clause.timerSeconds ?? group.timerSeconds) === null ? 0 : TIMER_WEIGHT;
  return group.termCount + clause.to - clause.from + timerWeight > STEP_LENGTHS[boundaryKind];
}

function groupClauses(terms: TermList, clauses: Clause[]): StepGroup[] {
  const groups: StepGroup[] = [];
  clauses.forEach((clause, index) => {
    const next = clauses[index + 1];
    let group = groups.at(-1);
    if (!group || startsStep(terms, clause, next, group)) {
      group = { clauses: [], timerSeconds: null, termCount: 0, isComplete: false };
      groups.push(group);
    }
    group.clauses.push(clause);
    group.timerSeconds ??= clause.timerSeconds;
    group.termCount += clause.to - clause.from;
    const isMain =
      clause.kind === 'action' || (groups.length > 1 && standsAlone(terms, clause, next));
    group.isComplete ||= isMain && !isDependent(terms, clause);
  });
  return groups;
}

/** Groups the clauses of the method into steps, each with at most one timer. */
export function buildSteps(terms: TermList, clauses: Clause[]): ParsedStep[] {
  const method = clauses.filter(({ kind }) => kind === 'action' || kind === 'fragment');
  return groupClauses(terms, method)
    .map((group) => ({
      text: formatStepText(terms, group.clauses),
      timerSeconds: group.timerSeconds,
    }))
    .filter(({ text }) => text !== '');
}
