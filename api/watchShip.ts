import type {Services} from '../services/services';
import type {Ship} from './generated';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Jitter keeps clients from reconnecting together after a server restart. */
const getReconnectDelayMs = (failureCount: number): number =>
  Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount) *
  (0.5 + Math.random() / 2);

/**
 * Calls `onShip` with the ship's current state and with each update, and
 * reconnects with exponential backoff until the returned function is called.
 */
export const watchShip = (
  {apiUrl, tokenStore}: Pick<Services, 'apiUrl' | 'tokenStore'>,
  shipId: string,
  onShip: (ship: Ship) => void,
): (() => void) => {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const connect = () => {
    const current = new WebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/ships/live`,
    );
    current.onopen = () =>
      tokenStore
        .getToken()
        .then(token => current.send(JSON.stringify({token, shipIds: [shipId]})))
        .catch(() => current.close());
    current.onmessage = ({data}) => {
      failureCount = 0;
      onShip(JSON.parse(data));
    };
    // Every error is followed by a close event.
    current.onerror = () => {};
    current.onclose = () => {
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
    socket = current;
  };
  connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
};
