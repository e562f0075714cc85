import { useState, type ReactElement } from 'react';
import { usePhotoSource } from '../../hooks/recipe/usePhotoSource';
import { useUpdateRecipe } from '../../hooks/recipe/useRecipeMutations';
import { useRecipe } from '../../hooks/recipe/useRecipes';
import { createFormValues } from '../../schemas/recipeForm';
import type { LocalRecipe } from '../../types/recipe';
import { navigateBack } from '../../utils/navigation';
import { FormFallback } from './FormFallback';
import { RecipeForm } from './RecipeForm';

export function EditRecipeScreen({ recipeId }: { recipeId: string }): ReactElement {
  const query = useRecipe(recipeId);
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
  return <RecipeEditor baseRecipe={baseRecipe} />;
}

function RecipeEditor({ baseRecipe }: { baseRecipe: LocalRecipe }): ReactElement {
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
