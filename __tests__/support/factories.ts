import type { HouseholdSummary, User } from '../../src/types/account';
import type { Ingredient, Recipe, RecipeContent, Step } from '../../src/types/recipe';
import type { ChangePage } from '../../src/types/sync';
import { createId } from '../../src/utils/ids';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000002';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'sam@example.com',
    handle: 'sam',
    displayName: 'Sam',
    shareCookbook: false,
    tier: 'free',
    tierExpiresAt: null,
    dictationCount: 0,
    ...overrides,
  };
}

export function buildHouseholdSummary(overrides: Partial<HouseholdSummary> = {}): HouseholdSummary {
  return { id: TEST_HOUSEHOLD_ID, name: 'Maple Street', ownerId: TEST_USER_ID, ...overrides };
}

export function buildIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return { id: createId(), quantity: null, unit: null, name: 'salt', note: null, ...overrides };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return { id: createId(), text: 'Mix.', timerSeconds: null, ...overrides };
}

export function buildRecipeContent(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    title: 'Pancakes',
    servings: null,
    prepMin: null,
    cookMin: null,
    tags: [],
    transcript: null,
    language: 'en-US',
    ingredients: [
      buildIngredient({ quantity: 2, unit: 'cup', name: 'flour' }),
      buildIngredient({ quantity: 1, name: 'egg' }),
    ],
    steps: [buildStep(), buildStep({ text: 'Fry for 3 minutes.', timerSeconds: 180 })],
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    ...buildRecipeContent(),
    id: createId(),
    ownerId: TEST_USER_ID,
    householdId: null,
    source: 'manual',
    copiedFromId: null,
    photoKey: null,
    lastMutationId: createId(),
    createdAt: '2027-01-01T12:00:00Z',
    updatedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** Builds the last page of the personal scope, for a user without a household. */
export function buildChangePage(overrides: Partial<ChangePage> = {}): ChangePage {
  const cursor = overrides.cursor ?? 0;
  return {
    recipes: [],
    planEntries: [],
    shoppingItems: [],
    tombstones: [],
    cursor,
    hasMore: false,
    scopes: [{ id: TEST_USER_ID, revision: cursor }],
    user: buildUser(),
    household: null,
    ...overrides,
  };
}
