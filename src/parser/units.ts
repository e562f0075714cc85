const METRIC_UNIT_IDS = ['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l'] as const;
const CUSTOMARY_UNIT_IDS = ['oz', 'lb', 'fl_oz', 'pint', 'quart', 'gallon'] as const;
const UTENSIL_UNIT_IDS = ['tsp', 'tbsp', 'cup', 'glass'] as const;
const INFORMAL_UNIT_IDS = [
  'pinch',
  'dash',
  'splash',
  'drizzle',
  'drop',
  'handful',
  'knob',
] as const;
const CONTAINER_UNIT_IDS = ['can', 'jar', 'bottle', 'packet'] as const;
const PLANT_UNIT_IDS = ['clove', 'bunch', 'sprig', 'stalk', 'head'] as const;
const SHAPE_UNIT_IDS = ['slice', 'stick', 'sheet', 'cube', 'piece'] as const;

export const UNIT_IDS = [
  ...METRIC_UNIT_IDS,
  ...UTENSIL_UNIT_IDS,
  ...CUSTOMARY_UNIT_IDS,
  ...INFORMAL_UNIT_IDS,
  ...CONTAINER_UNIT_IDS,
  ...PLANT_UNIT_IDS,
  ...SHAPE_UNIT_IDS,
] as const;

export type UnitId = (typeof UNIT_IDS)[number];

function createUnitPredicate(unitIds: readonly UnitId[]): (unit: string | null) => boolean {
  const members = new Set<string | null>(unitIds);
  return (unit) => members.has(unit);
}

export const isMetricUnit = createUnitPredicate(METRIC_UNIT_IDS);
export const isContainerUnit = createUnitPredicate(CONTAINER_UNIT_IDS);
/** A weight or a volume, which can state the size of a container. */
export const isExactUnit = createUnitPredicate([...METRIC_UNIT_IDS, ...CUSTOMARY_UNIT_IDS]);
/** A unit that can follow its food, as in "2 garlic cloves". */
export const isPortionUnit = createUnitPredicate([...PLANT_UNIT_IDS, ...SHAPE_UNIT_IDS]);

export function isUnitId(unit: string | null): unit is UnitId {
  return UNIT_IDS.some((unitId) => unitId === unit);
}
