import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import type { ApiClient } from '../../src/services/api/client';
import type { ErrorReason } from '../../src/types/api';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Path<M extends Method> = ClientPathsWithMethod<ApiClient, M> & string;

export interface StubbedRequest {
  body: Record<string, unknown>;
  params: Record<string, string>;
  query: Record<string, string>;
}

interface ReceivedRequest {
  method: string;
  url: URL;
  body: StubbedRequest['body'];
}

interface Stub {
  method: Method;
  path: string;
  createResponse: (request: StubbedRequest) => Promise<Response>;
}

/** A fake HTTP server. A request that has no stub fails as if offline. */
export function createApiStub() {
  const stubs: Stub[] = [];
  const receivedRequests: ReceivedRequest[] = [];

  return {
    /**
     * Responds with `body` as JSON, or with 204 if it is undefined. A function can also return a
     * `Response`. The latest matching stub applies.
     */
    stub<M extends Method, P extends Path<M>, Body = MethodResponse<ApiClient, M, P>>(
      method: M,
      path: P,
      body?:
        | NoInfer<Body>
        | ((request: StubbedRequest) => NoInfer<Body | Response | Promise<Body | Response>>)
    ) {
      async function createResponse(request: StubbedRequest) {
        const data = typeof body === 'function' ? await (body as CallableFunction)(request) : body;
        if (data instanceof Response) {
          return data;
        }
        return data === undefined
          ? new Response(null, { status: 204 })
          : createJsonResponse(data, 200);
      }
      stubs.unshift({ method, path, createResponse });
    },

    stubError<M extends Method>(method: M, path: Path<M>, reason: ErrorReason) {
      async function createResponse() {
        if (reason === 'offline') {
          throw new TypeError('Network request failed');
        }
        return createErrorResponse(reason);
      }
      stubs.unshift({ method, path, createResponse });
    },

    getRequests: <M extends Method>(method: M, path: Path<M>) =>
      receivedRequests.flatMap((request) => matchRequest(request, method, path) ?? []),

    async sendRequest(input: RequestInfo | URL) {
      const receivedRequest = await readRequest(input as Request);
      receivedRequests.push(receivedRequest);
      for (const { method, path, createResponse } of stubs) {
        const request = matchRequest(receivedRequest, method, path);
        if (request !== null) {
          return createResponse(request);
        }
      }
      throw new TypeError('Network request failed');
    },
  };
}

export type ApiStub = ReturnType<typeof createApiStub>;

export function createErrorResponse(reason: ErrorReason) {
  // The client acts on `reason`, not on the status code.
  return createJsonResponse({ reason, message: `Stubbed ${reason}.` }, 400);
}

function createJsonResponse(data: unknown, status: number) {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(data), { status, headers });
}

async function readRequest(request: Request): Promise<ReceivedRequest> {
  const hasJsonBody = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method.toLowerCase(),
    url: new URL(request.url),
    body: hasJsonBody ? JSON.parse(await request.text()) : {},
  };
}

function matchRequest(request: ReceivedRequest, method: Method, path: string) {
  const pathPattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pathPattern.exec(request.url.pathname);
  if (request.method !== method || match === null) {
    return null;
  }
  const query = Object.fromEntries(request.url.searchParams);
  return { body: request.body, params: { ...match.groups }, query };
}
