import { addTag, createTags } from '../lexicon/tags';
import { joinNotes } from '../text';
import { isContainerUnit, isExactUnit, isPortionUnit, type UnitId } from '../units';
import { findUpperCountEnd, matchTrailingFraction } from './numbers';
import { isAdjective, isNoteWord, isPause } from './predicates';
import type { TermMatch } from './term';
import type { TermList } from './termList';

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
function matchSetting(terms: TermList, from: number): TermMatch | null {
  const { number, indefinite } = terms.getTags(from);
  if (!number) return null;
  const noun = terms.getTags(from + 1);
  if (noun.settingNoun) {
    const tags = noun.aside ? addTag(SETTING, 'aside') : SETTING;
    return terms.mergeRange({ from, to: from + 2 }, { tags });
  }
  if (terms.getTags(from + 1).dimensionLink && terms.getTags(from + 2).number) {
    const next = terms.getTerm(from + 3);
    // "2 x 400 g tins" is an amount, and "per tre persone" is a serving count.
    if (isExactUnit(next.unit) || next.tags.servingsNoun) return null;
    const to = next.tags.settingNoun ? from + 4 : from + 3;
    return terms.mergeRange({ from, to }, { tags: SETTING });
  }
  const isCued = terms.getTags(from - 1).settingCue && !indefinite;
  return isCued ? terms.mergeRange({ from, to: from + 1 }, { tags: SETTING }) : null;
}

/** Matches a unit that has no number before it: "pinch of", "litro y medio". */
function matchBareUnit(terms: TermList, from: number): TermMatch | null {
  const tags = terms.getTags(from);
  const previous = terms.getTags(from - 1);
  const next = terms.getTags(from + 1);
  if (previous.definite) return null;
  const fraction = matchTrailingFraction(terms, from + 1);
  if (fraction && !terms.getTags(fraction.to).food) {
    return terms.mergeRange({ from, to: fraction.to }, { tags: AMOUNT, value: 1 + fraction.value });
  }
  const isAmount = previous.quantifier ? next.of || next.food : next.of && !tags.plural;
  if (!isAmount || previous.into || tags.product || tags.foodPart) return null;
  const match = terms.mergeRange({ from, to: from + 1 }, { tags: AMOUNT });
  match.term.value = null;
  return match;
}

/** Whether the number at `index` follows a bulb that has no amount yet: "garlic, five cloves". */
function followsBareBulb(terms: TermList, index: number): boolean {
  const foodIndex = terms.skipBackward(index, isPause) - 1;
  const lead = terms.getTags(foodIndex - 1);
  const hasAmount = lead.number || lead.of || lead.unit || isAdjective(lead);
  return !hasAmount && terms.getTerm(foodIndex).groups.includes('alliums');
}

/** Whether the unit word at `unitIndex`, after the number at `index`, is part of the food's name. */
function isUnitInName(terms: TermList, index: number, unitIndex: number): boolean {
  const tags = terms.getTags(unitIndex);
  const next = terms.getTerm(unitIndex + 1);
  // "2 T-bone steaks"
  if (next.separator === '-') return true;
  // "4 filets de poulet", but "un filet d'huile"
  if (next.tags.of) {
    return (
      tags.foodPart &&
      terms.getTerm(unitIndex + 2).groups.some((group) => CUT_GROUPS.includes(group))
    );
  }
  // "2 cloves and a bay leaf"
  const hasFood = terms.getTags(terms.skipForward(unitIndex + 1, isAdjective)).food;
  return tags.food && !hasFood && !followsBareBulb(terms, index);
}

/** Matches "3", "2 heaped tablespoons", "3/4 of a cup" or "a cup and a half". */
function matchAmount(terms: TermList, from: number): TermMatch | null {
  const number = terms.getTerm(from);
  if (!number.tags.number) return number.tags.unit ? matchBareUnit(terms, from) : null;
  const sizeIndex = terms.skipForward(from + 1, (tags) => tags.of || tags.additional);
  const unitIndex = terms.skipForward(sizeIndex, (tags) => isNoteWord(tags) && !tags.unit);
  const { tags, unit, value: unitFactor } = terms.getTerm(unitIndex);
  if (!tags.unit || isUnitInName(terms, from, unitIndex)) {
    return terms.mergeRange({ from, to: from + 1 }, { tags: addTag(number.tags, 'amount') });
  }
  const count = number.value ?? 0;
  const fraction = count < 10 ? matchTrailingFraction(terms, unitIndex + 1) : null;
  const unitTo = fraction?.to ?? unitIndex + 1;
  // A note can also follow the unit: "a spoonful or two of", "una cucharada rasa de".
  const sizeTo = terms.skipForward(
    findUpperCountEnd(terms, unitTo, count),
    (other) => other.size || other.manner
  );
  const range = { from, to: terms.getTags(sizeTo).of ? sizeTo : unitTo };
  const rangeNote = number.note && `${number.note} ${terms.getTerm(unitIndex).text}`;
  return terms.mergeRange(range, {
    tags: AMOUNT,
    value: (count + (fraction?.value ?? 0)) * (unitFactor ?? 1),
    unit,
    note: joinNotes(
      rangeNote,
      terms.getText({ from: sizeIndex, to: unitIndex }),
      terms.getText({ from: unitTo, to: range.to })
    ),
  });
}

