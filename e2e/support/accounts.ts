import { randomBytes } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import { createTestSession, type TestLoginOptions, type TestSession } from '../../dev/testLogin';
import { readData } from '../../src/services/api/client';
import type { paths } from '../../src/types/apiSchema';
import { API_URL } from './environment';

export interface TestAccount extends TestSession {
  handle: string;
  /** Calls the real API as this account, to arrange or verify server state. */
  api: Client<paths>;
}

export function createHandle(): string {
  return `cook_${randomBytes(5).toString('hex')}`;
}

export async function createAccount(options: Partial<TestLoginOptions> = {}): Promise<TestAccount> {
  const handle = options.handle ?? createHandle();
  const session = await createTestSession(API_URL, { ...options, handle });
  const headers = { Authorization: `Bearer ${session.token}` };
  return { ...session, handle, api: createClient<paths>({ baseUrl: API_URL, headers }) };
}

export function fetchUser(account: TestAccount) {
  return readData(account.api.GET('/me'));
}
