import type { ConfirmationOptions } from '../../services/device/dialogs';
import type { RecipeReference } from '../../services/plans/householdSharing';
import type { PlanEntryWithRecipe } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { formatCount } from '../../utils/formatCount';
import { LIMITS } from '../../utils/limits';

const MAX_LISTED_ENTRY_COUNT = 3;

export function buildCopyConfirmation(privateRecipes: RecipeReference[]): ConfirmationOptions {
  const titles = privateRecipes.map(({ title }) => `“${title}”`).join(', ');
  return {
    title: `Copy ${formatCount(privateRecipes.length, 'private recipe')} to your household?`,
    message: `Everyone in your household will be able to read and edit a copy of ${titles}.`,
    confirmLabel: 'Copy',
  };
}

export function describeSkippedEntries(entries: PlanEntryWithRecipe[]): string {
  const listedText = entries
    .slice(0, MAX_LISTED_ENTRY_COUNT)
    .map(({ recipe, date }) => `“${recipe.title}” on ${formatDate(date, 'weekday')}`)
    .join(', ');
  const unlistedCount = entries.length - MAX_LISTED_ENTRY_COUNT;
  const unlistedText = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `Shared, except ${listedText}${unlistedText}. A day has room for ${LIMITS.planEntriesPerDay} dishes.`;
}
