import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseErrorResponse } from './api-error';
import type { components, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every method rejects with an `ApiError` unless the response has a 2xx status. */
export type ApiClient = Client<paths>;

/** The server's request and response bodies, by name: `Schemas['Card']`. */
export type Schemas = components['schemas'];

type ApiClientOptions = {
  baseUrl: string;
  session?: {
    token: string;
    /** Called when the server rejects `token`. */
    onUnauthorized(): void;
  };
};

export function createApiClient({ baseUrl, session }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: session && { Authorization: `Bearer ${session.token}` },
    async fetch(request) {
      const { ok, status, headers, body } = await sendRequest(request);
      if (ok) {
        return new Response(body || null, { status });
      }
      if (status === 401) {
        session?.onUnauthorized();
      }
      throw parseErrorResponse(status, headers, body);
    },
  });
}

/** Resolves to the response body: `unwrapResponse(api.GET('/cards'))`. */
export async function unwrapResponse<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  // openapi-fetch leaves `data` undefined on an error status, where this client has rejected.
  return data as Data;
}

/** Reads the whole body, so that the timeout also covers a connection that stalls midway. */
async function sendRequest(
  request: Request,
): Promise<Pick<Response, 'ok' | 'status' | 'headers'> & { body: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const { ok, status, headers } = response;
    return { ok, status, headers, body: await response.text() };
  } catch (cause) {
    const code = controller.signal.aborted ? 'timeout' : 'network';
    throw new ApiError({ code, message: `The ${request.method} request failed: ${code}`, cause });
  } finally {
    clearTimeout(timer);
  }
}
