import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDraftActions } from '../../hooks/dictation/useDrafts';
import { useDiscardConfirmation } from '../../hooks/ui/useDiscardConfirmation';
import { detectLanguage } from '../../parser';
import { pasteFormSchema } from '../../schemas/pasteForm';
import { createBlankDraft } from '../../services/drafts/draft';
import { Button, FormTextField, Header, Screen } from '../ui';

const PLACEHOLDER =
  'Tomato soup\n\n800 g tomatoes\n1 onion, chopped\n\nSimmer for 20 minutes, then blend.';

interface PasteScreenProps {
  householdId: string | null;
  /** Applies if the language of the text cannot be detected. */
  fallbackLanguage: string;
}

export function PasteScreen({ householdId, fallbackLanguage }: PasteScreenProps): ReactElement {
  const { saveDraft } = useDraftActions();
  const [savedDraftId, setSavedDraftId] = useState<string | null>(null);
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(pasteFormSchema),
  });

  useDiscardConfirmation(formState.isDirty && savedDraftId === null);
  useEffect(() => {
    if (savedDraftId) router.replace(`/review/${savedDraftId}`);
  }, [savedDraftId]);

  async function pasteFromClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') {
      setError('text', { message: 'There’s nothing to paste. Copy a recipe first.' });
    } else {
      setValue('text', text, { shouldDirty: true, shouldValidate: true });
    }
  }

  const submitText = handleSubmit(async ({ text }) => {
    const language = detectLanguage(text) ?? fallbackLanguage;
    const draft = createBlankDraft({ source: 'manual', language, householdId });
    if (await saveDraft({ ...draft, transcript: text })) setSavedDraftId(draft.id);
  });

  return (
    <Screen
      header={<Header title="Paste text" backVariant="close" />}
      footer={
        <Button
          label="Make the card"
          isLoading={formState.isSubmitting || savedDraftId !== null}
          onPress={submitText}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="Recipe text"
        hint="From a message, a note or a web page. You can fix the card before you save it."
        placeholder={PLACEHOLDER}
        multiline
        style={styles.input}
      />
      {(!formState.isDirty || formState.errors.text) && (
        <Button
          label="Paste from clipboard"
          icon="clipboard-outline"
          variant="secondary"
          onPress={pasteFromClipboard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 240, maxHeight: 320 },
});
