import type { Term } from '../terms/term';
import type { UnitId } from '../units';

/** One word can name two units: French "branche" is a stalk of celery but a sprig of thyme. */
const UNITS_BY_FOOD_GROUP: Partial<Record<UnitId, Record<string, UnitId>>> = {
  sprig: { spices: 'stick', vegetables: 'stalk' },
  stalk: { spices: 'stick', herbs: 'sprig' },
  glass: { vegetables: 'jar', fruit: 'jar', mushrooms: 'jar' },
};

/** No cook means this many cups or kilos. */
const MIN_SMALL_UNIT_QUANTITY = 20;
const SMALL_UNITS: Record<string, UnitId> = { kg: 'g', g: 'g', l: 'ml', cl: 'cl', ml: 'ml' };

/** Returns the unit of `quantity` in "…and 200 of sugar", after an amount in `previousUnit`. */
export function inferOmittedUnit(quantity: number, previousUnit: string | null): string | null {
  return quantity < MIN_SMALL_UNIT_QUANTITY
    ? previousUnit
    : (SMALL_UNITS[previousUnit ?? ''] ?? null);
}

/** Returns the unit that `unit` means for the food that `nameTerms` name. */
export function refineUnit(unit: UnitId, nameTerms: Term[]): UnitId {
  const unitsByGroup = UNITS_BY_FOOD_GROUP[unit];
  if (!unitsByGroup || nameTerms.some(({ tags }) => tags.extract)) return unit;
  const [group = ''] = nameTerms.flatMap(({ groups }) => groups);
  return unitsByGroup[group] ?? unit;
}
