import { createTags } from '../lexicon/tags';
import { hasNominalMeaning } from './ambiguousVerbs';
import { findUpperCountEnd, matchTrailingFraction } from './numbers';
import { endsClause, isAdjective, isEdible } from './predicates';
import type { TermMatch } from './term';
import type { TermList } from './termList';

interface DurationMatch {
  seconds: number;
  /** The length in seconds of the last unit that was read. */
  unitSeconds: number;
  to: number;
}

const DURATION = createTags('duration');
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SUBUNITS_PER_UNIT = 60;
/** Cooks add seconds only to a few minutes. */
const MAX_SECONDS_BEFORE_BARE_SECONDS = 180;

/** Matches "20 minutes", "10 more minutes", "a quarter of an hour" or "hora y media". */
function matchComponent(terms: TermList, from: number): DurationMatch | null {
  const first = terms.getTerm(from);
  if (!first.tags.number && !first.tags.timeUnit) return null;
  const unitIndex = first.tags.number
    ? terms.skipForward(from + 1, (tags) => tags.of || tags.additional || tags.size)
    : from;
  const { tags, value: unitSeconds } = terms.getTerm(unitIndex);
  if (!tags.timeUnit || unitSeconds === null) return null;
  const count = first.tags.number ? (first.value ?? 0) : 1;
  const fraction = matchTrailingFraction(terms, unitIndex + 1);
  if (fraction && !terms.getTags(fraction.to).food) {
    return { seconds: (count + fraction.value) * unitSeconds, unitSeconds, to: fraction.to };
  }
  if (!first.tags.number) return null;

  return {
    seconds: count * unitSeconds,
    unitSeconds,
    to: findUpperCountEnd(terms, unitIndex + 1, count),
  };
}

/** Whether the number at `index` ends "1h30", "an hour fifteen" or "une minute trente". */
function isBareSubunitCount(terms: TermList, index: number): boolean {
  const { tags, value, separator } = terms.getTerm(index);
  if (!tags.number || value === null || value >= SUBUNITS_PER_UNIT) return false;
  if (separator === '') return true;
  const next = terms.getTags(index + 1);
  const hasOwnNoun = isEdible(next) || isAdjective(next) || next.unit || next.settingNoun;
  return value >= 5 && value % 5 === 0 && !next.servingsNoun && (!hasOwnNoun || next.verb);
}

/** Matches a component and the smaller one after it: "an hour and 15 minutes". */
function matchSum(terms: TermList, from: number): DurationMatch | null {
  const first = matchComponent(terms, from);
  if (!first || first.seconds % first.unitSeconds !== 0) return first;
  const index = terms.getTags(first.to).and ? first.to + 1 : first.to;
  const second = matchComponent(terms, index);
  if (second) {
    const isSubunit = second.unitSeconds < first.unitSeconds && second.seconds < first.unitSeconds;
    return isSubunit ? { ...second, seconds: first.seconds + second.seconds } : first;
  }
  const takesBareSubunits =
    first.unitSeconds === SECONDS_PER_HOUR ||
    (first.unitSeconds === SECONDS_PER_MINUTE && first.seconds <= MAX_SECONDS_BEFORE_BARE_SECONDS);
  if (!takesBareSubunits || !isBareSubunitCount(terms, index)) return first;
  const seconds =
    first.seconds + ((terms.getTerm(index).value ?? 0) * first.unitSeconds) / SUBUNITS_PER_UNIT;
  return { ...first, seconds, to: index + 1 };
}

/** Matches "for 1:30" or "1:30 hours". Without a unit, the fields are hours and minutes. */
function matchClockDuration(terms: TermList, from: number): DurationMatch | null {
  const { tags, key } = terms.getTerm(from);
  if (!tags.clockTime) return null;
  const unit = terms.getTerm(from + 1);
  if (!unit.tags.timeUnit && !terms.getTags(from - 1).for) return null;
  const unitSeconds = (unit.tags.timeUnit && unit.value) || SECONDS_PER_HOUR;
  const [count = 0, subunitCount = 0] = key.split(':').map(Number);
  const seconds = (count + subunitCount / SUBUNITS_PER_UNIT) * unitSeconds;
  return { seconds, unitSeconds, to: from + (unit.tags.timeUnit ? 2 : 1) };
}

/** Matches "another ten" or "ten more" that ends a clause, if it is round or follows a time. */
function matchEllipticalMinutes(terms: TermList, from: number): DurationMatch | null {
  const { tags, value } = terms.getTerm(from);
  if (!tags.number || value === null || value < 2) return null;
  const to = terms.getTags(from + 1).additional ? from + 2 : from + 1;
  if (to === from + 1 && !terms.getTags(from - 1).additional) return null;
  const next = terms.getTags(to);
  if (!endsClause(next) && !next.subordinator && (!next.verb || hasNominalMeaning(next))) {
    return null;
  }
  const unitIndex = terms.skipBackward(from, (other) => !other.timeUnit && !other.unit) - 1;
  const isRoundNumber = value % 5 === 0 && value < SUBUNITS_PER_UNIT;
  return isRoundNumber || terms.getTags(unitIndex).timeUnit
    ? { seconds: value * SECONDS_PER_MINUTE, unitSeconds: SECONDS_PER_MINUTE, to }
    : null;
}

function matchDuration(terms: TermList, from: number): TermMatch | null {
  const lower =
    matchSum(terms, from) ?? matchClockDuration(terms, from) ?? matchEllipticalMinutes(terms, from);
  if (!lower) return null;
  const link = terms.getTerm(lower.to);
  const hasLink = link.tags.rangeLink || link.tags.or;
  const upper = hasLink ? matchSum(terms, lower.to + 1) : null;
  const to = upper && upper.seconds > lower.seconds ? upper.to : lower.to;
  return terms.mergeRange({ from, to }, { tags: DURATION, value: Math.round(lower.seconds) });
}

/** Merges each duration into one term whose value is its lower bound in seconds. */
export function mergeDurations(terms: TermList): TermList {
  return terms.replaceMeasures(matchDuration);
}
