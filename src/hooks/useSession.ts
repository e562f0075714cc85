import { createContext, useContext } from 'react';
import type { Session } from '../services/session/session';
import type { SessionManager } from '../services/session/sessionManager';
import { useSessionStore } from '../stores/sessionStore';
import type { HouseholdSummary, User } from '../types/account';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (sessionManager === null) {
    throw new Error('useSessionManager was called outside AppProviders.');
  }
  return sessionManager;
}

export function useSession(): Session {
  const session = useSessionStore((state) => state.session);
  if (session === null) {
    throw new Error('useSession was called before sign-in.');
  }
  return session;
}

/** Returns the user as the server last reported them. Works offline. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.account?.user);
  if (user === undefined) {
    throw new Error('useCurrentUser was called before sign-in.');
  }
  return user;
}

export function useHouseholdSummary(): HouseholdSummary | null {
  return useSessionStore((state) => state.account?.household ?? null);
}
