import { ApiError } from '../../services/api/apiError';
import { listDayEntries } from '../../services/database/planRepository';
import {
  listRecipesToCopy,
  shareEntries,
  type RecipeReference,
} from '../../services/plans/householdSharing';
import * as planActions from '../../services/plans/planActions';
import type { PlanChanges, PlanContext } from '../../services/plans/planChanges';
import type { CalendarDate, PlanEntryWithRecipe } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { playHaptic } from '../../utils/haptics';
import { isDayFull } from '../../utils/planDays';
import { showToast } from '../../utils/toast';
import { showErrorToast } from '../ui/showErrorToast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { buildCopyConfirmation, describeSkippedEntries } from './sharingMessages';

/** Each action reports its outcome in a toast, and resolves to false if it failed. */
interface PlanActions {
  addEntry: (recipe: RecipeReference, date: CalendarDate) => Promise<boolean>;
  moveEntry: (entry: PlanEntryWithRecipe, date: CalendarDate) => Promise<boolean>;
  removeEntry: (entry: PlanEntryWithRecipe) => Promise<boolean>;
  shuffleWeek: (startDate: CalendarDate) => Promise<boolean>;
  clearWeek: (startDate: CalendarDate) => Promise<boolean>;
  shareEntries: (personalEntries: PlanEntryWithRecipe[]) => Promise<boolean>;
}

/** Returns the actions on the plan of `householdId`, or on the personal plan if it is null. */
export function usePlanActions(householdId: string | null): PlanActions {
  const { dialogs } = useServices();
  const { userId, database, sync } = useSession();

  function commitAction<Result>(
    action: (context: PlanContext) => Promise<Result>
  ): Promise<Result> {
    return sync.commitChanges((transaction) => action({ transaction, userId, householdId }));
  }

  const undoAction = withErrorToast(async (inverseChanges: PlanChanges) => {
    await commitAction((context) => planActions.undoAction(context, inverseChanges));
  });

  function showUndoToast(message: string, inverseChanges: PlanChanges): void {
    playHaptic('lightImpact');
    showToast(message, { action: { label: 'Undo', onPress: () => undoAction(inverseChanges) } });
  }

  async function confirmCopies(recipes: RecipeReference[]): Promise<boolean> {
    const privateRecipes = await listRecipesToCopy(database, householdId, recipes);
    return (
      privateRecipes.length === 0 ||
      dialogs.requestConfirmation(buildCopyConfirmation(privateRecipes))
    );
  }

  return {
    addEntry: withErrorToast(async (recipe, date) => {
      // The transaction checks this too, but only after the user has confirmed a copy.
      if (isDayFull(await listDayEntries(database, householdId, date))) {
        throw new ApiError('day_full', `Date ${date} has reached its entry limit.`);
      }
      if (await confirmCopies([recipe])) {
        showUndoToast(
          `Added to ${formatDate(date, 'weekday')}`,
          await commitAction((context) => planActions.addEntry(context, recipe.id, date))
        );
      }
    }),

    moveEntry: withErrorToast(async (entry, date) => {
      showUndoToast(
        `Moved to ${formatDate(date, 'weekday')}`,
        await commitAction((context) => planActions.moveEntry(context, entry, date))
      );
    }),

    removeEntry: withErrorToast(async (entry) => {
      showUndoToast(
        'Dish removed',
        await commitAction((context) => planActions.removeEntry(context, entry))
      );
    }),

    shuffleWeek: withErrorToast(async (startDate) => {
      const inverseChanges = await commitAction((context) =>
        planActions.shuffleWeek(context, startDate)
      );
      if (inverseChanges === null) {
        showToast('To shuffle, plan different dishes on at least two days.', { tone: 'info' });
      } else {
        showUndoToast('Week shuffled', inverseChanges);
      }
    }),

    clearWeek: withErrorToast(async (startDate) => {
      showUndoToast(
        'Week cleared',
        await commitAction((context) => planActions.clearWeek(context, startDate))
      );
    }),

    shareEntries: withErrorToast(async (personalEntries) => {
      if (await confirmCopies(personalEntries.map((entry) => entry.recipe))) {
        const skippedEntries = await commitAction((context) =>
          shareEntries(context, personalEntries)
        );
        if (skippedEntries.length === 0) {
          showToast('Shared with your household');
        } else {
          showToast(describeSkippedEntries(skippedEntries), { tone: 'error' });
        }
      }
    }),
  };
}

function withErrorToast<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<void>
): (...values: Arguments) => Promise<boolean> {
  return (...values) =>
    action(...values).then(
      () => true,
      (error) => {
        playHaptic('error');
        showErrorToast(error);
        return false;
      }
    );
}
