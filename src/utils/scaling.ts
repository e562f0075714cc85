import { formatAmount, formatQuantity, isMetricUnit, joinNotes } from '../parser';
import type { Ingredient } from '../types/recipe';
import { findUpperBound, splitNote } from './ingredientNotes';

/** The largest relative error that rounding to a fraction may introduce. */
const ROUNDING_TOLERANCE = 0.045;
const MIN_FRACTION = 1 / 8;
const MIN_WHOLE_METRIC_QUANTITY = 10;

/** Rounds to eighths or thirds, the sizes of measuring cups and spoons. */
function roundToFraction(quantity: number): number {
  const eighths = Math.round(quantity * 8) / 8;
  const thirds = Math.round(quantity * 3) / 3;
  return Math.abs(thirds - quantity) < Math.abs(eighths - quantity) ? thirds : eighths;
}

function scaleQuantity(quantity: number, unit: string | null, scale: number): number {
  const exactQuantity = quantity * scale;
  if (isMetricUnit(unit)) {
    const isWhole = (unit === 'g' || unit === 'ml') && exactQuantity >= MIN_WHOLE_METRIC_QUANTITY;
    return isWhole ? Math.round(exactQuantity) : exactQuantity;
  }
  const fraction = roundToFraction(exactQuantity);
  // For a spoon, the absolute error is below one millilitre.
  const isErrorNegligible =
    unit === 'tsp' ||
    unit === 'tbsp' ||
    Math.abs(fraction / exactQuantity - 1) <= ROUNDING_TOLERANCE;
  return exactQuantity >= MIN_FRACTION && isErrorNegligible ? fraction : exactQuantity;
}

function scaleIngredient(ingredient: Ingredient, scale: number, language: string): Ingredient {
  if (ingredient.quantity === null || scale === 1) {
    return ingredient;
  }
  const { unit, note } = ingredient;
  const quantity = scaleQuantity(ingredient.quantity, unit, scale);

  function scaleNotePart(text: string): string {
    const upperBound = findUpperBound(text, ingredient, language);
    if (upperBound === null) {
      // Any other number can be a weight, a size or a temperature.
      return /\p{N}/u.test(text) ? `${text} (not scaled)` : text;
    }
    const upperAmount = formatAmount(scaleQuantity(upperBound, unit, scale), unit, language);
    return `${formatQuantity(quantity, unit, language)}–${upperAmount}`;
  }

  return { ...ingredient, quantity, note: joinNotes(...splitNote(note).map(scaleNotePart)) };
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
