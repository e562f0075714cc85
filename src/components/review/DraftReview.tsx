import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useDraftActions } from '../../hooks/useDrafts';
import { useCreateRecipe } from '../../hooks/useRecipeMutations';
import { useServices } from '../../hooks/useServices';
import { useTargetHouseholdId } from '../../hooks/useTargetHouseholdId';
import { parseTranscript } from '../../parser';
import { createFormValues, type RecipeCard } from '../../schemas/recipeForm';
import { selectCookbookScope } from '../../stores/cookbookScopeStore';
import type { Draft } from '../../types/draft';
import { navigateBack } from '../../utils/navigation';
import { CookbookChoice } from '../recipeForm/CookbookChoice';
import { RecipeForm } from '../recipeForm/RecipeForm';
import { TranscriptCard } from './TranscriptCard';

export function DraftReview({ initialDraft }: { initialDraft: Draft }): ReactElement {
  const { id, source, transcript, language } = initialDraft;
  const { dialogs } = useServices();
  const { saveDraft, deleteDraft, discardDraft } = useDraftActions();
  const { mutateAsync: createRecipe } = useCreateRecipe();
  const [householdId, setHouseholdId] = useTargetHouseholdId(initialDraft.householdId);
  const [parsedRecipe] = useState(() => parseTranscript(transcript, language));
  const [initialValues] = useState(
    () => initialDraft.formValues ?? createFormValues(parsedRecipe, language)
  );
  const draftRef = useRef(initialDraft);

  function updateDraft(changes: Partial<Draft>): void {
    draftRef.current = { ...draftRef.current, ...changes };
    void saveDraft(draftRef.current);
  }

  function selectHousehold(selectedId: string | null): void {
    setHouseholdId(selectedId);
    updateDraft({ householdId: selectedId });
  }

  async function resumeDictation(): Promise<void> {
    const isConfirmed =
      draftRef.current.formValues === null ||
      (await dialogs.requestConfirmation({
        title: 'Rewrite the card?',
        message:
          'If you say more, the card is written again from all your words, without the changes you made here.',
        confirmLabel: 'Say more',
        isDestructive: true,
      }));
    if (isConfirmed) router.replace({ pathname: '/dictate', params: { draftId: id } });
  }

  async function handleDiscard(): Promise<void> {
    if (await discardDraft(id)) navigateBack();
  }

  async function saveRecipe(card: RecipeCard, photoUri?: string | null): Promise<void> {
    await createRecipe({
      id,
      source,
      householdId,
      photoUri,
      content: { ...card, transcript, language },
    });
    await deleteDraft(id);
    selectCookbookScope(householdId);
  }

  return (
    <RecipeForm
      title="Review"
      initialValues={initialValues}
      language={language}
      householdId={householdId}
      renderHeader={(appendRow) => (
        <>
          <CookbookChoice householdId={householdId} onChange={selectHousehold} />
          <TranscriptCard
            draft={initialDraft}
            parsedRecipe={parsedRecipe}
            onAddRow={appendRow}
            onDictateMore={resumeDictation}
          />
        </>
      )}
      onAutosave={(formValues) => updateDraft({ formValues })}
      cancelLabel="Discard"
      onCancel={handleDiscard}
      onSave={saveRecipe}
      onSaved={() => router.replace(`/recipe/${id}`)}
    />
  );
}
