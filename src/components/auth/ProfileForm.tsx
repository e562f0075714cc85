import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateUser } from '../../hooks/account/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import { profileSchema } from '../../schemas/account';
import { hasErrorReason } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button, FieldError, FormTextField } from '../ui';
import { suggestHandle } from './suggestHandle';

export function ProfileForm(): ReactElement {
  const initialName = useCurrentUser().displayName ?? '';
  const { mutateAsync: updateUser } = useUpdateUser();
  const [hasEditedHandle, setHasEditedHandle] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: initialName, handle: suggestHandle(initialName) },
  });

  function updateSuggestedHandle(displayName: string): void {
    if (!hasEditedHandle) {
      setValue('handle', suggestHandle(displayName), { shouldValidate: formState.isSubmitted });
    }
  }

  const submitForm = handleSubmit(async (profile) => {
    try {
      await updateUser(profile);
    } catch (error) {
      const fieldName = hasErrorReason(error, 'handle_taken') ? 'handle' : 'root';
      setError(fieldName, { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="What your friends and household see."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={updateSuggestedHandle}
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        hint="Only people who know it exactly can find you."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={() => setHasEditedHandle(true)}
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label="Open my cookbook" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
