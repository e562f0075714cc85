import type { ErrorReason } from '../../types/api';

/** A failed request. `message` is technical: screens show `getErrorMessage(error)` instead. */
export class ApiError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

const TRANSIENT_REASONS: ErrorReason[] = [
  'offline',
  'rate_limited',
  'server_error',
  'unauthorized',
];

export function hasErrorReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof ApiError && error.reason === reason;
}

/** Whether the same request can succeed later with no change to the account or its records. */
export function isTransientReason(reason: ErrorReason): boolean {
  return TRANSIENT_REASONS.includes(reason);
}

export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientReason(error.reason);
}
