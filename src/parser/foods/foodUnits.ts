import type { Term } from '../terms/term';
import type { UnitId } from '../units';

/** One word can name two units: French "branche" is a stalk of celery but a sprig of thyme. */
const UNITS_BY_FOOD_GROUP: Partial<Record<UnitId, Record<string, UnitId>>> = {
  sprig: { spices: 'stick', vegetables: 'stalk' },
  stalk: { spices: 'stick', herbs: 'sprig' },
  glass: { vegetables: 'jar', fruit: 'jar', mushrooms: 'jar' },
};

/** Returns the unit that `unit` means for the food that `nameTerms` name. */
export function refineUnit(unit: UnitId, nameTerms: Term[]): UnitId {
  const unitsByGroup = UNITS_BY_FOOD_GROUP[unit];
  if (!unitsByGroup || nameTerms.some(({ tags }) => tags.extract)) return unit;
  const [group = ''] = nameTerms.flatMap(({ groups }) => groups);
  return unitsByGroup[group] ?? unit;
}
