import type { AppConfig } from '@/shared/platform/adapters';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The server sends a heartbeat every 25 seconds. A mobile network can drop a socket silently. */
export const SILENCE_TIMEOUT_MS = 60_000;

const CLOSE_CODE_UNAUTHORIZED = 4401;

type ServerMessage = { type: 'ready' | 'heartbeat' } | { type: 'changed'; topics: string[] };

interface LiveConnectionOptions {
  config: Pick<AppConfig, 'apiBaseUrl' | 'WebSocket'>;
  token: string;
  /** The server reports changes from now on. Earlier ones may have been missed. */
  onReady(connection: { isReconnect: boolean }): void;
  onChange(topics: string[]): void;
  /** The session was revoked or has expired. No reconnect follows. */
  onUnauthorized(): void;
}

/** Doubles with each failure. The jitter spreads the reconnects after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to the server open until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const { config, token, onReady, onChange, onUnauthorized } = options;
  let socket: WebSocket;
  let failureCount = 0;
  /** The silence timeout while a socket exists; otherwise the reconnect delay. */
  let timer: ReturnType<typeof setTimeout>;

  function connect(): void {
    socket = new config.WebSocket(`${config.apiBaseUrl.replace(/^http/, 'ws')}/live`);
    // A token in the URL would reach proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data) as ServerMessage);
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        disconnect();
        onUnauthorized();
      } else {
        scheduleReconnect();
      }
    };
    restartSilenceTimeout();
  }

  function handleMessage(message: ServerMessage): void {
    restartSilenceTimeout();
    if (message.type === 'ready') {
      onReady({ isReconnect: failureCount > 0 });
      failureCount = 0;
    } else if (message.type === 'changed') {
      onChange(message.topics);
    }
  }

  function restartSilenceTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function scheduleReconnect(): void {
    disconnect();
    timer = setTimeout(connect, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function disconnect(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return disconnect;
}
