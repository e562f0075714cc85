import type { Recipe, RecipeContent, RecipeSource } from '../../types/recipe';
import { createId } from '../../utils/ids';
import type { SqlExecutor } from '../database/database';
import { copyLocalPhoto, deleteLocalPhoto, saveLocalPhoto } from '../database/localPhotoRepository';
import { insertNotice } from '../database/noticeRepository';
import { deriveUnusedId } from '../database/recordIdRepository';
import { loadRecord } from '../database/recordRepository';
import { importPhotoFile } from '../photos/photoFiles';
import type { Session } from '../session/session';
import { enqueueMutation } from '../sync/localRecords';
import { getRecipeContent, hasEqualContent } from './recipeContent';
import { createContentMutation, createPhotoMutation } from './recipeMutation';
import { recipeRecordType } from './recipeRecordType';

export interface RecipeCreation {
  content: RecipeContent;
  source: RecipeSource;
  householdId: string | null;
  /** The URI of a resized JPEG. */
  photoUri?: string | null;
  /** Makes the call idempotent: if a recipe has this id, nothing changes. */
  id?: string;
}

export interface RecipeUpdate {
  /** The version that the user edited. If it is outdated, the server reports the conflict. */
  baseRecipe: Recipe;
  content: RecipeContent;
  /** The URI of a resized JPEG replaces the photo, null removes it, and undefined keeps it. */
  photoUri?: string | null;
}

export interface RecipeCopy {
  recipe: Recipe;
  householdId: string | null;
}

export interface RecipeDeletion {
  undoDeletion(): Promise<void>;
}

export function loadStoredRecipe(executor: SqlExecutor, id: string): Promise<Recipe | null> {
  return loadRecord(executor, recipeRecordType.tableName, id);
}

/** Applies and enqueues a content mutation, and returns the recipe version that it carries. */
export async function enqueueContentMutation(
  transaction: SqlExecutor,
  ...parameters: Parameters<typeof createContentMutation>
): Promise<Recipe> {
  const mutation = createContentMutation(...parameters);
  await enqueueMutation(transaction, recipeRecordType, mutation);
  return mutation.recipe;
}

export async function createRecipe(
  { userId, sync, photoDirectory }: Session,
  { content, source, householdId, photoUri, id = createId() }: RecipeCreation
): Promise<Recipe> {
  const photoFileName = photoUri && (await importPhotoFile(photoDirectory, photoUri));
  const recipe = {
    ...getRecipeContent(content),
    id,
    ownerId: userId,
    householdId,
    source,
    copiedFromId: null,
    photoKey: null,
    createdAt: new Date().toISOString(),
  };

  return sync.commitChanges(async (transaction) => {
    const storedRecipe = await loadStoredRecipe(transaction, id);
    if (storedRecipe !== null) {
      return storedRecipe;
    }
    if (photoFileName) {
      await saveLocalPhoto(transaction, id, photoFileName);
    }
    return enqueueContentMutation(transaction, 'save', recipe, null);
  });
}

export async function updateRecipe(
  { sync, photoDirectory }: Session,
  { baseRecipe, content, photoUri }: RecipeUpdate
): Promise<void> {
  const { id, lastMutationId } = baseRecipe;
  const photoFileName = photoUri && (await importPhotoFile(photoDirectory, photoUri));

  await sync.commitChanges(async (transaction) => {
    const storedRecipe = await loadStoredRecipe(transaction, id);
    if (storedRecipe === null || !hasEqualContent(content, baseRecipe)) {
      const recipe = { ...(storedRecipe ?? baseRecipe), ...getRecipeContent(content) };
      await enqueueContentMutation(transaction, 'save', recipe, lastMutationId);
    }
    if (photoFileName) {
      await saveLocalPhoto(transaction, id, photoFileName);
    } else if (photoUri === null) {
      await removePhoto(transaction, storedRecipe ?? baseRecipe);
    }
  });
}

async function removePhoto(transaction: SqlExecutor, recipe: Recipe): Promise<void> {
  await deleteLocalPhoto(transaction, recipe.id);
  if (recipe.photoKey !== null) {
    await enqueueMutation(transaction, recipeRecordType, createPhotoMutation(recipe.id, null));
  }
}

export async function deleteRecipe({ sync }: Session, recipe: Recipe): Promise<RecipeDeletion> {
  const deletedRecipe = await sync.commitChanges((transaction) =>
    enqueueContentMutation(transaction, 'delete', recipe, recipe.lastMutationId)
  );
  return {
    undoDeletion: () =>
      sync.commitChanges((transaction) => undoDeletion(transaction, deletedRecipe)),
  };
}

async function undoDeletion(transaction: SqlExecutor, recipe: Recipe): Promise<void> {
  const storedRecipe = await loadStoredRecipe(transaction, recipe.id);
  if (storedRecipe === null) {
    await enqueueContentMutation(transaction, 'undoDelete', recipe, recipe.lastMutationId);
  } else if (!hasEqualContent(storedRecipe, recipe)) {
    // An edit on another device has already restored the recipe, with other content.
    await insertNotice(transaction, { kind: 'changedElsewhere', recipe });
  }
}

/** Creates a copy that `ownerId` owns. The server gives the copy a photo of its own. */
export async function copyRecipe(
  transaction: SqlExecutor,
  ownerId: string,
  { recipe, householdId }: RecipeCopy
): Promise<Recipe> {
  // Two offline devices derive the same id, so the household gets one copy.
  const id =
    householdId === null
      ? createId()
      : await deriveUnusedId(transaction, recipeRecordType.tableName, householdId, recipe.id);
  const copy = {
    ...getRecipeContent(recipe),
    id,
    ownerId,
    householdId,
    source: 'copied' as const,
    copiedFromId: recipe.id,
    photoKey: recipe.photoKey,
    createdAt: new Date().toISOString(),
  };
  await copyLocalPhoto(transaction, recipe.id, copy.id);
  return enqueueContentMutation(transaction, 'save', copy, null);
}
