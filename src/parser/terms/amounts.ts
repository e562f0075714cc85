import { addTag, createTags } from '../lexicon/tags';
import { joinNotes } from '../text';
import { isContainerUnit, isExactUnit, isPortionUnit, type UnitId } from '../units';
import { findUpperCountEnd, matchTrailingFraction } from './numbers';
import { isAdjective, isNoteWord, isPause } from './predicates';
import {
  getTags,
  getTerm,
  joinTerms,
  mergeTerms,
  replaceMeasures,
  skipBackward,
  skipForward,
  type Term,
  type TermMatch,
} from './term';

const AMOUNT = createTags('amount');
const SETTING = createTags('setting');
/** The food groups that are sold in cuts. */
const CUT_GROUPS = ['meat', 'seafood'];
const SUBUNITS: Partial<Record<UnitId, { unit: UnitId; count: number }>> = {
  kg: { unit: 'g', count: 1000 },
  l: { unit: 'ml', count: 1000 },
  lb: { unit: 'oz', count: 16 },
};

/** Matches "180 degrees", "gas mark 4", "9 by 13" or "3 times". */
function matchSetting(terms: Term[], from: number): TermMatch | null {
  const { number, indefinite } = getTags(terms, from);
  if (!number) return null;
  const noun = getTags(terms, from + 1);
  if (noun.settingNoun) {
    const tags = noun.aside ? addTag(SETTING, 'aside') : SETTING;
    return mergeTerms(terms, { from, to: from + 2 }, { tags });
  }
  if (getTags(terms, from + 1).dimensionLink && getTags(terms, from + 2).number) {
    const next = getTerm(terms, from + 3);
    // "2 x 400 g tins" is an amount.
    if (isExactUnit(next.unit)) return null;
    const to = next.tags.settingNoun ? from + 4 : from + 3;
    return mergeTerms(terms, { from, to }, { tags: SETTING });
  }
  const isCued = getTags(terms, from - 1).settingCue && !indefinite;
  return isCued ? mergeTerms(terms, { from, to: from + 1 }, { tags: SETTING }) : null;
}

/** Matches a unit that has no number before it: "pinch of", "litro y medio". */
function matchBareUnit(terms: Term[], from: number): TermMatch | null {
  const tags = getTags(terms, from);
  const previous = getTags(terms, from - 1);
  const next = getTags(terms, from + 1);
  if (previous.definite) return null;
  const fraction = matchTrailingFraction(terms, from + 1);
  if (fraction && !getTags(terms, fraction.to).food) {
    return mergeTerms(
      terms,
      { from, to: fraction.to },
      { tags: AMOUNT, value: 1 + fraction.value }
    );
  }
  const isAmount = previous.quantifier ? next.of || next.food : next.of && !tags.plural;
  if (!isAmount || previous.into || tags.product || tags.foodPart) return null;
  const match = mergeTerms(terms, { from, to: from + 1 }, { tags: AMOUNT });
  match.term.value = null;
  return match;
}

/** Whether the number at `index` follows a bulb that has no amount yet: "garlic, five cloves". */
function followsBareBulb(terms: Term[], index: number): boolean {
  const foodIndex = skipBackward(terms, index, isPause) - 1;
  const lead = getTags(terms, foodIndex - 1);
  const hasAmount = lead.number || lead.of || lead.unit || isAdjective(lead);
  return !hasAmount && getTerm(terms, foodIndex).groups.includes('alliums');
}

/** Whether the unit word at `unitIndex`, after the number at `index`, is part of the food's name. */
function isUnitInName(terms: Term[], index: number, unitIndex: number): boolean {
  const tags = getTags(terms, unitIndex);
  const next = getTerm(terms, unitIndex + 1);
  // "2 T-bone steaks"
  if (next.separator === '-') return true;
  // "4 filets de poulet", but "un filet d'huile"
  if (next.tags.of) {
    return (
      tags.foodPart &&
      getTerm(terms, unitIndex + 2).groups.some((group) => CUT_GROUPS.includes(group))
    );
  }
  // "2 cloves and a bay leaf"
  const hasFood = getTags(terms, skipForward(terms, unitIndex + 1, isAdjective)).food;
  return tags.food && !hasFood && !followsBareBulb(terms, index);
}

