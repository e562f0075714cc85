import { formatAmount, formatQuantity, isMetricUnit, parseQuantity, parseUnit } from '../parser';
import type { Ingredient } from '../types/recipe';

/** Two bounds joined by a dash or one word, then an optional unit: "2-3", "two to three tbsp". */
const RANGE_PATTERN = /^([^\s–-]+)(?:\s*[–-]\s*|\s+(?!x\s)\p{L}+\s+)(\S+)(.*)$/u;

/** The largest relative error that rounding to a fraction may introduce. */
const ROUNDING_TOLERANCE = 0.045;

/** Rounds a non-metric result to eighths or thirds, the sizes of measuring cups and spoons. */
function scaleQuantity(quantity: number, unit: string | null, scale: number): number {
  const exactQuantity = quantity * scale;
  const getError = (value: number): number => Math.abs(value / exactQuantity - 1);
  const nearestEighth = Math.round(exactQuantity * 8) / 8;
  const nearestThird = Math.round(exactQuantity * 3) / 3;
  const fraction = getError(nearestThird) < getError(nearestEighth) ? nearestThird : nearestEighth;
  return !isMetricUnit(unit) && getError(fraction) <= ROUNDING_TOLERANCE ? fraction : exactQuantity;
}

/** The parser stores a range as its lower bound, with the whole range in `note`. */
function findUpperBound({ quantity, unit, note }: Ingredient, language: string): number | null {
  const [, lowerText = '', upperText = '', unitText = ''] = note?.match(RANGE_PATTERN) ?? [];
  const hasSameUnit = unitText === '' || parseUnit(unitText, language) === unit;
  return hasSameUnit && parseQuantity(lowerText, language) === quantity
    ? parseQuantity(upperText, language)
    : null;
}

function scaleIngredient(ingredient: Ingredient, scale: number, language: string): Ingredient {
  if (ingredient.quantity === null || scale === 1) {
    return ingredient;
  }
  const { unit, note } = ingredient;
  const quantity = scaleQuantity(ingredient.quantity, unit, scale);
  const upperBound = findUpperBound(ingredient, language);
  if (upperBound !== null) {
    const upperAmount = formatAmount(scaleQuantity(upperBound, unit, scale), unit, language);
    return {
      ...ingredient,
      quantity,
      note: `${formatQuantity(quantity, unit, language)}–${upperAmount}`,
    };
  }
  // Any other number in a note can be a weight, a size or a temperature.
  const hasNumericNote = note !== null && /\p{N}/u.test(note);
  return { ...ingredient, quantity, note: hasNumericNote ? `${note} (not scaled)` : note };
}

/** Returns `ingredients` for display, with their quantities and ranges multiplied by `scale`. */
export function scaleIngredients(
  ingredients: Ingredient[],
  scale: number,
  language: string
): Ingredient[] {
  return ingredients.map((ingredient) => scaleIngredient(ingredient, scale, language));
}

export function scaleServings(servings: number, scale: number): number {
  return Math.round(servings * scale);
}
