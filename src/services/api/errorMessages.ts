import type { ErrorReason } from '../../types/api';
import { LIMITS } from '../../utils/limits';
import { ApiError } from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_REASON: Record<ErrorReason, string> = {
  offline: 'Offline — try again',
  server_error: 'Tellspoon is having trouble. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unauthorized: 'Please sign in again.',
  invalid_request: 'Something here could not be accepted. Check it and try again.',
  not_found: 'That is no longer there.',
  too_large: 'That is too large to send.',

  quota: `The free plan has room for ${LIMITS.freeRecipeCount} recipes and ${LIMITS.freeDictationCount} dictations.`,
  not_shared: 'This is no longer shared with you.',
  not_paid: 'This needs a paid plan.',
  day_full: `That day already has ${LIMITS.planEntriesPerDay} dishes.`,

  invalid_code: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  invalid_apple_token: 'Apple could not confirm who you are. Try again.',
  sign_in_unavailable: 'Signing in is unavailable right now. Try again in a few minutes.',
  handle_taken: 'That handle is taken. Try another.',
  profile_incomplete: 'Choose your name and handle first.',

  purchases_unavailable: 'Purchases are not available yet.',
  invalid_receipt: 'That purchase could not be confirmed.',
  receipt_in_use: 'That subscription belongs to another Tellspoon account.',

  self_request: 'That is your own handle.',
  duplicate_request: 'You have already sent them a request.',
  already_friends: 'You are already friends.',

  invalid_invite_code: 'No household has that code. Check it and try again.',
  already_in_household: 'You are already in a household. Leave it first.',
  household_full: `That household already has ${LIMITS.householdMemberCount} members.`,
  owner_lapsed: 'That household cannot take new members until its owner subscribes again.',
  not_owner: 'Only the household’s owner can do that.',
  owner_must_transfer: 'Hand your household to another member or delete it first.',

  invalid_photo: 'That photo could not be used. Choose another.',
};

export function getReasonMessage(reason: ErrorReason): string {
  // A server that is newer than the installed app can send an unknown reason.
  return MESSAGES_BY_REASON[reason] ?? DEFAULT_MESSAGE;
}

/** Returns the text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getReasonMessage(error.reason) : DEFAULT_MESSAGE;
}