/** Matches "3", "2 heaped tablespoons", "3/4 of a cup" or "a cup and a half". */
function matchAmount(terms: Term[], from: number): TermMatch | null {
  const number = getTerm(terms, from);
  if (!number.tags.number) return number.tags.unit ? matchBareUnit(terms, from) : null;
  const sizeIndex = skipForward(terms, from + 1, (tags) => tags.of || tags.additional);
  const unitIndex = skipForward(terms, sizeIndex, (tags) => isNoteWord(tags) && !tags.unit);
  const { tags, unit, value: unitFactor } = getTerm(terms, unitIndex);
  if (!tags.unit || isUnitInName(terms, from, unitIndex)) {
    return mergeTerms(terms, { from, to: from + 1 }, { tags: addTag(number.tags, 'amount') });
  }
  const count = number.value ?? 0;
  const fraction = count < 10 ? matchTrailingFraction(terms, unitIndex + 1) : null;
  const unitTo = fraction?.to ?? unitIndex + 1;
  // A note can also follow the unit: "a spoonful or two of", "una cucharada rasa de".
  const sizeTo = skipForward(
    terms,
    findUpperCountEnd(terms, unitTo, count),
    (other) => other.size || other.manner
  );
  const range = { from, to: getTags(terms, sizeTo).of ? sizeTo : unitTo };
  const rangeNote = number.note && `${number.note} ${getTerm(terms, unitIndex).text}`;
  return mergeTerms(terms, range, {
    tags: AMOUNT,
    value: (count + (fraction?.value ?? 0)) * (unitFactor ?? 1),
    unit,
    note: joinNotes(
      rangeNote,
      joinTerms(terms, { from: sizeIndex, to: unitIndex }),
      joinTerms(terms, { from: unitTo, to: range.to })
    ),
  });
}

/** Matches a container with its size: "2 (14 oz) cans", "a 400g tin", "une boîte de 400 g". */
function matchSizedContainer(terms: Term[], from: number): TermMatch | null {
  const count = getTerm(terms, from);
  if (!count.tags.amount) return null;
  const hasCount = !isExactUnit(count.unit);
  const sizeIndex = hasCount
    ? skipForward(terms, from + 1, (tags) => tags.of || tags.dimensionLink || isPause(tags))
    : from;
  const size = getTerm(terms, sizeIndex);
  if (!size.tags.setting && !(size.tags.amount && isExactUnit(size.unit))) return null;
  const fields = { tags: AMOUNT, value: hasCount ? count.value : 1, note: size.text };
  if (isContainerUnit(count.unit) && size.tags.amount) {
    return mergeTerms(terms, { from, to: sizeIndex + 1 }, fields);
  }
  const unitIndex = getTerm(terms, sizeIndex + 1).text === ')' ? sizeIndex + 2 : sizeIndex + 1;
  const { unit, value } = getTerm(terms, unitIndex);
  const isSized = isPortionUnit(unit) ? hasCount : isContainerUnit(unit) && size.tags.amount;
  if (value !== null || !isSized || (hasCount && count.unit)) return null;
  return mergeTerms(terms, { from, to: unitIndex + 1 }, { ...fields, unit });
}

/** Matches an amount and a smaller one that adds to it: "1 lb 4 oz", "un chilo e 200 grammi". */
function matchAmountSum(terms: Term[], from: number): TermMatch | null {
  const { tags, value, unit } = getTerm(terms, from);
  const subunit = tags.amount && unit && SUBUNITS[unit];
  if (!subunit || value === null) return null;
  const index = getTags(terms, from + 1).and ? from + 2 : from + 1;
  const part = getTerm(terms, index);
  // In "figs 1 kg and 200 g sugar", the first amount belongs to the food before it.
  const isTrailing = getTags(terms, skipBackward(terms, from, isPause) - 1).food;
  if (part.unit !== subunit.unit || part.value === null || isTrailing) return null;
  return mergeTerms(terms, { from, to: index + 1 }, { value: value + part.value / subunit.count });
}

/** Classifies each remaining number as a setting or as an amount, and merges it with its unit. */
export function mergeAmounts(terms: Term[]): Term[] {
  const merged = replaceMeasures(
    terms,
    (source, index) => matchSetting(source, index) ?? matchAmount(source, index)
  );
  return replaceMeasures(
    merged,
    (source, index) => matchAmountSum(source, index) ?? matchSizedContainer(source, index)
  );
}
