import { addTag, createTags, type Tags } from '../lexicon/tags';
import type { Term, TermMatch } from './term';
import { TermList } from './termList';

interface NumberMatch {
  value: number;
  to: number;
}

const NUMBER = createTags('number');
const MAX_NUMBER_WORD_COUNT = 12;
/** Without a linking word, "10 15 minutes" is a range and "4 45 minutes" is not. */
const MAX_IMPLICIT_RANGE_RATIO = 2;

function getValue(terms: TermList, index: number): number {
  return terms.getTerm(index).value ?? 0;
}

/** Whether `addend` fills the empty digits of `sum`: 3 after 20, or 40 after 200. */
function fillsLowerDigits(sum: number, addend: number): boolean {
  if (sum % 100 === 0) return addend < (sum % 1000 === 0 ? 1000 : 100);
  // French counts on from sixty and eighty with ten to nineteen.
  return sum % 10 === 0 && addend < (sum % 20 === 0 && sum % 100 >= 60 ? 20 : 10);
}

/** Matches "42", "forty two", "two hundred and five" or "zwei|und|vierzig". */
function matchInteger(terms: TermList, from: number): NumberMatch | null {
  if (!terms.getTags(from).cardinal) return null;
  let value = getValue(terms, from);
  let to = from + 1;
  while (value > 0 && to - from < MAX_NUMBER_WORD_COUNT) {
    const isLinked = terms.getTags(to).and;
    const index = isLinked ? to + 1 : to;
    const { tags, separator } = terms.getTerm(index);
    if (!tags.cardinal || (isLinked && terms.getTags(index + 1).fraction)) break;
    const next = getValue(terms, index);
    // In "per dieci trecento grammi", "tre" belongs to the hundreds after it.
    const after = terms.getTerm(index + 1);
    if (value < 100 && separator === ' ' && after.separator === '' && after.value === 100) break;
    const factor = value % 1000;
    const isSpelled = !terms.getTags(to - 1).digits && (!tags.digits || value >= 100);
    const isArticle =
      tags.indefinite && !isLinked && separator === ' ' && !terms.getTags(index + 1).punctuation;
    const isInverted = isLinked && separator === '';
    if (!isLinked && !tags.digits && (next === 100 || next === 1000) && factor && factor < next) {
      value += factor * (next - 1);
    } else if (isSpelled && !isArticle && (isInverted || fillsLowerDigits(value, next))) {
      value += next;
    } else {
      break;
    }
    to = index + 1;
  }
  return { value, to };
}

/** Matches "point five" or "point zero three". */
function matchDecimalPart(terms: TermList, from: number): NumberMatch | null {
  if (!terms.getTags(from).decimalLink) return null;
  const hasLeadingZero = terms.getTerm(from + 1).value === 0;
  const digits = matchInteger(terms, from + (hasLeadingZero ? 2 : 1));
  if (!digits || !Number.isSafeInteger(digits.value)) return null;
  return { value: Number(`0.${hasLeadingZero ? '0' : ''}${digits.value}`), to: digits.to };
}

/** Matches "3/4", "half" or "three quarters". */
function matchFraction(terms: TermList, from: number): NumberMatch | null {
  const tags = terms.getTags(from);
  if (tags.fraction) return { value: getValue(terms, from), to: from + 1 };
  const next = terms.getTags(from + 1);
  if (!tags.cardinal || !next.fraction || next.digits) return null;
  const value = getValue(terms, from) * getValue(terms, from + 1);
  return value < 1 ? { value, to: from + 2 } : null;
}

/** Matches an integer with its decimal part or fraction: "2 1/4", "one and a half". */
function matchMixedNumber(terms: TermList, from: number): NumberMatch | null {
  const integer = matchInteger(terms, from);
  if (!integer || terms.getTags(from - 1).servingsCue) return integer;
  const link = terms.getTags(integer.to);
  const denominator = link.fractionLink && matchInteger(terms, integer.to + 1);
  if (denominator && denominator.value > integer.value) {
    return { value: integer.value / denominator.value, to: denominator.to };
  }
  // "1-1/2" is a mixed number, not a range.
  const isHyphenated = link.rangeLink && link.punctuation;
  const fractionIndex = link.and || isHyphenated ? integer.to + 1 : integer.to;
  const { tags, separator } = terms.getTerm(fractionIndex);
  // In "at 350 three quarters of an hour", the fraction is a separate number.
  const takesFraction = link.and || separator === '' || (tags.digits && integer.value < 100);
  const part =
    matchDecimalPart(terms, integer.to) ?? (takesFraction && matchFraction(terms, fractionIndex));
  return part ? { value: integer.value + part.value, to: part.to } : integer;
}

