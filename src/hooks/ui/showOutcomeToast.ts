import { showToast } from '../../utils/toast';
import { showErrorToast } from './showErrorToast';

/** Unlike the callbacks of `mutate`, this also runs if the mutation unmounts its caller. */
export function showOutcomeToast(mutation: Promise<unknown>, successMessage?: string): void {
  mutation.then(() => successMessage && showToast(successMessage), showErrorToast);
}
