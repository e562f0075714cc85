import { getErrorMessage } from '../../services/api/errorMessages';
import { showToast } from '../../utils/toast';

/** Unlike the callbacks of `mutate`, this also runs if the mutation unmounts its caller. */
export function showOutcomeToast(mutation: Promise<unknown>, successMessage?: string): void {
  mutation.then(
    () => successMessage && showToast(successMessage),
    (error: unknown) => showToast(getErrorMessage(error), { tone: 'error' })
  );
}
