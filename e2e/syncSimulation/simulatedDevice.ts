import { createNodeSessionManager } from '../../dev/standIns/nodeSession';
import { createTestSession } from '../../dev/testLogin';
import { listNotices } from '../../src/services/database/noticeRepository';
import { queryJsonRows } from '../../src/services/database/queries';
import type { Recipe } from '../../src/types/recipe';
import { API_URL } from '../support/environment';

interface Connection {
  /** The number of requests that reach the server before the connection drops. */
  requestLimit: number;
  losesLastResponse: boolean;
  /** For each request in turn: whether it gets a 502, before or after the server handles it. */
  serverErrors?: ('before' | 'after' | null)[];
}

export const STABLE_CONNECTION: Connection = { requestLimit: Infinity, losesLastResponse: false };
const NO_CONNECTION: Connection = { requestLimit: 0, losesLastResponse: false };

/** Starts a device that runs the app's sync code, and is offline except during `syncWithConnection`. */
export async function startDevice(handle: string, clockSkewMs: number) {
  let connection = NO_CONNECTION;

  const sessionManager = createNodeSessionManager(API_URL, async (request, init) => {
    const { requestLimit, losesLastResponse, serverErrors = [] } = connection;
    if (requestLimit === 0) {
      throw new TypeError('The request was lost.');
    }
    connection = {
      requestLimit: requestLimit - 1,
      losesLastResponse,
      serverErrors: serverErrors.slice(1),
    };
    if (serverErrors[0] === 'before') {
      return new Response(null, { status: 502 });
    }
    const response = await fetch(await skewTimestamps(request as Request, clockSkewMs), init);
    if (requestLimit === 1 && losesLastResponse) {
      await response.text();
      throw new TypeError('The response was lost.');
    }
    return serverErrors[0] === 'after'
      ? new Response(await response.text(), { status: 502 })
      : response;
  });
  await sessionManager.signIn(await createTestSession(API_URL, { handle }));
  const { getSession, closeSession } = sessionManager;

  return {
    handle,
    getSession,
    closeSession,
    listRecipes: () =>
      queryJsonRows<Recipe>(getSession().database, 'SELECT data FROM recipes ORDER BY row_id'),
    listNotices: () => listNotices(getSession().database),

    async syncWithConnection(nextConnection: Connection) {
      // The sync that the last write started must fail first, or it would share the connection.
      await getSession().sync.syncRecords();
      connection = nextConnection;
      await getSession().sync.syncRecords();
      connection = NO_CONNECTION;
    },

    async restartApp() {
      await closeSession();
      await sessionManager.restoreSession();
    },
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof startDevice>>;

/** The devices share one process, so a wrong clock is simulated on the times that they send. */
async function skewTimestamps(request: Request, skewMs: number) {
  if (request.method === 'GET') {
    return request;
  }
  const body = JSON.stringify(await request.json(), (key, value) =>
    key.endsWith('At') ? new Date(Date.parse(value) + skewMs).toISOString() : value
  );
  return new Request(request.url, { method: request.method, headers: request.headers, body });
}
