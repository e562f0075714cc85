import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuotaGuard } from '../../../src/components/billing/QuotaGuard';
import { LanguagePicker } from '../../../src/components/dictation/LanguagePicker';
import { CookbookChoice } from '../../../src/components/recipeForm/CookbookChoice';
import { RecipeForm } from '../../../src/components/recipeForm/RecipeForm';
import { usePreferredLanguage } from '../../../src/hooks/usePreferredLanguage';
import { useCreateRecipe } from '../../../src/hooks/useRecipeMutations';
import { useTargetHouseholdId } from '../../../src/hooks/useTargetHouseholdId';
import { BLANK_FORM_VALUES, type RecipeCard } from '../../../src/schemas/recipeForm';
import { selectCookbookScope } from '../../../src/stores/cookbookScopeStore';
import { spacing } from '../../../src/theme';
import { createId } from '../../../src/utils/ids';
import { LANGUAGE_CODES } from '../../../src/utils/languageNames';
import { parseLanguageTag } from '../../../src/utils/languageTags';

export default function NewRecipeRoute(): ReactElement {
  const { preferredLanguage } = usePreferredLanguage();
  return (
    <QuotaGuard action="add">
      {preferredLanguage && (
        <NewRecipeScreen initialLanguage={parseLanguageTag(preferredLanguage).languageCode} />
      )}
    </QuotaGuard>
  );
}

function NewRecipeScreen({ initialLanguage }: { initialLanguage: string }): ReactElement {
  const params = useLocalSearchParams<{ householdId?: string }>();
  const { mutateAsync: createRecipe } = useCreateRecipe();
  const [id] = useState(createId);
  const [language, setLanguage] = useState(initialLanguage);
  const [householdId, setHouseholdId] = useTargetHouseholdId(params.householdId ?? null);

  async function saveRecipe(card: RecipeCard, photoUri?: string | null): Promise<void> {
    const content = { ...card, language, transcript: null };
    await createRecipe({ id, source: 'manual', householdId, photoUri, content });
    selectCookbookScope(householdId);
  }

  return (
    <RecipeForm
      title="New recipe"
      initialValues={BLANK_FORM_VALUES}
      language={language}
      householdId={householdId}
      renderHeader={() => (
        <>
          <CookbookChoice householdId={householdId} onChange={setHouseholdId} />
          <View style={styles.languagePicker}>
            <LanguagePicker
              language={language}
              languages={{ installed: LANGUAGE_CODES, downloadable: [] }}
              onSelect={setLanguage}
            />
          </View>
        </>
      )}
      onSave={saveRecipe}
      onSaved={() => router.replace(`/recipe/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  languagePicker: { alignItems: 'center', marginVertical: -spacing.sm },
});
