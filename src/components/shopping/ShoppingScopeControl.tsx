import type { ReactElement } from 'react';
import { useShoppingRows } from '../../hooks/useShoppingRows';
import type { HouseholdSummary } from '../../types/account';
import { SegmentedControl } from '../ui';

interface ShoppingScopeControlProps {
  household: HouseholdSummary;
  /** The id of `household`, or null for the personal list. */
  value: string | null;
  onChange: (householdId: string | null) => void;
}

/** Appends the number of unchecked rows to `name`, so that the hidden list is not overlooked. */
function useListLabel(name: string, householdId: string | null): string {
  const { data: rows = [] } = useShoppingRows(householdId);
  const uncheckedCount = rows.filter((row) => !row.isChecked).length;
  return uncheckedCount === 0 ? name : `${name} (${uncheckedCount})`;
}

export function ShoppingScopeControl({
  household,
  value,
  onChange,
}: ShoppingScopeControlProps): ReactElement {
  const personalLabel = useListLabel('My list', null);
  const householdLabel = useListLabel('Household', household.id);
  return (
    <SegmentedControl
      label="Shopping list to use"
      options={[
        { label: personalLabel, value: null },
        { label: householdLabel, value: household.id },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
