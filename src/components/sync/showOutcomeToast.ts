import { showErrorToast } from '../../hooks/showErrorToast';
import { showToast } from '../../utils/toast';

/** Unlike the callbacks of `mutate`, this also runs if the mutation unmounts its caller. */
export function showOutcomeToast(mutation: Promise<unknown>, successMessage?: string): void {
  mutation.then(() => successMessage && showToast(successMessage), showErrorToast);
}
