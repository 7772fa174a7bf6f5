import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './api-client';

const onUnauthorized = jest.fn();
const api = createApiClient({
  baseUrl: 'https://alder.test',
  session: { token: 'token-1', onUnauthorized },
});

function mockResponse(response: Response) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

function rejectOnAbort(signal: AbortSignal | null | undefined) {
  return new Promise<never>((_, reject) => signal?.addEventListener('abort', reject));
}

afterEach(() => {
  onUnauthorized.mockClear();
  jest.mocked(fetch).mockRestore();
  jest.useRealTimers();
});

test('sends the bearer token and resolves to the body', async () => {
  const fetchMock = mockResponse(Response.json({ items: [] }));

  expect(await unwrapResponse(api.GET('/cards'))).toEqual({ items: [] });
  const request = fetchMock.mock.calls[0]?.[0] as Request;
  expect(request.headers.get('Authorization')).toBe('Bearer token-1');
});

test('rejects with the server’s code, fields and Retry-After', async () => {
  const body = { code: 'throttled', message: 'Too many.', fields: { cvv: 'invalid' } };
  mockResponse(Response.json(body, { status: 429, headers: { 'Retry-After': '90' } }));

  await expect(api.GET('/cards')).rejects.toMatchObject({
    ...body,
    status: 429,
    retryAfterSeconds: 90,
  });
});

test('a proxy’s error page is an unexpected response', async () => {
  mockResponse(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(api.GET('/cards')).rejects.toMatchObject({ code: 'unexpected_response' });
});

test.each([
  [401, 1],
  [422, 0],
])('status %d calls onUnauthorized %d times', async (status, callCount) => {
  mockResponse(Response.json({ code: 'rejected', message: '' }, { status }));

  await expect(api.GET('/cards')).rejects.toMatchObject({ status });
  expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
});

test('a failed connection is a network error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(api.GET('/cards')).rejects.toMatchObject({ code: 'network', status: undefined });
});

test.each<[string, typeof fetch]>([
  ['no response', (_, init) => rejectOnAbort(init?.signal)],
  ['a stalled body', async (_, init) => ({ text: () => rejectOnAbort(init?.signal) }) as never],
])('%s times out after 15 seconds', async (_, fetchImplementation) => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  const onError = jest.fn();
  void api.GET('/cards').catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
