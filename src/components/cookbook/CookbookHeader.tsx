import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { openRecipeCreation } from '../../utils/navigation';
import { SyncIndicator } from '../sync/SyncIndicator';
import { MenuButton, Wordmark, type SheetAction } from '../ui';
import { RecipeQuotaCounter } from './RecipeQuotaCounter';

export function CookbookHeader({ householdId }: { householdId: string | null }): ReactElement {
  const creationActions: SheetAction[] = [
    {
      label: 'Dictate',
      description: 'Say it the way you’d tell a friend',
      icon: 'mic-outline',
      onPress: () => openRecipeCreation('/dictate', householdId),
    },
    {
      label: 'Type a recipe',
      description: 'Start from a blank card',
      icon: 'create-outline',
      onPress: () => openRecipeCreation('/recipe/new', householdId),
    },
    {
      label: 'Paste text',
      description: 'From a message, note or website',
      icon: 'clipboard-outline',
      onPress: () => openRecipeCreation('/paste', householdId),
    },
  ];

  return (
    <View style={styles.header}>
      <Wordmark height={39} />
      <View style={styles.actions}>
        <SyncIndicator />
        <RecipeQuotaCounter />
        <MenuButton
          icon="add"
          label="Add a recipe"
          variant="secondary"
          sheetTitle={householdId ? 'Add a household recipe' : 'Add a recipe'}
          actions={creationActions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
