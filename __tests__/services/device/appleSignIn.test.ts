import { formatFullName, signInAsync } from 'expo-apple-authentication';
import { appleSignIn } from '../../../src/services/device/appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  formatFullName: jest.fn(),
  signInAsync: jest.fn(),
}));

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  (signInAsync as jest.Mock).mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: {},
  });
});

it('passes the nonce to Apple unchanged', async () => {
  await appleSignIn.requestCredential('nonce-1');

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
});

it.each([
  ['Sam Rivera', 'Sam Rivera'],
  ['', null],
])('returns the name %j as the displayName %j', async (fullName, displayName) => {
  jest.mocked(formatFullName).mockReturnValue(fullName);

  const credential = await appleSignIn.requestCredential('nonce');

  expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code', displayName });
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(signInAsync).mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

  await expect(appleSignIn.requestCredential('nonce')).resolves.toBeNull();
});

it('rethrows any other failure', async () => {
  jest.mocked(signInAsync).mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));

  await expect(appleSignIn.requestCredential('nonce')).rejects.toThrow('ERR_REQUEST_FAILED');
});
