import { createNodeSessionManager, type NodeSessionManager } from '../../dev/standIns/nodeSession';
import { loadRecipe } from '../../src/services/database/recipeRepository';
import { updateRecipe } from '../../src/services/recipes/recipeActions';
import { recipeRecordType } from '../../src/services/recipes/recipeRecordType';
import type { RecipeResponse } from '../../src/services/recipes/recipeRequests';
import type { Session } from '../../src/services/session/session';
import type { Recipe } from '../../src/types/recipe';
import { createApiStub, type ApiStub, type StubbedRequest } from './apiStub';
import { buildChangePage, buildRecipe, buildUser } from './factories';
import { seedRecords } from './testDatabase';

const sessionManagers: NodeSessionManager[] = [];

afterEach(() => Promise.all(sessionManagers.splice(0).map((manager) => manager.closeSession())));

/** Starts a session without screens. The change feed is empty, and other requests fail as offline. */
export async function startTestSession({ recipes = [] }: { recipes?: Recipe[] } = {}) {
  const api = createApiStub();
  api.stub('get', '/changes', buildChangePage());
  const sessionManager = createNodeSessionManager('http://localhost', api.sendRequest);
  sessionManagers.push(sessionManager);
  await sessionManager.signIn({ token: 'test-token', user: buildUser() });
  const session = sessionManager.getSession();
  await seedRecords(session.database, recipeRecordType, recipes);
  return { api, sessionManager, session, database: session.database, sync: session.sync };
}

/** Saves `title` over the stored version, and waits for a sync attempt. */
export async function renameRecipe(session: Session, id: string, title: string) {
  const baseRecipe = (await loadRecipe(session.database, id))!;
  await updateRecipe(session, { baseRecipe, content: { ...baseRecipe, title } });
  await session.sync.syncRecords();
}

export function buildRecipeResponse(
  recipe: Recipe | null,
  overrides: Partial<RecipeResponse> = {}
): RecipeResponse {
  const lastMutationId = recipe?.lastMutationId ?? null;
  return { recipe, lastMutationId, changedElsewhere: false, superseded: null, ...overrides };
}

export function buildAcceptedSave({ body, params }: StubbedRequest): RecipeResponse {
  return buildRecipeResponse(
    buildRecipe({
      ...(body.recipe as Partial<Recipe>),
      id: params.recipeId,
      lastMutationId: String(body.mutationId),
    })
  );
}

/** Makes `api` accept every save without a conflict. */
export function stubAcceptedSaves(api: ApiStub) {
  api.stub('put', '/recipes/{recipeId}', buildAcceptedSave);
}
