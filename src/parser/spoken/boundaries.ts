import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { endsClause, isDeterminer, isNoun, isPause } from '../terms/predicates';
import type { TermList } from '../terms/termList';
import { isTimer } from './timers';

function isClauseLink(tags: Tags): boolean {
  return tags.and || tags.sequence || (tags.discourse && !tags.manner);
}

function isVerbLead(tags: Tags): boolean {
  return !tags.verb && (tags.subject || tags.preverb || isClauseLink(tags));
}

function canBeInObject(tags: Tags): boolean {
  return !tags.verb && !tags.punctuation && !tags.duration && !tags.preposition;
}

/** Returns the start of the words that lead up to the term at `index`: "and then you just". */
function findLeadStart(terms: TermList, index: number): number {
  let from = terms.skipBackward(index, isVerbLead);
  // A pronoun before "and", or joined to the previous verb ("égouttez-les"), ends that clause.
  while (from < index && terms.getTerm(from).separator === '-') from += 1;
  const linkIndex = terms.skipForward(from, (tags) => !tags.and && isVerbLead(tags));
  return linkIndex < index && !terms.getTags(from).discourse ? linkIndex : from;
}

/** Whether the subject of a dependent clause ends before `index`: "until the onions", "or it". */
function followsDependentSubject(terms: TermList, index: number): boolean {
  const subject = terms.getTags(index - 1);
  const hasArticle = (isNoun(subject) || subject.unknown) && terms.getTags(index - 2).definite;
  const link = terms.getTags(index - (hasArticle ? 3 : 2));
  return (hasArticle || subject.object) && (link.subordinator || link.condition || link.or);
}

/** Returns where the clause of the verb at `index` starts, or null if it continues a clause. */
function findVerbClauseStart(terms: TermList, index: number, syntax: Syntax): number | null {
  const from = findLeadStart(terms, index);
  if (terms.hasTerm({ from, to: index }, (tags) => tags.and || tags.sequence)) return from;
  const previous = terms.getTags(from - 1);
  const hasSubject = terms.hasTerm({ from, to: index }, (tags) => tags.subject);
  if (previous.subordinator || previous.condition || previous.or) return null;
  if (hasSubject) return from;
  if (followsDependentSubject(terms, from)) return null;
  // "let the dough rest"
  const governor = terms.getTags(terms.skipBackward(from, canBeInObject) - 1);
  // "mets cuire" is one instruction, and "whisk melt some butter" is two.
  const hasOwnObject = syntax.headPosition === 'last' && isDeterminer(terms.getTags(index + 1));
  const isComplement =
    (previous.verb && from === index && !hasOwnObject) ||
    governor.causative ||
    (previous.preposition && !previous.object);
  return isComplement ? null : from;
}

function canStartClause(tags: Tags): boolean {
  const isCue =
    tags.reminder ||
    tags.untimedCue ||
    tags.listCue ||
    tags.methodCue ||
    (tags.aside && !tags.setting);
  return isCue || tags.verb || tags.sentenceEnd || tags.sequence || tags.condition;
}

/** Whether a finite verb is last ("bis er Blasen wirft") or second ("Darauf verteile ich"). */
function isInsideClause(terms: TermList, index: number): boolean {
  const next = terms.getTags(index + 1);
  if (endsClause(terms.getTags(index - 1))) return false;
  const from = terms.skipBackward(index, (tags) => !endsClause(tags) && !tags.verb);
  return endsClause(next) || (next.subject && from > 0 && terms.getTags(from - 1).sentenceEnd);
}

/** Returns where a clause starts because of the term at `index`, or null. */
function findClauseStart(terms: TermList, index: number, syntax: Syntax): number | null {
  const tags = terms.getTags(index);
  const previous = terms.getTags(index - 1);
  const next = terms.getTags(index + 1);
  if (tags.sentenceEnd) return index + 1;
  if (tags.reminder || tags.condition || tags.untimedCue) return findLeadStart(terms, index);
  if (tags.listCue || tags.methodCue) {
    return previous.definite || previous.variety ? null : findLeadStart(terms, index);
  }
  if (tags.aside) {
    const from = findLeadStart(terms, terms.skipBackward(index, isDeterminer));
    const before = terms.getTags(from - 1);
    const isGoverned = (before.preposition && !before.object) || (before.verb && !before.finalVerb);
    if (isGoverned) return null;
    return before.subordinator ? from - 1 : from;
  }
  if (tags.sequence) {
    const followsFiniteVerb = syntax.hasFinalInfinitives && (previous.subject || previous.object);
    const isMidClause =
      next.subordinator || next.sentenceEnd || (followsFiniteVerb && !next.amount && !next.verb);
    return isMidClause ? null : terms.skipBackward(index, isClauseLink);
  }
  const isFinal = tags.finalVerb && !next.subject && (!previous.subject || previous.object);
  if (isFinal) return next.causative || next.sentenceEnd ? null : index + 1;
  if (syntax.hasFinalInfinitives && isInsideClause(terms, index)) return null;
  const isGerund = syntax.gerundEnding && terms.getTerm(index).key.endsWith(syntax.gerundEnding);
  return isGerund && !previous.preverb ? null : findVerbClauseStart(terms, index, syntax);
}

/** Returns where to divide two timers that share a clause: at a link, or after the first. */
function findTimerSplit(terms: TermList, firstIndex: number, secondIndex: number): number {
  for (let index = secondIndex - 1; index > firstIndex; index -= 1) {
    const tags = terms.getTags(index);
    if (tags.and || isPause(tags)) return index;
  }
  return firstIndex + 1;
}

/** Returns the index at which each clause starts, ascending. A clause has at most one timer. */
export function findClauseStarts(terms: TermList, syntax: Syntax): number[] {
  const starts = [0];
  let lastStart = 0;
  let timerIndex = -1;
  terms.items.forEach(({ tags }, index) => {
    let start = canStartClause(tags) ? findClauseStart(terms, index, syntax) : null;
    if (tags.duration && isTimer(terms, index)) {
      if (timerIndex >= lastStart) start = findTimerSplit(terms, timerIndex, index);
      timerIndex = index;
    }
    if (start === null || start <= lastStart || start >= terms.length) return;
    starts.push(start);
    lastStart = start;
  });
  return starts;
}
