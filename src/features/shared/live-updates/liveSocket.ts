import { resolveApiUrl } from '@/services/api/apiUrl';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;
// A connection that drops sooner does not reset the backoff.
const STABLE_CONNECTION_MS = 30_000;

interface LiveHandlers {
  onChange: (resource: string) => void;
  /** Changes may have been missed while the socket was down. */
  onReconnect: () => void;
}

/** The jitter spreads the reconnections of all phones after a server restart. */
function getReconnectDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

function parseResources(message: string): string[] {
  try {
    return (JSON.parse(message) as { resources: unknown[] }).resources.map(String);
  } catch {
    return [];
  }
}

/** Keeps a socket to /live open until the returned function is called. */
export function openLiveSocket({ onChange, onReconnect }: LiveHandlers): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    let openedAt = Infinity;
    socket = new WebSocket(resolveApiUrl('/live').replace(/^http/, 'ws'));
    socket.onopen = () => {
      openedAt = Date.now();
      if (failureCount > 0) onReconnect();
    };
    socket.onmessage = ({ data }) => parseResources(data).forEach((resource) => onChange(resource));
    socket.onclose = () => {
      if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimer = setTimeout(connectSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
