import type { AppConfig } from '@/shared/platform/adapters';

import { openLiveConnection, SILENCE_TIMEOUT_MS } from './live-connection';

class FakeSocket {
  static instances: FakeSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

function getSocket() {
  return FakeSocket.instances.at(-1)!;
}

function openConnection() {
  const listeners = { onReady: jest.fn(), onChange: jest.fn(), onUnauthorized: jest.fn() };
  const WebSocket = FakeSocket as unknown as AppConfig['WebSocket'];
  const config = { apiBaseUrl: 'https://api.example.com', WebSocket };
  return { ...listeners, close: openLiveConnection({ config, token: 'secret', ...listeners }) };
}

/** Drops the socket and returns the delay until the next one. */
function measureReconnectDelay() {
  const droppedAt = Date.now();
  getSocket().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  FakeSocket.instances = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the token goes in the first message and not in the URL', () => {
  openConnection();

  getSocket().onopen?.();

  expect(getSocket().url).toBe('wss://api.example.com/live');
  expect(getSocket().send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('the reconnect delay doubles up to 30 seconds', () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready socket reports the reconnect and resets the delay', () => {
  const { onReady } = openConnection();
  measureReconnectDelay();
  measureReconnectDelay();

  getSocket().receiveMessage({ type: 'ready' });

  expect(onReady).toHaveBeenCalledWith({ isReconnect: true });
  expect(measureReconnectDelay()).toBe(1000);
});

test('a silent socket is replaced', () => {
  openConnection();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 1000);

  expect(FakeSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('a heartbeat keeps the socket', () => {
  openConnection();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  getSocket().receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  expect(getSocket().close).not.toHaveBeenCalled();
  expect(FakeSocket.instances).toHaveLength(1);
});

test('a revoked session is reported and not reconnected', () => {
  const { onUnauthorized } = openConnection();

  getSocket().onclose?.({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('closing cancels a waiting reconnect', () => {
  const { close } = openConnection();
  getSocket().onclose?.({ code: 1006 });

  close();

  expect(jest.getTimerCount()).toBe(0);
});
