import { getDragPositions } from '../../src/utils/recipeRows';

it.each([
  [0, 1, 'ingredients', 0, 'ingredients', 1],
  [0, 2, 'ingredients', 0, 'steps', 0],
  [1, 4, 'ingredients', 1, 'steps', 2],
  [4, 3, 'steps', 1, 'steps', 0],
  [3, 2, 'steps', 0, 'ingredients', 2],
  [3, 0, 'steps', 0, 'ingredients', 0],
])(
  'maps a drag from %i to %i, with two ingredients, to %s[%i] and %s[%i]',
  (from, to, sourceSection, sourceIndex, targetSection, targetIndex) => {
    expect(getDragPositions({ from, to }, 2)).toEqual({
      source: { section: sourceSection, index: sourceIndex },
      target: { section: targetSection, index: targetIndex },
    });
  }
);
