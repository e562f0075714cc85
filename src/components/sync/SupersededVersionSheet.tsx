import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecipe } from '../../hooks/recipe/useRecipes';
import { useRestoreNotice } from '../../hooks/sync/useSync';
import { showOutcomeToast } from '../../hooks/ui/showOutcomeToast';
import { formatRecipeText } from '../../parser';
import type { Recipe } from '../../types/recipe';
import type { RestorableNotice } from '../../types/sync';
import { Banner, Button, Card, HighlightedText, Sheet, Text } from '../ui';

interface SupersededVersionSheetProps {
  notice: RestorableNotice;
  isOpen: boolean;
  onClose: () => void;
}

export function SupersededVersionSheet({
  notice,
  isOpen,
  onClose,
}: SupersededVersionSheetProps): ReactElement {
  const restoreMutation = useRestoreNotice();
  return (
    <Sheet title="The other version" isOpen={isOpen} onClose={onClose}>
      <VersionComparison supersededRecipe={notice.recipe} />
      <Button
        label="Restore this version"
        icon="arrow-undo-outline"
        isLoading={restoreMutation.isPending}
        onPress={() => showOutcomeToast(restoreMutation.mutateAsync(notice), 'Version restored')}
      />
    </Sheet>
  );
}

function VersionComparison({ supersededRecipe }: { supersededRecipe: Recipe }): ReactElement {
  const { data: currentRecipe } = useRecipe(supersededRecipe.id);
  const currentLines = new Set(formatRecipeSections(currentRecipe ?? supersededRecipe).flat());
  const supersededSections = formatRecipeSections(supersededRecipe);
  const supersededLines = new Set(supersededSections.flat());
  const removedLines = [...currentLines].filter((line) => !supersededLines.has(line));
  return (
    <>
      <Text variant="bodySmall" color="secondary" align="center">
        Saved {format(supersededRecipe.updatedAt, 'PPp')}.{'\n'}
        {currentRecipe === null
          ? 'The recipe has since been deleted.'
          : 'Marked lines differ from the current recipe.'}
      </Text>
      <Card>
        {supersededSections.map((lines, sectionIndex) => (
          <View key={sectionIndex}>
            {lines.map((line, lineIndex) => (
              <HighlightedText
                key={lineIndex}
                variant={lineIndex === 0 ? 'heading' : 'body'}
                segments={[{ text: line, isMatch: !currentLines.has(line) }]}
              />
            ))}
          </View>
        ))}
      </Card>
      {removedLines.length > 0 && (
        <Banner title="Restoring removes these lines" message={removedLines.join('\n')} />
      )}
    </>
  );
}

/** Returns the lines of each section. A section's first line is its heading. */
function formatRecipeSections(recipe: Recipe): string[][] {
  return formatRecipeText(recipe)
    .split('\n\n')
    .map((section) => section.split('\n'));
}
