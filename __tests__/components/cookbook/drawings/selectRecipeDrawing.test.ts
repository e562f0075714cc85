import { KITCHENWARE_DRAWINGS } from '../../../../src/components/cookbook/drawings/kitchenware';
import { MAIN_DISH_DRAWINGS } from '../../../../src/components/cookbook/drawings/mainDishes';
import { selectRecipeDrawing } from '../../../../src/components/cookbook/drawings/selectRecipeDrawing';

const RECIPE_IDS = [...'0123456789'];

function selectDrawings(title) {
  return RECIPE_IDS.map((id) => selectRecipeDrawing({ id, title, language: 'en-US' }));
}

it('selects the dish in the title for every id', () => {
  expect(new Set(selectDrawings('Fish tacos'))).toEqual(new Set([MAIN_DISH_DRAWINGS.taco]));
});

it('distributes unknown dishes over the kitchenware drawings', () => {
  expect(new Set(selectDrawings('Sunday special'))).toEqual(
    new Set(Object.values(KITCHENWARE_DRAWINGS))
  );
});

it('keeps the kitchenware drawing when an unknown dish is renamed', () => {
  expect(selectDrawings('Monday special')).toEqual(selectDrawings('Sunday special'));
});
