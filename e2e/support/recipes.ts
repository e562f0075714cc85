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

/** Returns the first page of a scope's change feed. The default is the personal scope. */
export function fetchChanges(account: TestAccount, scopeId = account.user.id) {
  return readData(account.api.GET('/changes', { params: { query: { scopeId } } }));
}

export async function fetchRecipeTitles(account: TestAccount) {
  return (await fetchChanges(account)).recipes.map(({ title }) => title);
}
