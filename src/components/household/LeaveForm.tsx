import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTier } from '../../hooks/billing/useEntitlements';
import { useLeaveHousehold, type LeaveOptions } from '../../hooks/household/useHousehold';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import { spacing } from '../../theme';
import { getRemainingRecipeCount } from '../../utils/entitlements';
import { formatCount } from '../../utils/formatCount';
import { openPaywall } from '../../utils/paywall';
import { showToast } from '../../utils/toast';
import { Banner, Button, Checkbox, ListGroup, ListRow, Text } from '../ui';

export function LeaveForm({ initialOptions }: { initialOptions: LeaveOptions }): ReactElement {
  // The copies change the live options before the request to leave has succeeded.
  const [{ recipes, personalRecipeCount }] = useState(initialOptions);
  const remainingCount = getRemainingRecipeCount(useTier(), personalRecipeCount);
  const [editedSelection, setEditedSelection] = useState<string[]>();
  const selectedIds = editedSelection ?? recipes.slice(0, remainingCount).map(({ id }) => id);
  const leaveMutation = useLeaveHousehold();

  function setRecipeSelected(recipeId: string, isSelected: boolean): void {
    if (!isSelected) {
      setEditedSelection(selectedIds.filter((id) => id !== recipeId));
    } else if (selectedIds.length < remainingCount) {
      setEditedSelection([...selectedIds, recipeId]);
    } else {
      showToast('Your free cookbook has no room for more', { tone: 'info' });
    }
  }

  function leaveHousehold(): void {
    leaveMutation.mutate(selectedIds, {
      onSuccess() {
        showToast('You have left the household');
        router.dismissTo('/menu');
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListGroup title="When you leave">
        <ListRow
          icon="phone-portrait-outline"
          label="The shared cookbook, plan and shopping list leave your phone"
        />
        <ListRow icon="home-outline" label="Recipes that you added stay there for the others" />
        <ListRow icon="key-outline" label="You need an invite code to come back" />
      </ListGroup>
      {recipes.length > remainingCount && (
        <Banner
          tone="warning"
          message={`Your free cookbook has room for ${remainingCount} of your ${formatCount(recipes.length, 'household recipe')}.`}
          actions={[{ label: 'Get Pro', onPress: () => openPaywall('recipeLimit') }]}
        />
      )}
      {recipes.length > 0 && (
        <ListGroup title="Keep copies of your recipes">
          {recipes.map(({ id, title }) => (
            <Checkbox
              key={id}
              label={title}
              isChecked={selectedIds.includes(id)}
              style={styles.recipe}
              onChange={(isChecked) => setRecipeSelected(id, isChecked)}
            >
              <Text style={styles.title}>{title}</Text>
            </Checkbox>
          ))}
        </ListGroup>
      )}
      <Button
        label={
          selectedIds.length > 0
            ? `Keep ${formatCount(selectedIds.length, 'recipe')} and leave`
            : 'Leave now'
        }
        variant="destructive"
        isLoading={leaveMutation.isPending}
        onPress={leaveHousehold}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recipe: { paddingHorizontal: spacing.md, paddingVertical: 12 },
  title: { flex: 1 },
});