/** Matches one bound of a range, with its article and multiplier: "half a dozen". */
function matchBound(terms: TermList, from: number): NumberMatch | null {
  if (terms.getTags(from).multiplier) return { value: getValue(terms, from), to: from + 1 };
  const match =
    matchFraction(terms, from) ?? matchMixedNumber(terms, from) ?? matchDecimalPart(terms, from);
  if (!match) return null;
  const articleIndex = terms.getTags(match.to).of ? match.to + 1 : match.to;
  const to =
    match.value < 1 && terms.getTags(articleIndex).indefinite ? articleIndex + 1 : match.to;
  const multiplierIndex = terms.getTags(to).size ? to + 1 : to;
  return terms.getTags(multiplierIndex).multiplier
    ? { value: match.value * getValue(terms, multiplierIndex), to: multiplierIndex + 1 }
    : { value: match.value, to };
}

function matchUpperBound(terms: TermList, from: number, lower: NumberMatch): NumberMatch | null {
  const previous = terms.getTags(from - 1);
  if (previous.settingCue) return null;
  const link = terms.getTags(lower.to);
  const isExplicit = link.rangeLink || link.or;
  const hasLink = isExplicit || link.and || terms.getTerm(lower.to).text === ',';
  const upper = matchBound(terms, hasLink ? lower.to + 1 : lower.to);
  if (!upper || upper.value <= lower.value) return null;
  if (isExplicit) return upper;
  const isClose = upper.value <= lower.value * MAX_IMPLICIT_RANGE_RATIO;
  // In "serves four 6 eggs", the second number starts the list of ingredients.
  const isServingCount =
    (previous.servingsCue || previous.for) && !terms.getTags(upper.to).timeUnit;
  // In "1 2-inch piece" and "4 6 oz cans", it is a size.
  const isSize =
    terms.getTags(upper.to).settingNoun ||
    (terms.getTags(upper.to + 1).unit && terms.getTags(upper.to).unit);
  return isClose && !isSize && !isServingCount && !terms.getTags(from).indefinite ? upper : null;
}

function canContinueNumber(tags: Tags): boolean {
  const isLink =
    tags.and || tags.or || tags.of || tags.rangeLink || tags.decimalLink || tags.fractionLink;
  return (
    isLink || tags.cardinal || tags.fraction || tags.multiplier || tags.size || tags.punctuation
  );
}

function matchNumber(terms: TermList, from: number): TermMatch | null {
  const first = terms.getTags(from);
  const previous = terms.getTags(from - 1);
  // "Point five" is a number, but "boiling point five minutes" has none at "point".
  const isBareDecimal =
    first.decimalLink && (previous.punctuation || previous.and || previous.verb);
  if (!first.cardinal && !first.fraction && !first.multiplier && !isBareDecimal) return null;
  const isSingleWord = !isBareDecimal && !canContinueNumber(terms.getTags(from + 1));
  const lower = isSingleWord
    ? { value: getValue(terms, from), to: from + 1 }
    : matchBound(terms, from);
  if (!lower) return null;
  const upper = isSingleWord ? null : matchUpperBound(terms, from, lower);
  const range = { from, to: (upper ?? lower).to };
  // A single word keeps its other meanings: "a" is an article, and "quarter" is a verb.
  const tags = range.to === from + 1 ? addTag(first, 'number') : NUMBER;
  const note = upper ? terms.getText(range) : null;
  return terms.mergeRange(range, { tags, value: lower.value, note });
}

/** Merges each number expression into one term. A range keeps its text in `note`. */
export function mergeNumbers(words: Term[]): TermList {
  return new TermList(words).replaceMeasures(matchNumber);
}

/** Returns the end of "or two" at `from`, after a unit, or `from` if it is not there. */
export function findUpperCountEnd(terms: TermList, from: number, count: number): number {
  const next = terms.getTags(from + 2);
  const isUpperCount = terms.getTags(from).or && terms.getTerm(from + 1).value === count + 1;
  return isUpperCount && !next.timeUnit && (!next.unit || next.verb) ? from + 2 : from;
}

/** Matches "and a half" after a unit, unless it starts another amount: "and half a lemon". */
export function matchTrailingFraction(terms: TermList, from: number): NumberMatch | null {
  const { tags, value } = terms.getTerm(from + 1);
  if (!terms.getTags(from).and || !tags.number || value === null || value >= 1) return null;
  const next = terms.getTags(terms.getTags(from + 2).of ? from + 3 : from + 2);
  return (next.unit && !next.verb) || next.timeUnit ? null : { value, to: from + 2 };
}
