import type { ReactElement } from 'react';
import { useShoppingRows } from '../../hooks/shopping/useShoppingRows';
import { useHouseholdSummary } from '../../hooks/useSession';
import { ScopeSwitch, type ScopeSwitchProps } from '../household/ScopeSwitch';

/** Appends the number of unchecked rows to `name`, so that the hidden list is not overlooked. */
function useListLabel(name: string, householdId: string | null): string {
  const { data: rows = [] } = useShoppingRows(householdId);
  const uncheckedCount = rows.filter((row) => !row.isChecked).length;
  return uncheckedCount === 0 ? name : `${name} (${uncheckedCount})`;
}

export function ShoppingScopeSwitch(
  props: Pick<ScopeSwitchProps, 'householdId' | 'onChange'>
): ReactElement {
  const household = useHouseholdSummary();
  const personalLabel = useListLabel('My list', null);
  const householdLabel = useListLabel('Household', household?.id ?? null);
  return (
    <ScopeSwitch
      label="Shopping list to use"
      personalLabel={personalLabel}
      householdLabel={householdLabel}
      {...props}
    />
  );
}
