import { zodResolver } from '@hookform/resolvers/zod';
import type { ImageSource } from 'expo-image';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { useListScroller } from '../../hooks/recipeForm/useListScroller';
import { usePhotoPicker } from '../../hooks/recipeForm/usePhotoPicker';
import { useRecipeRows, type RowActions } from '../../hooks/recipeForm/useRecipeRows';
import { useDiscardConfirmation } from '../../hooks/ui/useDiscardConfirmation';
import { useSession } from '../../hooks/useSession';
import { createRecipeCard, type RecipeCard, type RecipeFormValues } from '../../schemas/recipeForm';
import { createRecipeFormSchema } from '../../schemas/recipeFormValidation';
import { showToast } from '../../utils/toast';
import { FormHeader, Screen } from '../ui';
import { DetailsCard } from './DetailsCard';
import { ActiveRowContext } from './EditableRow';
import { RowList, type RowListItem } from './RowList';
import { findFirstInvalidRow } from './sections';
import { UndoBar } from './UndoBar';

interface RecipeFormProps {
  title: string;
  initialValues: RecipeFormValues;
  language: string;
  /** The cookbook whose tags are suggested. */
  householdId: string | null;
  savedPhoto?: ImageSource | null;
  /** Rendered above the fields. */
  renderHeader?: (appendRow: RowActions['appendRow']) => ReactNode;
  /** Persists every change. If set, leaving the screen needs no confirmation. */
  onAutosave?: (values: RecipeFormValues) => void;
  cancelLabel?: string;
  onCancel: () => void;
  /** `photoUri` is undefined to keep the photo, and null to remove it. */
  onSave: (card: RecipeCard, photoUri: string | null | undefined) => Promise<unknown>;
  /** Called after `onSave` succeeds, once navigation no longer asks for confirmation. */
  onSaved: () => void;
}

export function RecipeForm({
  title,
  initialValues,
  language,
  householdId,
  savedPhoto = null,
  renderHeader,
  onAutosave,
  cancelLabel,
  onCancel,
  onSave,
  onSaved,
}: RecipeFormProps): ReactElement {
  const { photoDirectory } = useSession();
  const resolver = useMemo(() => zodResolver(createRecipeFormSchema(language)), [language]);
  const form = useForm({ defaultValues: initialValues, resolver });
  const {
    subscribe,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = form;
  const { rowIds, activeRow, removal, actions } = useRecipeRows(form, language);
  const { isPicking, pickPhoto } = usePhotoPicker((fileName) =>
    form.setValue('photoChange', { fileName }, { shouldDirty: true })
  );
  const scroller = useListScroller<RowListItem>();
  const detailsRef = useRef<View>(null);
  const [isSaved, setIsSaved] = useState(false);

  useDiscardConfirmation(isDirty && !isSaved && !onAutosave);

  const handleChange = useEffectEvent((values: RecipeFormValues) => {
    if (!isSubmitting && !isSaved) onAutosave?.(values);
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe]
  );

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  async function saveValues(values: RecipeFormValues): Promise<void> {
    if (isPicking) {
      showToast('Your photo is still loading. Save again in a moment.', { tone: 'info' });
      return;
    }
    try {
      const fileName = values.photoChange?.fileName;
      const photoUri = fileName && photoDirectory.getFileUri(fileName);
      await onSave(createRecipeCard(values, language), photoUri);
      setIsSaved(true);
    } catch {
      showToast('This couldn’t be saved. Check that your phone has free space, then try again.', {
        tone: 'error',
      });
    }
  }

  function scrollToFirstError({
    ingredients,
    steps,
    ...detailErrors
  }: FieldErrors<RecipeFormValues>): void {
    const row = findFirstInvalidRow({ ingredients, steps });
    if (!row || Object.keys(detailErrors).length > 0) {
      scroller.scrollIntoView(detailsRef.current);
      return;
    }
    actions.openRow(row, row.field);
    const sectionOffset = row.section === 'steps' ? rowIds.ingredients.length + 1 : 0;
    scroller.scrollToIndex(sectionOffset + row.index);
  }

  const listHeader = useMemo(
    () => (
      <>
        {renderHeader?.(actions.appendRow)}
        <View ref={detailsRef} collapsable={false}>
          <DetailsCard
            householdId={householdId}
            savedPhoto={savedPhoto}
            isPicking={isPicking}
            pickPhoto={pickPhoto}
          />
        </View>
      </>
    ),
    [actions, householdId, isPicking, pickPhoto, renderHeader, savedPhoto]
  );

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable={false}
        header={
          <FormHeader
            title={title}
            cancelLabel={cancelLabel}
            isSaving={isSubmitting || isSaved}
            onCancel={onCancel}
            onSave={() => handleSubmit(saveValues, scrollToFirstError)()}
          />
        }
        footer={removal && <UndoBar removal={removal} onUndo={actions.undoRemoval} />}
      >
        <ActiveRowContext value={activeRow}>
          <RowList
            header={listHeader}
            language={language}
            rowIds={rowIds}
            actions={actions}
            scroller={scroller}
          />
        </ActiveRowContext>
      </Screen>
    </FormProvider>
  );
}