/** Matches a container with its size: "2 (14 oz) cans", "a 400g tin", "une boîte de 400 g". */
function matchSizedContainer(terms: TermList, from: number): TermMatch | null {
  const count = terms.getTerm(from);
  if (!count.tags.amount) return null;
  const hasCount = !isExactUnit(count.unit);
  const sizeIndex = hasCount
    ? terms.skipForward(from + 1, (tags) => tags.of || tags.dimensionLink || isPause(tags))
    : from;
  const size = terms.getTerm(sizeIndex);
  if (!size.tags.setting && !(size.tags.amount && isExactUnit(size.unit))) return null;
  const fields = { tags: AMOUNT, value: hasCount ? count.value : 1, note: size.text };
  if (isContainerUnit(count.unit) && size.tags.amount) {
    return terms.mergeRange({ from, to: sizeIndex + 1 }, fields);
  }
  const unitIndex = terms.getTerm(sizeIndex + 1).text === ')' ? sizeIndex + 2 : sizeIndex + 1;
  const { unit, value } = terms.getTerm(unitIndex);
  const isSized = isPortionUnit(unit) ? hasCount : isContainerUnit(unit) && size.tags.amount;
  if (value !== null || !isSized || (hasCount && count.unit)) return null;
  return terms.mergeRange({ from, to: unitIndex + 1 }, { ...fields, unit });
}

/** Matches a count and the weight of each item: "two 8 ounce steaks", "2 x 200 g steaks". */
function matchWeighedCount(terms: TermList, from: number): TermMatch | null {
  const count = terms.getTerm(from);
  const lead = terms.getTags(from - 1);
  const isCount = count.tags.amount && count.unit === null && (count.value ?? 0) > 1;
  if (!isCount || lead.preposition || lead.servingsCue || lead.food) return null;
  const hasLink = terms.getTags(from + 1).dimensionLink;
  const sizeIndex = hasLink ? from + 2 : from + 1;
  const { tags, unit, text } = terms.getTerm(sizeIndex);
  // As a modifier, an imperial unit is singular.
  const isModifier = hasLink || ((unit === 'oz' || unit === 'lb') && !text.endsWith('s'));
  if (!tags.amount || !isExactUnit(unit) || !isModifier) return null;
  return terms.mergeRange({ from, to: sizeIndex + 1 }, { note: text });
}

/** Matches an amount and a smaller one that adds to it: "1 lb 4 oz", "un chilo e 200 grammi". */
function matchAmountSum(terms: TermList, from: number): TermMatch | null {
  const { tags, value, unit } = terms.getTerm(from);
  const subunit = tags.amount && unit && SUBUNITS[unit];
  if (!subunit || value === null) return null;
  const index = terms.getTags(from + 1).and ? from + 2 : from + 1;
  const part = terms.getTerm(index);
  // In "figs 1 kg and 200 g sugar", the first amount belongs to the food before it.
  const isTrailing = terms.getTags(terms.skipBackward(from, isPause) - 1).food;
  const omitsUnit = part.tags.cardinal && part.unit === null && terms.getTags(index + 1).of;
  if ((part.unit !== subunit.unit && !omitsUnit) || part.value === null || isTrailing) return null;
  // "Un chilo e due di carne" counts tenths.
  const divisor = omitsUnit && part.value < 10 && unit !== 'lb' ? 10 : subunit.count;
  return terms.mergeRange({ from, to: index + 1 }, { value: value + part.value / divisor });
}

/** Classifies each remaining number as a setting or as an amount, and merges it with its unit. */
export function mergeAmounts(terms: TermList): TermList {
  const merged = terms.replaceMeasures(
    (source, index) => matchSetting(source, index) ?? matchAmount(source, index)
  );
  return merged.replaceMeasures(
    (source, index) =>
      matchAmountSum(source, index) ??
      matchSizedContainer(source, index) ??
      matchWeighedCount(source, index)
  );
}
