import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftActions } from '../../hooks/dictation/useDrafts';
import { useCreateRecipe } from '../../hooks/recipe/useRecipeMutations';
import type { RowActions } from '../../hooks/recipeForm/useRecipeRows';
import { useHouseholdSummary } from '../../hooks/useSession';
import type { RecipeCard, RecipeFormValues } from '../../schemas/recipeForm';
import { getDraftFormValues, isBlankDraft } from '../../services/drafts/draft';
import { selectCookbookScope } from '../../stores/cookbookScopeStore';
import { spacing } from '../../theme';
import type { Draft } from '../../types/draft';
import { LANGUAGE_CODES } from '../../utils/languageNames';
import { navigateBack } from '../../utils/navigation';
import { LanguagePicker } from '../dictation/LanguagePicker';
import { ScopeSwitch } from '../household/ScopeSwitch';
import { RecipeForm } from '../recipeForm/RecipeForm';
import { TranscriptCard } from './TranscriptCard';

/** The form of a dictated, pasted or typed draft. It stores every change. */
export function DraftEditor({ initialDraft }: { initialDraft: Draft }): ReactElement {
  const { saveDraft, deleteDraft, discardDraft } = useDraftActions();
  const { mutateAsync: createRecipe } = useCreateRecipe();
  const household = useHouseholdSummary();
  const [initialValues] = useState(() => getDraftFormValues(initialDraft));
  // The form's values stay out of the state, so that a keystroke renders only its own field.
  const [draft, setDraft] = useState(initialDraft);
  const formValuesRef = useRef(initialDraft.formValues);
  const { id, source, transcript, language } = draft;
  const isTyped = transcript === '';
  // The user may have left the household since the draft was stored.
  const householdId = draft.householdId === household?.id ? draft.householdId : null;

  function updateDraft(changes: Partial<Draft>): void {
    const updatedDraft = { ...draft, ...changes, formValues: formValuesRef.current };
    setDraft(updatedDraft);
    void saveDraft(updatedDraft);
  }

  function saveFormValues(formValues: RecipeFormValues): void {
    formValuesRef.current = formValues;
    void saveDraft({ ...draft, formValues });
  }

  async function handleDiscard(): Promise<void> {
    const isBlank = isBlankDraft({ ...draft, formValues: formValuesRef.current });
    if (isBlank || (await discardDraft(id))) navigateBack();
  }

  async function saveRecipe(card: RecipeCard, photoUri?: string | null): Promise<void> {
    const content = { ...card, transcript: isTyped ? null : transcript, language };
    await createRecipe({ id, source, householdId, photoUri, content });
    await deleteDraft(id);
    selectCookbookScope(householdId);
  }

  function renderHeader(appendRow: RowActions['appendRow']): ReactElement {
    return (
      <>
        <ScopeSwitch
          label="Save to"
          personalLabel="My cookbook"
          householdId={householdId}
          onChange={(selectedId) => updateDraft({ householdId: selectedId })}
        />
        {isTyped ? (
          <View style={styles.languagePicker}>
            <LanguagePicker
              language={language}
              languages={{ installed: LANGUAGE_CODES, downloadable: [] }}
              onSelect={(selectedLanguage) => updateDraft({ language: selectedLanguage })}
            />
          </View>
        ) : (
          <TranscriptCard
            draft={draft}
            onAddPhrase={(section, phrase) => {
              appendRow(section, phrase);
              updateDraft({ addedPhrases: [...draft.addedPhrases, phrase] });
            }}
          />
        )}
      </>
    );
  }

  return (
    <RecipeForm
      title={isTyped ? 'New recipe' : 'Review'}
      initialValues={initialValues}
      language={language}
      householdId={householdId}
      renderHeader={renderHeader}
      onAutosave={saveFormValues}
      cancelLabel={isTyped ? 'Cancel' : 'Discard'}
      onCancel={handleDiscard}
      onSave={saveRecipe}
      onSaved={() => router.replace(`/recipe/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  languagePicker: { alignItems: 'center', marginVertical: -spacing.sm },
});
