import { LIMITS } from '../../utils/limits';
import { foldText } from '../../utils/text';

/** Derives a handle from `displayName`. The result can be too short, or empty. */
export function suggestHandle(displayName: string): string {
  const words = foldText(displayName).match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, LIMITS.handleMaxLength);
}
