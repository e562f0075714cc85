import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import { listHouseholdOnlyRecipes } from '../../services/database/recipeCopyRepository';
import { countPersonalRecipes } from '../../services/database/recipeRepository';
import { copyRecipe } from '../../services/recipes/recipeActions';
import type { Session } from '../../services/session/session';
import type { ApiSchemas } from '../../types/api';
import type { Recipe } from '../../types/recipe';
import { getApiQueryKey, useApiQuery } from '../useApiQuery';
import { useSession, useSessionManager } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';

export type Household = ApiSchemas['HouseholdResponse'];
export type HouseholdMember = ApiSchemas['HouseholdMemberResponse'];

export interface LeaveOptions {
  /** The user's own recipes that leaving the household would remove from this device. */
  recipes: Recipe[];
  personalRecipeCount: number;
}

/** Resolves to the user's household afterwards, or to null if they no longer have one. */
type HouseholdMutation<Variables = void> = UseMutationResult<Household | null, Error, Variables>;

export const HOUSEHOLD_MUTATION_KEY = ['household'];

export function useHousehold(): UseQueryResult<Household | null> {
  return useApiQuery(
    ['household'],
    async (api) => (await readData(api.GET('/household'))).household
  );
}

export function useLeaveOptions(): UseQueryResult<LeaveOptions> {
  const { userId } = useSession();
  return useSyncedQuery(['leaveOptions'], async (database) => ({
    recipes: await listHouseholdOnlyRecipes(database, userId),
    personalRecipeCount: await countPersonalRecipes(database),
  }));
}

export function useCreateHousehold(): HouseholdMutation<string> {
  return useHouseholdMutation(({ api }, name) =>
    readData(api.POST('/household', { body: { name } }))
  );
}

export function useJoinHousehold(): HouseholdMutation<string> {
  return useHouseholdMutation(({ api }, inviteCode) =>
    readData(api.POST('/household/join', { body: { inviteCode } }))
  );
}

export function useRenameHousehold(): HouseholdMutation<string> {
  return useHouseholdMutation(({ api }, name) =>
    readData(api.PATCH('/household', { body: { name } }))
  );
}

export function useRegenerateInviteCode(): HouseholdMutation {
  return useHouseholdMutation(({ api }) => readData(api.POST('/household/invite-code')));
}

export function useTransferHousehold(): HouseholdMutation<string> {
  return useHouseholdMutation(({ api }, userId) =>
    readData(api.PUT('/household/owner', { body: { userId } }))
  );
}

export function useRemoveHouseholdMember(): HouseholdMutation<string> {
  return useHouseholdMutation(({ api }, userId) =>
    readData(api.DELETE('/household/members/{userId}', { params: { path: { userId } } }))
  );
}

/** First copies the household recipes with the given ids to the personal cookbook. */
export function useLeaveHousehold(): HouseholdMutation<string[]> {
  return useHouseholdMutation(async ({ api, sync, userId }, recipeIds) => {
    await sync.commitChanges(async (transaction) => {
      // This list omits the recipes that an earlier, failed attempt has copied.
      const recipes = await listHouseholdOnlyRecipes(transaction, userId);
      for (const recipe of recipes.filter(({ id }) => recipeIds.includes(id))) {
        await copyRecipe(transaction, userId, { recipe, householdId: null });
      }
    });
    // The server would reject pending household changes once the membership has ended.
    await sync.syncRecords();
    await api.POST('/household/leave');
    return null;
  });
}

export function useDeleteHousehold(): HouseholdMutation {
  return useHouseholdMutation(async ({ api, sync }) => {
    await sync.syncRecords();
    await api.DELETE('/household');
    return null;
  });
}

function useHouseholdMutation<Variables>(
  changeHousehold: (session: Session, variables: Variables) => Promise<Household | null>
): HouseholdMutation<Variables> {
  const session = useSession();
  const sessionManager = useSessionManager();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: HOUSEHOLD_MUTATION_KEY,
    mutationFn: (variables) => changeHousehold(session, variables),
    async onSuccess(household) {
      queryClient.setQueryData(getApiQueryKey('household'), household);
      await sessionManager.updateAccount({
        household: household && {
          id: household.id,
          name: household.name,
          ownerId: household.ownerId,
        },
      });
    },
  });
}
