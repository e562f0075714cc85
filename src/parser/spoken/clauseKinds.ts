import { hasQuantity, type Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import { isConnective, isMeasure, isNoun } from '../terms/predicates';
import type { TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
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

/** Without a cue, fewer foods than this in a row can be the objects of a verb. */
export const MIN_LIST_LENGTH = 3;

export function isContent(tags: Tags): boolean {
  return !isConnective(tags) && !tags.methodCue && !tags.correction;
}

export function isInstructionVerb(tags: Tags): boolean {
  return tags.verb && !tags.listCue;
}

/** "Make" and inferred verbs occur in anecdotes as often as in instructions. */
function isCookingVerb(tags: Tags): boolean {
  return isInstructionVerb(tags) && !tags.titleCue && !tags.inferredVerb;
}

/** "My mum adds…" is an aside, and "add as much as my mum did" is not. */
function startsWithAside(terms: TermList, { from, to }: TermRange): boolean {
  const first = terms
    .slice(from, to)
    .find(({ tags }) => tags.aside || tags.untimedCue || isCookingVerb(tags));
  return first?.tags.aside ?? false;
}

function classifyUntimedClause(terms: TermList, range: TermRange, mentions: Mention[]): ClauseKind {
  if (startsWithAside(terms, range) && !mentions.some(hasQuantity)) return 'aside';
  if (terms.hasTerm(range, isInstructionVerb)) return 'action';
  const hasContent = terms.hasTerm(
    range,
    (tags) => isContent(tags) && !tags.object && !tags.subject
  );
  return hasContent ? 'fragment' : 'empty';
}

/** Creates the clause for `range`, with the kind that its own words imply. */
export function createClause(terms: TermList, range: TermRange, mentions: Mention[]): Clause {
  const timerSeconds = findTimerSeconds(terms, range);
  const kind = timerSeconds === null ? classifyUntimedClause(terms, range, mentions) : 'action';
  return { from: range.from, to: range.to, kind, mentions, timerSeconds };
}

/** Refines the kind of a clause that comes before the method. */
export function classifyOpeningClause(terms: TermList, clause: Clause): ClauseKind {
  const { kind, mentions, timerSeconds } = clause;
  if (kind === 'aside' || kind === 'empty' || kind === 'list' || timerSeconds !== null) return kind;
  const isCued = terms.hasTerm(clause, (tags) => tags.listCue);
  const isLong = mentions.length >= MIN_LIST_LENGTH;
  if (isCued && isLong && mentions.some(hasQuantity)) return 'list';
  const isCommand = !terms.hasTerm(clause, (tags) => tags.subject || tags.preverb || tags.titleCue);
  const isCooking =
    mentions.length > 0 || terms.hasTerm(clause, (tags) => isCookingVerb(tags) || tags.product);
  if (kind === 'action' && (isCommand || isCooking)) return kind;
  const hasUtensil = terms.hasTerm(clause, (tags) => tags.equipment && !tags.unit);
  if (isCued || (isLong && !(hasUtensil && terms.hasTerm(clause, (tags) => tags.with)))) {
    return 'list';
  }
  if (hasUtensil) return kind;
  const isHeading =
    terms.hasTerm(clause, (tags) => tags.for) &&
    terms.hasTerm(clause, (tags) => tags.product || tags.hypernym);
  // In "spiralize 2 courgettes", the word before the only food is a verb that the lexicon lacks.
  const lead = { from: clause.from, to: mentions[0]?.from ?? clause.from };
  const isBare = !terms.hasTerm(lead, (tags) => tags.unknown || tags.shape);
  if (isHeading || (isBare && mentions.some(({ isDefinite }) => !isDefinite))) return 'list';
  if (mentions.length > 0) return kind;
  return terms.hasTerm(
    clause,
    (tags) => tags.unknown || tags.verb || isNoun(tags) || isMeasure(tags)
  )
    ? 'aside'
    : 'empty';
}

/** Refines the kind of a clause that comes after the first instruction. */
export function classifyMethodClause(terms: TermList, clause: Clause): ClauseKind {
  const { kind, mentions, from, to } = clause;
  if (kind !== 'fragment') return kind;
  if (mentions.length === 0) {
    const adjoinsMetadata = terms.getTags(from - 1).metadata || terms.getTags(to - 1).metadata;
    return adjoinsMetadata && !terms.hasTerm(clause, (tags) => isMeasure(tags) || tags.equipment)
      ? 'aside'
      : kind;
  }
  const isCued = terms.hasTerm(clause, (tags) => tags.listCue);
  return isCued && mentions.some(hasQuantity) ? 'list' : kind;
}
