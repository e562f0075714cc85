import type { ArchivedContent } from '../../schemas/archive';
import { getRemainingRecipeCount, getTier } from '../../utils/entitlements';
import { loadAccount } from '../database/accountRepository';
import type { CookbookIndex } from '../database/archiveRepository';
import type { Database } from '../database/database';
import { countPersonalRecipes } from '../database/recipeRepository';
import { loadStoredRecipe } from '../recipes/recipeActions';
import type { Session } from '../session/session';
import { loadCookbookIndex } from './cookbookIndex';
import type { CandidateList, ImportCandidate } from './readArchive';

/** Keeps the candidates that are new to the account, up to its quota. */
export async function selectCandidates(
  session: Session,
  candidates: ImportCandidate[]
): Promise<CandidateList> {
  const index = await loadCookbookIndex(session);
  const titles = new Set(candidates.map(({ content }) => content.title));
  const sameTitleIndex = index.filter(({ title }) => titles.has(title));
  const storedKeys = await loadContentKeys(session.database, sameTitleIndex);
  const remainingCount = await loadRemainingRecipeCount(session.database);
  const knownIds = new Set(index.map(({ id }) => id));
  const visitedKeys = new Set<string>();
  const selection: CandidateList = { candidates: [], omissions: [] };

  for (const candidate of candidates) {
    const { id, origin, content } = candidate;
    const key = getContentKey(content);
    const hasKnownId = knownIds.has(id) || (origin !== null && knownIds.has(origin.id));
    // An export holds both a personal recipe and its copy in the household.
    const isHouseholdCopy = origin?.scope === 'household' && visitedKeys.has(key);
    knownIds.add(id);
    visitedKeys.add(key);

    if (hasKnownId || storedKeys.has(key) || isHouseholdCopy) {
      selection.omissions.push({ name: content.title, reason: 'duplicate' });
    } else if (selection.candidates.length >= remainingCount) {
      selection.omissions.push({ name: content.title, reason: 'quota' });
    } else {
      selection.candidates.push(candidate);
    }
  }
  return selection;
}

function getContentKey({ title, ingredients, steps }: ArchivedContent): string {
  return JSON.stringify([
    title,
    ingredients.map(({ quantity, unit, name, note }) => [quantity, unit, name, note]),
    steps.map(({ text }) => text),
  ]);
}

async function loadContentKeys(database: Database, index: CookbookIndex): Promise<Set<string>> {
  const keys = new Set<string>();
  for (const { id } of index) {
    const recipe = await loadStoredRecipe(database, id);
    if (recipe !== null) keys.add(getContentKey(recipe));
  }
  return keys;
}

async function loadRemainingRecipeCount(database: Database): Promise<number> {
  const { user } = await loadAccount(database);
  return getRemainingRecipeCount(getTier(user, new Date()), await countPersonalRecipes(database));
}
