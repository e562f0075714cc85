import type { ReactElement } from 'react';
import { useHouseholdSummary } from '../../hooks/useSession';
import { SegmentedControl } from '../ui';

interface CookbookChoiceProps {
  householdId: string | null;
  onChange: (householdId: string | null) => void;
}

/** Renders nothing unless the user is a member of a household. */
export function CookbookChoice({
  householdId,
  onChange,
}: CookbookChoiceProps): ReactElement | null {
  const household = useHouseholdSummary();
  if (!household) return null;
  return (
    <SegmentedControl
      label="Save to"
      options={[
        { label: 'My cookbook', value: null },
        { label: 'Household', value: household.id },
      ]}
      value={householdId}
      onChange={onChange}
    />
  );
}
