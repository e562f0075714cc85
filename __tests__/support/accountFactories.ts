import { addHours } from 'date-fns/addHours';
import type { User } from '../../src/types/account';
import type { ApiSchemas } from '../../src/types/api';
import { createId } from '../../src/utils/ids';
import type { ApiStub } from './apiStub';
import { buildHouseholdSummary, buildUser } from './factories';

type Profile = ApiSchemas['Profile'];

/** The tier has lapsed if `remainingDayCount` is negative. */
export function buildPaidUser(tier: User['tier'] = 'pro', remainingDayCount = 30): User {
  const tierExpiresAt = addHours(new Date(), remainingDayCount * 24).toISOString();
  return buildUser({ tier, tierExpiresAt });
}

export function buildProfile(displayName: string): Profile {
  return { id: createId(), handle: displayName.toLowerCase(), displayName };
}

export function buildFriendList(
  overrides: Partial<ApiSchemas['FriendList']> = {}
): ApiSchemas['FriendList'] {
  return { friends: [], incoming: [], outgoing: [], ...overrides };
}

export function buildHousehold(
  owner: Profile,
  ...members: Profile[]
): ApiSchemas['HouseholdResponse'] {
  return {
    ...buildHouseholdSummary({ ownerId: owner.id }),
    inviteCode: 'K7MP4XRT',
    acceptsJoins: true,
    members: [owner, ...members].map(({ id, handle, displayName }) => ({
      id,
      handle,
      displayName,
      role: id === owner.id ? 'owner' : 'member',
      joinedAt: '2027-01-01T12:00:00Z',
    })),
  };
}

/** Accepts the receipts of the fake store, as the dev server does. */
export function stubBillingRoutes(api: ApiStub) {
  api.stub('get', '/health');
  api.stub('post', '/billing/receipts', ({ body }) => {
    const { tier, expiresAt } = JSON.parse(String(body.receipt));
    return buildUser({
      tier: new Date(expiresAt) > new Date() ? tier : 'free',
      tierExpiresAt: expiresAt,
    });
  });
}
