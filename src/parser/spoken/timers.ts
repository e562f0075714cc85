import { LIMITS } from '../../utils/limits';
import type { Tags } from '../lexicon/tags';
import type { TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';

/** "A second" is an ordinal or a figure of speech. */
const MIN_TIMER_SECONDS = 2;
/** The most terms between a duration and an untimed cue after it: "15 minutes in total". */
const MAX_TRAILING_CUE_DISTANCE = 1;

function isDurationLead(tags: Tags): boolean {
  return !tags.intervalCue && (tags.approximation || tags.preposition || tags.definite);
}

/** A term that does not separate a duration from the cue that governs it. */
function isWithinClause(tags: Tags): boolean {
  return !tags.untimedCue && !tags.verb && !tags.sentenceEnd && !tags.sequence;
}

function isTimeOrSetting(tags: Tags): boolean {
  return tags.duration || tags.setting || tags.settingNoun;
}

/** Whether a cue marks the duration at `index` as a storage time or a total time. */
function hasUntimedCue(terms: TermList, index: number): boolean {
  if (terms.getTags(terms.skipBackward(index, isWithinClause) - 1).untimedCue) return true;
  const cueIndex = terms.skipForward(index + 1, isWithinClause);
  const isNear = cueIndex - index - 1 <= MAX_TRAILING_CUE_DISTANCE;
  if (!isNear || !terms.getTags(cueIndex).untimedCue) return false;
  // In "boil 10 minutes keeps for a week", the cue governs the next duration.
  const nextIndex = terms.skipForward(
    cueIndex + 1,
    (tags) => isWithinClause(tags) && !isTimeOrSetting(tags)
  );
  return !isTimeOrSetting(terms.getTags(nextIndex));
}

/** Whether the duration at `index` replaces the one before it: "8 hours, or on high for 4 hours". */
function isAlternative(terms: TermList, index: number): boolean {
  const linkIndex =
    terms.skipBackward(
      index,
      (tags) => isWithinClause(tags) && !tags.or && !tags.and && !tags.duration
    ) - 1;
  const previousIndex =
    terms.skipBackward(linkIndex, (tags) => isWithinClause(tags) && !tags.duration) - 1;
  return terms.getTags(linkIndex).or && terms.getTags(previousIndex).duration;
}

/** "a 12 hour shift", "plantão de 12 horas" */
function describesNonFood(terms: TermList, index: number): boolean {
  const previous = terms.getTags(index - 1);
  if (previous.of) return terms.getTags(index - 2).nonFood;
  return previous.indefinite && terms.getTags(index + 1).nonFood;
}

/** Whether the term at `index` is a duration that a cook would time. */
export function isTimer(terms: TermList, index: number): boolean {
  const { tags, value } = terms.getTerm(index);
  if (!tags.duration || value === null) return false;
  const isInRange = value >= MIN_TIMER_SECONDS && value <= LIMITS.timerSeconds;
  const lead = terms.getTags(terms.skipBackward(index, isDurationLead) - 1);
  if (!isInRange || lead.intervalCue || describesNonFood(terms, index)) return false;
  return !isAlternative(terms, index) && !hasUntimedCue(terms, index);
}

/** Returns the seconds of the first timer in `range`, which defaults to all of `terms`, or null. */
export function findTimerSeconds(terms: TermList, range?: TermRange): number | null {
  for (let index = range?.from ?? 0; index < (range?.to ?? terms.length); index += 1) {
    if (isTimer(terms, index)) return terms.getTerm(index).value;
  }
  return null;
}
