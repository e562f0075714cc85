import type { LocalRecipe, Recipe } from '../../types/recipe';
import type { RestorableNotice } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import { saveLocalPhoto } from '../database/localPhotoRepository';
import { deleteNotice } from '../database/noticeRepository';
import { deleteOutboxEntry, listRecordOutboxEntries } from '../database/outboxRepository';
import { rebuildRecord } from '../sync/localRecords';
import { copyRecipe, enqueueContentMutation, loadStoredRecipe } from './recipeActions';
import { getRecipeContent } from './recipeContent';
import { recipeRecordType } from './recipeRecordType';

/** Saves the superseded version of `notice` over the current one, and deletes the notice. */
export async function restoreNotice(
  transaction: SqlExecutor,
  notice: RestorableNotice
): Promise<void> {
  const baseRecipe = (await loadStoredRecipe(transaction, notice.recipe.id)) ?? notice.recipe;
  const recipe = { ...baseRecipe, ...getRecipeContent(notice.recipe) };
  await enqueueContentMutation(transaction, 'save', recipe, baseRecipe.lastMutationId);
  await deleteNotice(transaction, notice.id);
}

/** Drops the rejected changes of a recipe, which reverts to the server's copy if there is one. */
export async function discardRejectedRecipe(transaction: SqlExecutor, id: string): Promise<void> {
  const entries = await listRecordOutboxEntries(transaction, id);
  const rejectedEntries = entries.filter((entry) => entry.rejectionReason !== null);
  if (rejectedEntries.length === 0) {
    return;
  }
  for (const { sequence } of rejectedEntries) {
    await deleteOutboxEntry(transaction, sequence);
  }
  await rebuildRecord(transaction, recipeRecordType, id);
}

/** Replaces the rejected changes of a household recipe with a personal copy that has them. */
export async function keepRejectedRecipe(
  transaction: SqlExecutor,
  ownerId: string,
  recipe: LocalRecipe
): Promise<Recipe> {
  await discardRejectedRecipe(transaction, recipe.id);
  const copy = await copyRecipe(transaction, ownerId, { recipe, householdId: null });
  if (recipe.localPhoto !== null) {
    // The server copies no photo from an original that the user cannot read, so upload it again.
    await saveLocalPhoto(transaction, copy.id, recipe.localPhoto.fileName);
  }
  return copy;
}
