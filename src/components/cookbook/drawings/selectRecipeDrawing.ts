import { findDishType } from '../../../services/dishes/findDishType';
import type { DishType } from '../../../services/dishes/types';
import type { Recipe } from '../../../types/recipe';
import { selectByHash } from '../../../utils/selectByHash';
import type { Drawing } from '../../ui';
import { BAKED_GOODS_DRAWINGS } from './bakedGoods';
import { CONTAINER_DISH_DRAWINGS } from './containerDishes';
import { KITCHENWARE_DRAWINGS } from './kitchenware';
import { MAIN_DISH_DRAWINGS } from './mainDishes';

const DISH_DRAWINGS: Record<DishType, Drawing> = {
  ...BAKED_GOODS_DRAWINGS,
  ...CONTAINER_DISH_DRAWINGS,
  ...MAIN_DISH_DRAWINGS,
};

/** Selects the dish that `title` names, or else kitchenware that is constant for `id`. */
export function selectRecipeDrawing({
  id,
  title,
  language,
}: Pick<Recipe, 'id' | 'title' | 'language'>): Drawing {
  const dishType = findDishType(title, language);
  return dishType
    ? DISH_DRAWINGS[dishType]
    : selectByHash<Drawing>(Object.values(KITCHENWARE_DRAWINGS), id);
}
