import type { ReactElement } from 'react';
import { useHouseholdSummary } from '../../hooks/useSession';
import { SegmentedControl } from '../ui';

export interface ScopeSwitchProps {
  /** The accessible name of the group. */
  label: string;
  personalLabel: string;
  householdLabel?: string;
  /** Null selects the personal scope. */
  householdId: string | null;
  onChange: (householdId: string | null) => void;
}

/** Selects the personal scope or the household's. Renders nothing without a household. */
export function ScopeSwitch({
  label,
  personalLabel,
  householdLabel = 'Household',
  householdId,
  onChange,
}: ScopeSwitchProps): ReactElement | null {
  const household = useHouseholdSummary();
  if (household === null) return null;
  return (
    <SegmentedControl
      label={label}
      options={[
        { label: personalLabel, value: null },
        { label: householdLabel, value: household.id },
      ]}
      value={householdId}
      onChange={onChange}
    />
  );
}
