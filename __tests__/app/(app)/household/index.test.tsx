import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { inviteCodeSchema } from '../../../../src/schemas/account';
import { buildHousehold, buildPaidUser, buildProfile } from '../../../support/accountFactories';
import { buildUser } from '../../../support/factories';
import { pressButton, typeText } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const url = '/household';
const sam = buildUser();
const alex = buildProfile('Alex');
const ownedHousehold = buildHousehold(sam, alex);
const joinedHousehold = buildHousehold(alex, sam);

function renderHousehold(household, user = sam) {
  return renderApp({
    url,
    user,
    household,
    prepare: ({ api }) => api.stub('get', '/household', { household }),
  });
}

async function submitInviteCode(inviteCode: string) {
  await typeText('Invite code', inviteCode);
  await pressButton('Join household');
}

it('shows the offline state when the server is unreachable', async () => {
  await renderApp({ url });

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

describe('without a household', () => {
  it('disables Create for a free user, with a paid-tier label', async () => {
    await renderHousehold(null);

    expect(screen.getByRole('button', { name: 'Create household' })).toBeDisabled();
    expect(screen.getByText('Pro only')).toBeOnTheScreen();
  });

  it('lets a trial user create one', async () => {
    const { api } = await renderHousehold(null, buildPaidUser('trial'));
    api.stub('post', '/household', ({ body }) => ({ ...buildHousehold(sam), ...body }));

    await typeText('Household name', 'Flat 4');
    await pressButton('Create household');

    expect(screen.getByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  it('joins with the normalized invite code', async () => {
    const { api } = await renderHousehold(null);
    api.stub('post', '/household/join', joinedHousehold);

    await submitInviteCode('k7mp 4xrt');

    expect(api.getRequests('post', '/household/join')).toMatchObject([
      { body: { inviteCode: 'K7MP4XRT' } },
    ]);
    expect(screen.getByText('Members · 2 of 12')).toBeOnTheScreen();
  });

  it('keeps a typed code through a failed refetch', async () => {
    const { api, services } = await renderHousehold(null);
    await typeText('Invite code', 'K7MP');
    api.stubError('get', '/household', 'offline');
    services.changeSocket.emitChanged();
    await flushAsyncWork();
    api.stub('get', '/household', { household: null });

    await pressButton('Retry');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP');
  });

  it.each([
    ['invalid_invite_code', /No household has that code/],
    ['household_full', /already has 12 members/],
    ['owner_lapsed', /owner subscribes again/],
    ['rate_limited', /Too many tries/],
  ] as const)('explains %s beside the code', async (reason, expectedMessage) => {
    const { api } = await renderHousehold(null);
    api.stubError('post', '/household/join', reason);

    await submitInviteCode('K7MP4XRT');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('as a member', () => {
  it('copies the invite code', async () => {
    await renderHousehold(joinedHousehold);

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('K7MP4XRT');
  });

  it('shares an invitation that the join form accepts unedited', async () => {
    const { services } = await renderHousehold(joinedHousehold);

    await pressButton('Send code');

    const [{ text }] = jest.mocked(services.shareSheet.shareText).mock.lastCall!;
    expect(inviteCodeSchema.parse(text)).toBe('K7MP4XRT');
  });

  it('opens the household’s cookbook', async () => {
    await renderHousehold(joinedHousehold);

    await pressButton('Open the shared cookbook');

    expect(screen.getByRole('radio', { name: 'Household' })).toBeChecked();
  });

  it('offers none of the owner’s actions', async () => {
    await renderHousehold(joinedHousehold);

    expect(screen.getByRole('button', { name: 'Leave household' })).toBeEnabled();
    expect(
      screen.queryByRole('button', { name: /Manage|Rename|new invite code|Delete/ })
    ).toBeNull();
  });

  it('shows a new member without a refresh', async () => {
    const { api, services } = await renderHousehold(joinedHousehold);
    api.stub('get', '/household', { household: buildHousehold(alex, sam, buildProfile('Robin')) });

    services.changeSocket.emitChanged();
    await flushAsyncWork();

    expect(screen.getByText('Robin')).toBeOnTheScreen();
  });
});

describe('as the owner', () => {
  it('regenerates the invite code', async () => {
    const { api } = await renderHousehold(ownedHousehold);
    api.stub('post', '/household/invite-code', { ...ownedHousehold, inviteCode: 'AAAA3333' });

    await pressButton('Make a new invite code');

    expect(screen.getByText('AAAA 3333')).toBeOnTheScreen();
  });

  it('renames the household', async () => {
    const { api } = await renderHousehold(ownedHousehold);
    api.stub('patch', '/household', ({ body }) => ({ ...ownedHousehold, ...body }));

    await pressButton('Rename household');
    await typeText('Name', 'Flat 4');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    const { api } = await renderHousehold(ownedHousehold);
    api.stub('delete', '/household/members/{userId}', buildHousehold(sam));

    await pressButton('Manage Alex');
    await pressButton('Remove from household');

    expect(api.getRequests('delete', '/household/members/{userId}')).toMatchObject([
      { params: { userId: alex.id } },
    ]);
    expect(screen.getByText('Members · 1 of 12')).toBeOnTheScreen();
  });

  it('continues to leaving after the required ownership transfer', async () => {
    const { api } = await renderHousehold(ownedHousehold);
    api.stub('put', '/household/owner', joinedHousehold);

    await pressButton('Leave household');
    await pressButton('Alex (@alex)');

    expect(api.getRequests('put', '/household/owner')).toMatchObject([
      { body: { userId: alex.id } },
    ]);
    expect(screen).toHavePathname('/household/leave');
  });

  it('deletes the household', async () => {
    const { api } = await renderHousehold(ownedHousehold);
    api.stub('delete', '/household');

    await pressButton('Delete household');

    expect(screen.getByRole('button', { name: 'Join household' })).toBeOnTheScreen();
  });

  it('shows that invites are paused after a lapse', async () => {
    await renderHousehold({ ...ownedHousehold, acceptsJoins: false });

    expect(screen.getByText('Invites are paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Copy code' })).toBeNull();
  });

  it('shows that the household is full', async () => {
    const members = Array.from({ length: 11 }, (_, index) => buildProfile(`Cook${index}`));

    await renderHousehold(buildHousehold(sam, ...members));

    expect(screen.getByText('Your household is full')).toBeOnTheScreen();
  });
});
