import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useRecipe } from '../../hooks/useRecipes';
import { useRestoreNotice } from '../../hooks/useSync';
import { formatRecipeText } from '../../parser';
import type { Recipe } from '../../types/recipe';
import type { RestorableNotice } from '../../types/sync';
import { Button, Card, HighlightedText, Sheet, Text } from '../ui';
import { showOutcomeToast } from './showOutcomeToast';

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
  const restoreNotice = useRestoreNotice();
  return (
    <Sheet title="The other version" isOpen={isOpen} onClose={onClose}>
      <VersionComparison supersededRecipe={notice.recipe} />
      <Button
        label="Restore this version"
        icon="arrow-undo-outline"
        isLoading={restoreNotice.isPending}
        onPress={() => showOutcomeToast(restoreNotice.mutateAsync(notice), 'Version restored')}
      />
    </Sheet>
  );
}

function VersionComparison({ supersededRecipe }: { supersededRecipe: Recipe }): ReactElement {
  const { data: currentRecipe } = useRecipe(supersededRecipe.id);
  const currentLines = new Set(formatRecipeLines(currentRecipe ?? supersededRecipe));
  return (
    <>
      <Text variant="bodySmall" color="secondary" align="center">
        Saved {format(supersededRecipe.updatedAt, 'PPp')}.{'\n'}
        {currentRecipe === null
          ? 'The recipe has since been deleted.'
          : 'Marked lines differ from the current recipe.'}
      </Text>
      <Card>
        {formatRecipeLines(supersededRecipe).map((line, index) => (
          <HighlightedText
            key={index}
            variant={index === 0 ? 'heading' : 'body'}
            segments={[{ text: line, isMatch: !currentLines.has(line) }]}
          />
        ))}
      </Card>
    </>
  );
}

function formatRecipeLines(recipe: Recipe): string[] {
  return formatRecipeText(recipe).split(/\n+/);
}
