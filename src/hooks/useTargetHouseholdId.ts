import { useState } from 'react';
import { useHouseholdSummary } from './useSession';

/** The cookbook for a new recipe. It is null unless the user is a member of the selected household. */
export function useTargetHouseholdId(
  initialHouseholdId: string | null
): [string | null, (householdId: string | null) => void] {
  const household = useHouseholdSummary();
  const [householdId, setHouseholdId] = useState(initialHouseholdId);
  return [householdId === household?.id ? householdId : null, setHouseholdId];
}
