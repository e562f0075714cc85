import { hasQuantity, type Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isConnective, isDeterminer, isMeasure, isNoun } from '../terms/predicates';
import { getTags, getTerm, hasTerm, type Term, type TermRange } from '../terms/term';
import { findClauseStarts } from './boundaries';
import { findTimerSeconds } from './timers';

/**
 * - `list`: names ingredients and gives no instruction.
 * - `action`: an instruction with a verb or a timer.
 * - `fragment`: part of the method without a known verb: "in a large bowl", "then two eggs".
 * - `aside`: not about the recipe.
 * - `empty`: only links and cues.
 */
type ClauseKind = 'list' | 'action' | 'fragment' | 'aside' | 'empty';

export interface Clause extends TermRange {
  kind: ClauseKind;
  mentions: Mention[];
  timerSeconds: number | null;
}

/** Without a cue, fewer foods than this before a final verb are its objects, not a list. */
const MIN_UNCUED_LIST_LENGTH = 3;

function isContent(tags: Tags): boolean {
  return !isConnective(tags) && !tags.methodCue && !tags.correction;
}

function isInstructionVerb(tags: Tags): boolean {
  return tags.verb && !tags.listCue;
}

function classifyUntimedClause(terms: Term[], range: TermRange, mentions: Mention[]): ClauseKind {
  // "My mum adds…" is an aside, and "add as much as my mum did" is not.
  const first = terms
    .slice(range.from, range.to)
    .find(({ tags }) => tags.aside || (isInstructionVerb(tags) && !tags.titleCue));
  if (first?.tags.aside && !mentions.some(hasQuantity)) return 'aside';
  if (hasTerm(terms, range, isInstructionVerb)) return 'action';
  return hasTerm(terms, range, (tags) => isContent(tags) && !tags.object && !tags.subject)
    ? 'fragment'
    : 'empty';
}

function createClause(terms: Term[], range: TermRange, mentions: Mention[]): Clause {
  const timerSeconds = findTimerSeconds(terms, range);
  const kind = timerSeconds === null ? classifyUntimedClause(terms, range, mentions) : 'action';
  return { from: range.from, to: range.to, kind, mentions, timerSeconds };
}

/** Whether `gap`, between two foods, has only links or a heading such as "for the sauce". */
function isListGap(terms: Term[], gap: TermRange): boolean {
  if (hasTerm(terms, gap, (tags) => tags.for || tags.listCue)) return true;
  return !hasTerm(
    terms,
    gap,
    (tags) => isContent(tags) && !tags.quantifier && !tags.common && !tags.approximation
  );
}

/**
 * Divides a clause in which the list runs into the method with no boundary, as it does when the
 * verb comes last: "…und 4 Würstchen | den Speck würfeln".
 */
function splitLeadingList(terms: Term[], clause: Clause, followsList: boolean): Clause[] {
  const keys = new Set<string>();
  let listTo = clause.from;
  let listLength = 0;
  for (const mention of clause.mentions) {
    const { key } = getTerm(mention.nameTerms, 0);
    const gap = { from: listTo, to: mention.from };
    const isItem = listLength === 0 ? !mention.isDefinite : isListGap(terms, gap);
    if (!isItem || (keys.has(key) && !hasQuantity(mention))) break;
    keys.add(key);
    listTo = mention.to;
    listLength += 1;
  }
  const list = { from: clause.from, to: Math.min(listTo, clause.to) };
  const isCued = followsList || hasTerm(terms, list, (tags) => tags.listCue);
  const isLongEnough = listLength >= (isCued ? 1 : MIN_UNCUED_LIST_LENGTH);
  const hasOwnObject = listLength < clause.mentions.length || isCued;
  const startsSentence = followsList && getTags(terms, clause.from - 1).sentenceEnd;
  const isList = isLongEnough && hasOwnObject && !startsSentence;
  if (!isList || hasTerm(terms, list, isInstructionVerb)) return [clause];
  return [
    createClause(terms, list, clause.mentions.slice(0, listLength)),
    createClause(terms, { from: list.to, to: clause.to }, clause.mentions.slice(listLength)),
  ];
}

/** Divides "…and salt | in a large bowl" where the words after the last food start the method. */
function splitListTail(terms: Term[], clause: Clause): Clause[] {
  const tail = { from: clause.mentions.at(-1)?.to ?? clause.to, to: clause.to };
  const startsMethod =
    !getTags(terms, tail.from).for &&
    !getTags(terms, clause.to - 1).sentenceEnd &&
    hasTerm(terms, tail, (tags) => tags.equipment || isDeterminer(tags));
  return startsMethod ? [{ ...clause, to: tail.from }, createClause(terms, tail, [])] : [clause];
}

/** Classifies a clause without a verb that comes before the method. */
function classifyOpeningFragment(terms: Term[], clause: Clause): ClauseKind {
  const { mentions } = clause;
  const hasUtensil = hasTerm(
    terms,
    clause,
    (tags) => (tags.equipment && !tags.unit) || tags.setting
  );
  const isCued = hasTerm(terms, clause, (tags) => tags.listCue);
  if (isCued || mentions.length >= MIN_UNCUED_LIST_LENGTH) return 'list';
  if (hasUtensil) return 'fragment';
  if (mentions.some(({ isDefinite }) => !isDefinite)) return 'list';
  if (mentions.length > 0) return 'fragment';
  const isHeading =
    hasTerm(terms, clause, (tags) => tags.for) && hasTerm(terms, clause, (tags) => tags.product);
  if (isHeading) return 'list';
  return hasTerm(terms, clause, (tags) => tags.unknown || isNoun(tags) || isMeasure(tags))
    ? 'aside'
    : 'empty';
}

/** Divides `terms` into clauses, and decides which are the list, the method and asides. */
export function findClauses(terms: Term[], mentions: Mention[], syntax: Syntax): Clause[] {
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
      if (clause.kind === 'fragment' && !isInMethod) {
        clause.kind = classifyOpeningFragment(terms, clause);
      } else if (clause.kind === 'fragment' && clause.mentions.some(hasQuantity)) {
        if (hasTerm(terms, clause, (tags) => tags.listCue)) clause.kind = 'list';
      }
      // "Preheat the oven" can come before the list.
      const handlesFood = mentionIndex > 0 || clause.timerSeconds !== null;
      isInMethod ||= clause.kind === 'action' && handlesFood;
      clauses.push(clause);
    }
  });
  return clauses;
}
