import { foldText } from '../../services/search/searchText';
import { LIMITS } from '../../utils/limits';

/** Derives a handle from `displayName`. The result can be too short, or empty. */
export function suggestHandle(displayName: string): string {
  const words = foldText(displayName).match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, LIMITS.handleMaxLength);
}
