import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormFallback } from '../../../../src/components/recipeForm/FormFallback';
import { RecipeForm } from '../../../../src/components/recipeForm/RecipeForm';
import { usePhotoSource } from '../../../../src/hooks/usePhotoSource';
import { useUpdateRecipe } from '../../../../src/hooks/useRecipeMutations';
import { useRecipe } from '../../../../src/hooks/useRecipes';
import { createFormValues } from '../../../../src/schemas/recipeForm';
import type { LocalRecipe } from '../../../../src/types/recipe';
import { navigateBack } from '../../../../src/utils/navigation';

export default function EditRecipeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecipe(id);
  // The form keeps the version that it opened, even if a sync then changes or deletes the recipe.
  const [baseRecipe, setBaseRecipe] = useState(query.data);
  if (!baseRecipe && query.data) setBaseRecipe(query.data);

  if (!baseRecipe) {
    return (
      <FormFallback
        title="Edit recipe"
        query={query}
        missingMessage="This recipe is no longer in your cookbook."
      />
    );
  }
  return <EditRecipeScreen baseRecipe={baseRecipe} />;
}

function EditRecipeScreen({ baseRecipe }: { baseRecipe: LocalRecipe }): ReactElement {
  const { id, householdId, language, transcript } = baseRecipe;
  const { mutateAsync: updateRecipe } = useUpdateRecipe();
  const savedPhoto = usePhotoSource(useRecipe(id).data ?? { photoKey: null }, 'thumbnail');
  const [initialValues] = useState(() => createFormValues(baseRecipe, language));

  function closeForm(): void {
    navigateBack(`/recipe/${id}`);
  }

  return (
    <RecipeForm
      title="Edit recipe"
      initialValues={initialValues}
      language={language}
      householdId={householdId}
      savedPhoto={savedPhoto}
      onCancel={closeForm}
      onSave={(card, photoUri) =>
        updateRecipe({ baseRecipe, photoUri, content: { ...card, language, transcript } })
      }
      onSaved={closeForm}
    />
  );
}
