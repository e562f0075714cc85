import createClient, { type Client } from 'openapi-fetch';
import type { ApiSchemas } from '../../types/api';
import type { paths } from '../../types/apiSchema';
import type { Services } from '../services';
import { ApiError } from './apiError';

export type ApiClient = Client<paths>;

interface Authorization {
  token: string;
  onUnauthorized?: () => void;
}

/** Both count from the start of the request. */
interface Timeouts {
  headersMs: number;
  bodyMs: number;
}

const REQUEST_TIMEOUT_MS = 10_000;
const LARGE_TRANSFER_TIMEOUT_MS = 60_000;

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Creates the HTTP client. Each of its calls throws an `ApiError` unless the status is 2xx. */
export function createApiClient(
  { apiUrl, sendRequest }: Pick<Services, 'apiUrl' | 'sendRequest'>,
  authorization?: Authorization
): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: authorization && getAuthorizationHeaders(authorization.token),
    async fetch(request) {
      const response = await sendWithTimeouts(sendRequest, request, getTimeouts(apiUrl, request));
      if (response.ok) {
        return response;
      }
      const error = await parseError(response);
      if (error.reason === 'unauthorized') {
        authorization?.onUnauthorized?.();
      }
      throw error;
    },
  });
}

/** Resolves to the response body of `call`, without the `undefined` that stands for an error. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError('server_error', 'The response has no body.');
  }
  return data;
}

function getTimeouts(apiUrl: string, { url }: Request): Timeouts {
  if (url.startsWith(`${apiUrl}/photos`)) {
    return { headersMs: LARGE_TRANSFER_TIMEOUT_MS, bodyMs: LARGE_TRANSFER_TIMEOUT_MS };
  }
  if (url.startsWith(`${apiUrl}/changes`)) {
    // On a slow connection, a full page would exceed the request timeout at every attempt.
    return { headersMs: REQUEST_TIMEOUT_MS, bodyMs: LARGE_TRANSFER_TIMEOUT_MS };
  }
  return { headersMs: REQUEST_TIMEOUT_MS, bodyMs: REQUEST_TIMEOUT_MS };
}

async function sendWithTimeouts(
  sendRequest: typeof fetch,
  request: Request,
  { headersMs, bodyMs }: Timeouts
): Promise<Response> {
  const controller = new AbortController();
  const { signal } = controller;
  const timeout = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error(`Timed out (headers ${headersMs} ms, body ${bodyMs} ms).`))
    );
  });
  const headersTimeoutId = setTimeout(() => controller.abort(), headersMs);
  const bodyTimeoutId = setTimeout(() => controller.abort(), bodyMs);
  try {
    const response = await Promise.race([sendRequest(request, { signal }), timeout]);
    clearTimeout(headersTimeoutId);
    return await Promise.race([bufferResponse(response), timeout]);
  } catch (cause) {
    throw new ApiError('offline', `${request.method} ${request.url} got no response.`, { cause });
  } finally {
    clearTimeout(headersTimeoutId);
    clearTimeout(bodyTimeoutId);
  }
}

/** Reads the whole body, so that the timeout also covers a connection that stalls after the headers. */
async function bufferResponse(response: Response): Promise<Response> {
  if (response.status === 204) {
    return response;
  }
  // React Native's Response decodes an ArrayBuffer as Latin-1, so JSON must stay a string.
  const body = hasJsonBody(response) ? await response.text() : await response.arrayBuffer();
  return new Response(body, { status: response.status, headers: response.headers });
}

async function parseError(response: Response): Promise<ApiError> {
  // A response without a reason comes from a proxy or a captive portal, not from the API.
  const body: Partial<ApiSchemas['ErrorResponse']> = hasJsonBody(response)
    ? await response.json()
    : {};
  return new ApiError(body.reason ?? 'server_error', body.message ?? `HTTP ${response.status}`);
}

function hasJsonBody(response: Response): boolean {
  return response.headers.get('Content-Type')?.startsWith('application/json') ?? false;
}
