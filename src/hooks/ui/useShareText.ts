import { useServices } from '../useServices';
import { showErrorToast } from './showErrorToast';

/** Returns a function that opens the system's share sheet, and shows a failure as a toast. */
export function useShareText(): (content: { title: string; text: string }) => void {
  const { shareSheet } = useServices();
  return (content) => {
    shareSheet.shareText(content).catch(showErrorToast);
  };
}
