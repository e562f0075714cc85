import { getErrorMessage } from '../../services/api/errorMessages';
import { showToast } from '../../utils/toast';

/** The `onError` handler of a mutation that has no field to show its error beside. */
export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}
