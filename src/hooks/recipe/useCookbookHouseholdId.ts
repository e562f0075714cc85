import { useCookbookScopeStore } from '../../stores/cookbookScopeStore';
import { useHouseholdSummary } from '../useSession';

/** The household that Cookbook shows. Null for the personal cookbook, and once membership ends. */
export function useCookbookHouseholdId(): string | null {
  const household = useHouseholdSummary();
  const selectedHouseholdId = useCookbookScopeStore((state) => state.selectedHouseholdId);
  return selectedHouseholdId === household?.id ? selectedHouseholdId : null;
}
