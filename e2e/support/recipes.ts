import { buildRecipeContent } from '../../__tests__/support/factories';
import { readData } from '../../src/services/api/client';
import type { ApiSchemas } from '../../src/types/api';
import { createId } from '../../src/utils/ids';
import type { TestAccount } from './accounts';

/** Creates a recipe on the server and returns its id. */
export async function uploadRecipe(
  account: TestAccount,
  fields: Partial<ApiSchemas['RecipeInput']> = {}
): Promise<string> {
  const recipeId = createId();
  const now = new Date().toISOString();
  await readData(
    account.api.PUT('/recipes/{recipeId}', {
      params: { path: { recipeId } },
      body: {
        mutationId: createId(),
        baseMutationId: null,
        updatedAt: now,
        sentAt: now,
        recipe: {
          ...buildRecipeContent(),
          householdId: null,
          source: 'manual',
          copiedFromId: null,
          createdAt: now,
          ...fields,
        },
      },
    })
  );
  return recipeId;
}

/** Returns the titles in the first page of the account's personal cookbook on the server. */
export async function fetchRecipeTitles(account: TestAccount): Promise<string[]> {
  const query = { scopeId: account.user.id, cursor: 0 };
  const { recipes } = await readData(account.api.GET('/changes', { params: { query } }));
  return recipes.map(({ title }) => title);
}
