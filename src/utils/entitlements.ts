import { millisecondsInDay } from 'date-fns/constants';
import type { User } from '../types/account';
import { LIMITS } from './limits';

export const TRIAL_DAY_COUNT = 14;

export type Tier = User['tier'];

/** `add` covers every way to get a recipe except dictation: typing, pasting, copying, importing. */
export type QuotaAction = 'dictate' | 'add';
export type QuotaLimit = 'dictationLimit' | 'recipeLimit';

export interface QuotaUsage {
  recipeCount: number;
  dictationCount: number;
}

/** Returns the tier in effect at `now`, which can be later than the last pull of `user`. */
export function getTier(user: Pick<User, 'tier' | 'tierExpiresAt'>, now: Date): Tier {
  return user.tierExpiresAt !== null && new Date(user.tierExpiresAt) > now ? user.tier : 'free';
}

/** Counts a started day as a whole one, so the result is 1 until the moment of expiry. */
export function getRemainingTrialDayCount(expiresAt: string, now: Date): number {
  const dayCount = Math.ceil((Date.parse(expiresAt) - now.getTime()) / millisecondsInDay);
  // The device's clock can lag the store's.
  return Math.min(dayCount, TRIAL_DAY_COUNT);
}

/** Returns how many more personal recipes `tier` allows, which is Infinity on a paid tier. */
export function getRemainingRecipeCount(tier: Tier, recipeCount: number): number {
  return tier === 'free' ? Math.max(0, LIMITS.freeRecipeCount - recipeCount) : Infinity;
}

/** Returns how many more dictations the free tier allows. */
export function getRemainingDictationCount(dictationCount: number): number {
  return Math.max(0, LIMITS.freeDictationCount - dictationCount);
}

/** Returns the limit that blocks `action`, or null if it is allowed. The server has the same rule. */
export function getReachedLimit(
  action: QuotaAction,
  tier: Tier,
  usage: QuotaUsage
): QuotaLimit | null {
  if (tier !== 'free') {
    return null;
  }
  if (action === 'dictate' && getRemainingDictationCount(usage.dictationCount) === 0) {
    return 'dictationLimit';
  }
  return getRemainingRecipeCount(tier, usage.recipeCount) === 0 ? 'recipeLimit' : null;
}
