import {computeBackoffDelayMs} from '../helpers/backoff';
import type {Services} from '../services/services';
import type {Ship} from './generated';

const RECONNECT_BACKOFF = {firstDelayMs: 1000, maxDelayMs: 30_000};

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

  const openSocket = () => {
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
      reconnectTimer = setTimeout(
        openSocket,
        computeBackoffDelayMs(RECONNECT_BACKOFF, failureCount),
      );
      failureCount += 1;
    };
    socket = current;
  };
  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
};
