import { create } from 'zustand';
import type { Session } from '../services/session/session';
import type { Account } from '../types/account';

interface SessionState {
  /** `expired` follows a 401: the account's data stays until the same user signs in again. */
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  /** `session` and `account` keep their last values, for screens that render while they close. */
  session: Session | null;
  account: Account | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  session: null,
  account: null,
}));
