import { router } from 'expo-router';
import { selectCookbookScope } from '../../stores/cookbookScopeStore';

/** Returns to the Cookbook tab, showing `householdId`, or the personal cookbook if it is null. */
export function openCookbook(householdId: string | null): void {
  selectCookbookScope(householdId);
  router.dismissTo('/');
}
