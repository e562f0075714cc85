import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouseholdSummary } from '../../hooks/useSession';
import { ActionSheet, Chip } from '../ui';

interface PlanScopeSelectorProps {
  householdId: string | null;
  onChange: (householdId: string | null) => void;
}

/** Switches between the personal plan and the household's. Hidden without a household. */
export function PlanScopeSelector({
  householdId,
  onChange,
}: PlanScopeSelectorProps): ReactElement | null {
  const household = useHouseholdSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (household === null) return null;

  const label = householdId === null ? 'My plan' : 'Household';
  return (
    <View style={styles.selector}>
      <Chip
        label={label}
        aria-label={`Plan to show: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title="Plan to show"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: 'My plan',
            description: 'Private until you share a week',
            icon: 'person-outline',
            onPress: () => onChange(null),
          },
          {
            label: 'Household',
            description: `Shared with ${household.name}`,
            icon: 'people-outline',
            onPress: () => onChange(household.id),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The width fits either label, so that the week arrows do not shift.
  selector: { minWidth: 114, marginRight: 12 },
});
