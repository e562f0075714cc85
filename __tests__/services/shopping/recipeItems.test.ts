import type { Database } from '../../../src/services/database/database';
import { listVisibleItems } from '../../../src/services/database/shoppingRepository';
import { addRecipeItems } from '../../../src/services/shopping/recipeItems';
import { setItemsChecked } from '../../../src/services/shopping/shoppingActions';
import { buildIngredient, buildRecipe, TEST_USER_ID } from '../../support/factories';
import { openTestDatabase } from '../../support/testDatabase';

const leeks = buildIngredient({ quantity: 2, name: 'leeks' });
const butter = buildIngredient({ quantity: 50, unit: 'g', name: 'butter' });
const recipe = buildRecipe({ ingredients: [leeks, butter] });

function addRecipe(database: Database, scale: number, ingredientIds: string[]) {
  return addRecipeItems(database, TEST_USER_ID, {
    householdId: null,
    recipe,
    scale,
    ingredientIds,
  });
}

it('replaces the servings and the selection of an earlier addition', async () => {
  const database = await openTestDatabase();
  await addRecipe(database, 1, [leeks.id, butter.id]);

  await addRecipe(database, 1.5, [leeks.id]);

  expect(await listVisibleItems(database, null)).toMatchObject([{ name: 'leeks', quantity: 3 }]);
});

it('unchecks the items of an earlier addition', async () => {
  const database = await openTestDatabase();
  await addRecipe(database, 1, [leeks.id]);
  await setItemsChecked(database, null, await listVisibleItems(database, null), true);

  await addRecipe(database, 1, [leeks.id]);

  expect(await listVisibleItems(database, null)).toMatchObject([{ isChecked: false }]);
});
