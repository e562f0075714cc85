import { router } from 'expo-router';

export const PAYWALL_REASONS = ['dictationLimit', 'recipeLimit', 'planner', 'household'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
