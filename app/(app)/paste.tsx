import { zodResolver } from '@hookform/resolvers/zod';
import * as Clipboard from 'expo-clipboard';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { QuotaGuard } from '../../src/components/billing/QuotaGuard';
import { Button, FormTextField, Header, Screen } from '../../src/components/ui';
import { useDiscardConfirmation } from '../../src/hooks/useDiscardConfirmation';
import { useDraftActions } from '../../src/hooks/useDrafts';
import { usePreferredLanguage } from '../../src/hooks/usePreferredLanguage';
import { detectLanguage } from '../../src/parser';
import { pasteFormSchema } from '../../src/schemas/recipeForm';
import { createBlankDraft } from '../../src/services/drafts/draft';

const PLACEHOLDER =
  'Tomato soup\n\n800 g tomatoes\n1 onion, chopped\n\nSimmer for 20 minutes, then blend.';

export default function PasteRoute(): ReactElement {
  const { preferredLanguage } = usePreferredLanguage();
  return (
    <QuotaGuard action="add">
      {preferredLanguage && <PasteScreen fallbackLanguage={preferredLanguage} />}
    </QuotaGuard>
  );
}

function PasteScreen({ fallbackLanguage }: { fallbackLanguage: string }): ReactElement {
  const { householdId = null } = useLocalSearchParams<{ householdId?: string }>();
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
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text.trim() === '')
      setError('text', { message: 'There’s nothing to paste. Copy a recipe first.' });
    else setValue('text', text, { shouldDirty: true, shouldValidate: true });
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
