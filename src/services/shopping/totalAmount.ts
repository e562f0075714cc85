import { formatAmount, getFoodKey, isMetricUnit, type UnitId } from '../../parser';
import type { ShoppingItem } from '../../types/shopping';
import { groupByKey, type NonEmptyArray } from '../../utils/groupByKey';

interface Amount {
  quantity: number;
  unit: string | null;
}

interface UnitDefinition {
  id: UnitId;
  /** Units of one dimension can be added. */
  dimension: 'mass' | 'volume' | 'pints';
  /** In grams, millilitres or pints. */
  size: number;
}

const LARGE_METRIC_UNITS: UnitDefinition[] = [
  { id: 'kg', dimension: 'mass', size: 1000 },
  { id: 'l', dimension: 'volume', size: 1000 },
];

/** A total takes the first of these units that one of its amounts has. */
const CONVERTIBLE_UNITS: UnitDefinition[] = [
  { id: 'g', dimension: 'mass', size: 1 },
  { id: 'ml', dimension: 'volume', size: 1 },
  { id: 'cl', dimension: 'volume', size: 10 },
  { id: 'dl', dimension: 'volume', size: 100 },
  ...LARGE_METRIC_UNITS,
  { id: 'mg', dimension: 'mass', size: 0.001 },
  { id: 'lb', dimension: 'mass', size: 453.6 },
  { id: 'oz', dimension: 'mass', size: 28.35 },
  { id: 'cup', dimension: 'volume', size: 240 },
  { id: 'fl_oz', dimension: 'volume', size: 30 },
  { id: 'tbsp', dimension: 'volume', size: 15 },
  { id: 'tsp', dimension: 'volume', size: 5 },
  // US and imperial pints differ by 20%, so these convert only to each other.
  { id: 'gallon', dimension: 'pints', size: 8 },
  { id: 'quart', dimension: 'pints', size: 2 },
  { id: 'pint', dimension: 'pints', size: 1 },
];

function findUnit(unit: string | null): UnitDefinition | undefined {
  return CONVERTIBLE_UNITS.find(({ id }) => id === unit);
}

function getDimension(unit: string | null, language: string): string {
  return findUnit(unit)?.dimension ?? `unit:${getFoodKey(unit ?? '', language)}`;
}

/** Adds `amounts` of one dimension. */
function sumAmounts(amounts: NonEmptyArray<Amount>): Amount {
  const total = amounts.reduce(
    (sum, { quantity, unit }) => sum + quantity * (findUnit(unit)?.size ?? 1),
    0
  );
  const preferredUnit = CONVERTIBLE_UNITS.find(({ id }) => amounts.some(({ unit }) => unit === id));
  if (preferredUnit === undefined) {
    // The largest amount is the most likely to have a free-text unit in the plural.
    const { unit } = amounts.reduce((largest, amount) =>
      amount.quantity > largest.quantity ? amount : largest
    );
    return { quantity: total, unit };
  }
  const largeUnit = LARGE_METRIC_UNITS.find(
    ({ dimension, size }) => dimension === preferredUnit.dimension && total >= size
  );
  if (largeUnit && isMetricUnit(preferredUnit.id)) {
    // Rounds up to the two displayed decimals, so that the list never shows less than is needed.
    const roundedTotal = Math.ceil(Math.round(total) / 10) * 10;
    return { quantity: roundedTotal / largeUnit.size, unit: largeUnit.id };
  }
  return { quantity: total / preferredUnit.size, unit: preferredUnit.id };
}

/** Formats the sum of `items`, with incompatible units side by side: "1.5 kg + 2 cups". */
export function formatTotalAmount(
  items: Pick<ShoppingItem, 'quantity' | 'unit'>[],
  language: string
): string {
  const amounts = items.flatMap(({ quantity, unit }) =>
    quantity === null ? [] : [{ quantity, unit }]
  );
  const totals = [...groupByKey(amounts, ({ unit }) => getDimension(unit, language)).values()]
    .map(sumAmounts)
    .map(({ quantity, unit }) => formatAmount(quantity, unit, language));
  const bareUnits = items
    .filter(({ quantity, unit }) => quantity === null && unit !== null)
    .map(({ unit }) => formatAmount(null, unit, language));
  const text = [...totals, ...new Set(bareUnits)].join(' + ');
  const hasItemWithoutAmount = items.some(
    ({ quantity, unit }) => quantity === null && unit === null
  );
  return text !== '' && hasItemWithoutAmount ? `${text} + more` : text;
}
