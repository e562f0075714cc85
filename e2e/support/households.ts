import { readData } from '../../src/services/api/client';
import { createAccount, type TestAccount } from './accounts';

/** Creates a household of a new paid owner and `member`, by default a new free user named Ben. */
export async function createHousehold(member?: TestAccount) {
  const owner = await createAccount({ tier: 'pro' });
  member ??= await createAccount({ displayName: 'Ben' });
  const { id, inviteCode } = await readData(
    owner.api.POST('/household', { body: { name: 'Maple Street' } })
  );
  await readData(member.api.POST('/household/join', { body: { inviteCode } }));
  return { owner, member, householdId: id };
}
