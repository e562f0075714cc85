import type { Recipe } from '../../types/recipe';
import { incrementDictationCount } from '../database/accountRepository';
import type { SqlExecutor } from '../database/database';
import { markAttachmentFailed } from '../database/localPhotoRepository';
import { insertNotice } from '../database/noticeRepository';
import {
  deleteOutboxEntry,
  listRecordOutboxEntries,
  type OutboxEntry,
} from '../database/outboxRepository';
import { indexRecipeTags } from '../database/recipeRepository';
import { loadRecord } from '../database/recordRepository';
import { indexRecipeText } from '../search/recipeSearch';
import { SERVER_COPIES_TABLE } from '../sync/localRecords';
import type { MutationResult, RecordType } from '../sync/recordType';
import { buildConflictNotice, hasLostConflict } from './conflictNotices';
import { applyRecipeMutation, type ContentMutation, type RecipeMutation } from './recipeMutation';
import { sendRecipeRequest, type RecipeResponse } from './recipeRequests';

type RecipeResult = MutationResult<Recipe> & RecipeResponse;

export const recipeRecordType: RecordType<Recipe, RecipeMutation, RecipeResult> = {
  name: 'recipe',
  tableName: 'recipes',
  selectRecords: (page) => page.recipes,
  getRecordIds: (mutation) => [mutation.recipeId],
  // The server takes a copy's photo from the original.
  getDependencyIds: (mutation) =>
    mutation.kind === 'save' && mutation.recipe.copiedFromId ? [mutation.recipe.copiedFromId] : [],
  applyMutation: (mutation, _id, recipe) => applyRecipeMutation(mutation, recipe),

  async sendMutation({ api, database }, mutation) {
    const response = await sendRecipeRequest(api, await rebaseMutation(database, mutation));
    return { ...response, records: response.recipe ? [response.recipe] : [] };
  },

  async handleAcceptance(transaction, mutation, result) {
    if (mutation.kind === 'setPhoto') {
      return;
    }
    if (await isUncountedDictation(transaction, mutation)) {
      // The next pull brings the server's count, but the network can fail before it.
      await incrementDictationCount(transaction);
    }
    await reportConflict(transaction, mutation, result);
    await deleteRejectedPredecessors(transaction, mutation);
  },

  async handleRejection(transaction, mutation, reason) {
    switch (mutation.kind) {
      case 'save':
      case 'undoDelete':
        return 'retain';
      case 'delete': {
        const description = `“${mutation.recipe.title}” could not be deleted.`;
        await insertNotice(transaction, { kind: 'rolledBack', description, reason });
        await deleteRejectedPredecessors(transaction, mutation);
        return 'rollBack';
      }
      case 'setPhoto':
        if (mutation.photoKey === null) {
          const description = 'A photo could not be removed.';
          await insertNotice(transaction, { kind: 'rolledBack', description, reason });
        } else {
          await markAttachmentFailed(transaction, mutation.photoKey, reason);
        }
        return 'rollBack';
    }
  },

  async indexRecord(transaction, recipe) {
    await indexRecipeTags(transaction, recipe);
    await indexRecipeText(transaction, recipe);
  },
};

/**
 * A losing version that the user has since replaced needs no notice: its successor has the same
 * conflict and reports it, so several offline edits of a recipe yield one notice.
 */
async function reportConflict(
  transaction: SqlExecutor,
  mutation: ContentMutation,
  response: RecipeResponse
): Promise<void> {
  const notice = buildConflictNotice(mutation, response);
  if (notice === null) {
    return;
  }
  const entries = await listRecordOutboxEntries<ContentMutation>(transaction, mutation.recipeId);
  const isReplaced = entries.some((entry) => entry.mutation.baseMutationId === mutation.mutationId);
  if (!(isReplaced && hasLostConflict(mutation, response))) {
    await insertNotice(transaction, notice);
  }
}

/** A recipe's mutations are sent in order, so its entries before the current one are rejected. */
async function listRejectedPredecessors(
  executor: SqlExecutor,
  { recipeId, mutationId }: ContentMutation
): Promise<OutboxEntry<ContentMutation>[]> {
  const entries = await listRecordOutboxEntries<ContentMutation>(executor, recipeId);
  const index = entries.findIndex((entry) => entry.mutation.mutationId === mutationId);
  return entries.slice(0, Math.max(index, 0));
}

async function deleteRejectedPredecessors(
  transaction: SqlExecutor,
  mutation: ContentMutation
): Promise<void> {
  for (const { sequence } of await listRejectedPredecessors(transaction, mutation)) {
    await deleteOutboxEntry(transaction, sequence);
  }
}

/** The server does not know a rejected mutation, so using one as the base would be a conflict. */
async function rebaseMutation(
  executor: SqlExecutor,
  mutation: RecipeMutation
): Promise<RecipeMutation> {
  if (mutation.kind === 'setPhoto') {
    return mutation;
  }
  const predecessors = await listRejectedPredecessors(executor, mutation);
  const baseMutationId = predecessors.reduceRight(
    (baseId, { mutation: rejected }) =>
      baseId === rejected.mutationId ? rejected.baseMutationId : baseId,
    mutation.baseMutationId
  );
  return { ...mutation, baseMutationId };
}

async function isUncountedDictation(
  executor: SqlExecutor,
  { recipe, baseMutationId }: ContentMutation
): Promise<boolean> {
  return (
    recipe.source === 'dictated' &&
    baseMutationId === null &&
    (await loadRecord(executor, SERVER_COPIES_TABLE, recipe.id)) === null
  );
}
