import {
  getFoodKey,
  type ParsedIngredient,
  type ParsedRecipe,
  type ParsedStep,
} from '../../parser';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import {
  createIngredientRow,
  createStepRow,
  formatIngredientRow,
  type IngredientRow,
  type StepRow,
} from '../../schemas/recipeFormRows';
import { removeSentenceEnd } from '../../utils/text';

interface ListDiff<Item> {
  removed: Item[];
  added: Item[];
}

/**
 * A three-way merge. `values` is the user's edit of the parser's result `base`, and `next` is its
 * result for a longer transcript. Only what differs between `base` and `next` changes in `values`.
 */
export function mergeDictation(
  values: RecipeFormValues,
  base: ParsedRecipe,
  next: ParsedRecipe,
  language: string
): RecipeFormValues {
  const ingredientDiff = diffLists(base.ingredients, next.ingredients, (ingredient) =>
    [ingredient.quantity, ingredient.unit, ingredient.name, ingredient.note].join()
  );
  const stepDiff = diffLists(base.steps, next.steps, (step) => step.text);
  return {
    ...values,
    title: values.title === base.title ? next.title : values.title,
    servings: next.servings === base.servings ? values.servings : next.servings,
    prepMin: next.prepMin === base.prepMin ? values.prepMin : String(next.prepMin ?? ''),
    cookMin: next.cookMin === base.cookMin ? values.cookMin : String(next.cookMin ?? ''),
    ingredients: mergeIngredients(values.ingredients, ingredientDiff, language),
    steps: mergeSteps(values.steps, stepDiff),
  };
}

function mergeIngredients(
  rows: IngredientRow[],
  { removed, added }: ListDiff<ParsedIngredient>,
  language: string
): IngredientRow[] {
  const keptRows = rows.flatMap((row) => {
    const base = removeFirstMatch(removed, (ingredient) => isRowOrigin(ingredient, row));
    if (!base) return row;
    const next = removeFirstMatch(added, ({ name }) => name === base.name);
    if (next) return mergeIngredient(row, base, next, language);
    const baseText = formatIngredientRow(createIngredientRow(base, language));
    return formatIngredientRow(row) === baseText ? [] : row;
  });

  // A new step can mention a food that the user has typed or renamed.
  const listedFoodKeys = new Set(keptRows.map(({ name }) => getFoodKey(name, language)));
  const newRows = added
    .filter(
      ({ name, quantity }) => quantity !== null || !listedFoodKeys.has(getFoodKey(name, language))
    )
    .map((ingredient) => createIngredientRow(ingredient, language));
  return [...keptRows, ...newRows];
}

function isRowOrigin(ingredient: ParsedIngredient, { initial }: IngredientRow): boolean {
  return ingredient.name === initial.name && hasEqualAmount(ingredient, initial);
}

function hasEqualAmount(
  first: ParsedIngredient,
  second: Pick<ParsedIngredient, 'quantity' | 'unit'>
): boolean {
  return first.quantity === second.quantity && first.unit === second.unit;
}

function mergeIngredient(
  row: IngredientRow,
  base: ParsedIngredient,
  next: ParsedIngredient,
  language: string
): IngredientRow {
  const { quantityText, unitText, note, initial } = createIngredientRow(next, language);
  return {
    ...row,
    ...(!hasEqualAmount(base, next) && { quantityText, unitText, initial }),
    ...(base.note !== next.note && { note }),
  };
}

function mergeSteps(rows: StepRow[], { removed, added }: ListDiff<ParsedStep>): StepRow[] {
  const keptRows = rows.flatMap((row) => {
    const base = removeFirstMatch(removed, ({ text }) => text === row.initial.text);
    if (!base) return row;
    const baseText = removeSentenceEnd(base.text);
    const continuedStep = removeFirstMatch(added, ({ text }) => text.startsWith(baseText));
    if (!continuedStep) return row.text === base.text ? [] : row;
    const text = removeSentenceEnd(row.text) + continuedStep.text.slice(baseText.length);
    return { ...row, text, initial: continuedStep };
  });
  return [...keptRows, ...added.map(createStepRow)];
}

/** Compares the lists as multisets, so a repeated item counts as added. */
function diffLists<Item>(
  base: Item[],
  next: Item[],
  getKey: (item: Item) => string
): ListDiff<Item> {
  const added = [...next];
  const removed = base.filter(
    (item) => !removeFirstMatch(added, (candidate) => getKey(candidate) === getKey(item))
  );
  return { removed, added };
}

/** Mutates `items`, and returns the removed item. */
function removeFirstMatch<Item>(items: Item[], isMatch: (item: Item) => boolean): Item | undefined {
  const index = items.findIndex(isMatch);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}
