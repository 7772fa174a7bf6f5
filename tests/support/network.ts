import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import NodeWebSocket from 'ws';

import type { AppConfig } from '@/shared/platform/adapters';

import { matchesRequest, type RequestPattern } from './request-pattern';
import { addTeardown } from './teardown';

/** `network` never reaches the server. `lostResponse` reaches it, and the response is lost. */
type RequestFailure = 'network' | 'lostResponse' | { status: number; code: string };

type Interceptor = {
  pattern: RequestPattern;
  handleRequest(sendRequest: () => Promise<Response>): Promise<Response>;
};

export type Network = ReturnType<typeof createNetwork>;

const nodeFetch = globalThis.fetch;

function createNetworkError() {
  return new TypeError('Network request failed');
}

/** Sits between the app and the server for the current test. The test's own requests bypass it. */
export function createNetwork() {
  const interceptors: Interceptor[] = [];
  const requests: Request[] = [];
  const connectionListeners = new Set<NetInfoChangeHandler>();
  const sockets = new Set<NodeWebSocket>();
  let isConnected = true;

  globalThis.fetch = async (input, init) => {
    if (!isConnected) {
      throw createNetworkError();
    }
    const request = new Request(input, init);
    requests.push(request.clone());
    const index = interceptors.findIndex(({ pattern }) =>
      matchesRequest(pattern, request.method, request.url),
    );
    const [interceptor] = index === -1 ? [] : interceptors.splice(index, 1);
    return interceptor ? interceptor.handleRequest(() => nodeFetch(request)) : nodeFetch(request);
  };

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected } as NetInfoState);
    return () => connectionListeners.delete(listener);
  });

  class TrackedWebSocket extends NodeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.add(this);
      // Node throws an `error` event that has no listener; a phone does not.
      this.on('error', () => undefined);
      if (!isConnected) {
        this.terminate();
      }
    }
  }

  function dropSockets() {
    sockets.forEach((socket) => socket.terminate());
    sockets.clear();
  }

  function setConnected(value: boolean) {
    isConnected = value;
    act(() => connectionListeners.forEach((listener) => listener({ isConnected } as NetInfoState)));
  }

  addTeardown(() => {
    dropSockets();
    globalThis.fetch = nodeFetch;
  });

  return {
    WebSocket: TrackedWebSocket as unknown as AppConfig['WebSocket'],
    dropSockets,

    goOffline() {
      setConnected(false);
      dropSockets();
    },

    goOnline() {
      setConnected(true);
    },

    /** Returns the app's requests that match `pattern`, oldest first. */
    getRequests(pattern: RequestPattern) {
      return requests.filter(({ method, url }) => matchesRequest(pattern, method, url));
    },

    failNextRequest(pattern: RequestPattern, failure: RequestFailure = 'network') {
      interceptors.push({
        pattern,
        async handleRequest(sendRequest) {
          if (typeof failure === 'object') {
            const { status, code } = failure;
            return Response.json({ code, message: 'Injected by the test' }, { status });
          }
          if (failure === 'lostResponse') {
            await sendRequest();
          }
          throw createNetworkError();
        },
      });
    },

    /** Delays the next matching request until the returned function is called. */
    holdNextRequest(pattern: RequestPattern) {
      let releaseRequest = () => {};
      const release = new Promise<void>((resolve) => (releaseRequest = resolve));
      interceptors.push({ pattern, handleRequest: (sendRequest) => release.then(sendRequest) });
      addTeardown(releaseRequest);
      return releaseRequest;
    },
  };
}
