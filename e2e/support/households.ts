import { readData } from '../../src/services/api/client';
import type { ApiSchemas } from '../../src/types/api';
import type { TestAccount } from './accounts';

/** Creates the household "Maple Street". `owner` must have a paid tier. */
export async function createHousehold(
  owner: TestAccount,
  ...members: TestAccount[]
): Promise<ApiSchemas['HouseholdResponse']> {
  let household = await readData(owner.api.POST('/household', { body: { name: 'Maple Street' } }));
  const body = { inviteCode: household.inviteCode };
  for (const member of members) {
    household = await readData(member.api.POST('/household/join', { body }));
  }
  return household;
}
