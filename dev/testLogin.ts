import type { User } from '../src/types/account';

export interface TestLoginOptions {
  /** An account with this handle is created if none exists. */
  handle: string;
  displayName?: string;
  tier?: User['tier'];
  /** Sample recipes are added until the personal cookbook has this many. */
  recipeCount?: number;
}

export interface TestSession {
  token: string;
  user: User;
}

/** Calls a route that only the dev server has. */
export async function createTestSession(
  apiUrl: string,
  options: TestLoginOptions
): Promise<TestSession> {
  const response = await fetch(`${apiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(options),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/sessions returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as TestSession;
}
