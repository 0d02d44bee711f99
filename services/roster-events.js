import { getRosterPath } from './rosters.js';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Follows a published roster over a WebSocket that reconnects with backoff. `onChange` is called
 * on each event and each connect, since events may have been missed. Returns an unsubscribe function.
 */
export function subscribeToRoster(api, slug, { onChange, onConnectionChange }) {
  const url = api.getUri({ url: `${getRosterPath(slug)}/events` }).replace(/^http/, 'ws');
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimeout;
  let socket;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onmessage = () => onChange();
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onConnectionChange(true);
      onChange();
    };
    socket.onclose = () => {
      onConnectionChange(false);
      reconnectTimeout = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.close();
  };
}
