import { createApiClient, readData } from '../../../src/services/api/client';
import { getErrorMessage } from '../../../src/services/api/errorMessages';
import { buildUser } from '../../support/factories';

function createClient(sendRequest, onUnauthorized = jest.fn()) {
  return createApiClient(
    { apiUrl: 'http://localhost', sendRequest },
    { token: 'abc', onUnauthorized }
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

it('sends the bearer token', async () => {
  const sendRequest = jest.fn().mockResolvedValue(Response.json(buildUser()));

  await createClient(sendRequest).GET('/me');

  expect(sendRequest.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer abc');
});

it('returns the parsed body', async () => {
  const user = buildUser({ displayName: 'Zoë 番茄' });
  const api = createClient(async () => Response.json(user));

  expect(await readData(api.GET('/me'))).toEqual(user);
});

it('throws the reason of an error response', async () => {
  const body = { reason: 'not_paid', message: 'The tier is free.' };
  const api = createClient(async () => Response.json(body, { status: 403 }));

  await expect(api.GET('/me')).rejects.toMatchObject({ reason: 'not_paid' });
});

it('treats the error page of a proxy as a server error, not as a rejection', async () => {
  const api = createClient(async () => new Response('<h1>Forbidden</h1>', { status: 403 }));

  await expect(api.GET('/me')).rejects.toMatchObject({ reason: 'server_error' });
});

it('reports a revoked token to its listener', async () => {
  const onUnauthorized = jest.fn();
  const body = { reason: 'unauthorized', message: 'The session is revoked.' };
  const api = createClient(async () => Response.json(body, { status: 401 }), onUnauthorized);

  await expect(api.GET('/me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('describes a network failure as "Offline — try again"', async () => {
  const api = createClient(() => Promise.reject(new TypeError('Network request failed')));

  expect(await api.GET('/me').catch(getErrorMessage)).toBe('Offline — try again');
});

const STALLED_RESPONSES = {
  headers: () => new Promise(() => undefined),
  body: async () => new Response(new ReadableStream()),
};

it.each([
  ['/me', 10_000, 'headers'],
  ['/me', 10_000, 'body'],
  ['/changes', 10_000, 'headers'],
  ['/changes', 60_000, 'body'],
  ['/photos/key', 60_000, 'headers'],
])('aborts GET %s after %i ms of waiting for the %s', async (path, timeoutMs, stalledPart) => {
  const sendRequest = jest.fn().mockImplementation(STALLED_RESPONSES[stalledPart]);
  const onError = jest.fn();
  createClient(sendRequest)
    .GET(path as '/me')
    .catch(onError);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'offline' }));
  expect(sendRequest.mock.calls[0][1].signal.aborted).toBe(true);
});
