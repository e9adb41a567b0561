import { io } from 'socket.io-client';

export type ChangedResource = 'sites' | 'thresholds' | 'gauges' | 'readings' | 'alerts';

export interface LiveUpdateListener {
  /** Called on the first connection and on each reconnection. */
  onConnect(): void;
  onChange(resource: ChangedResource): void;
}

export interface LiveUpdates {
  /** Opens the socket and returns the function that closes it. */
  subscribe(listener: LiveUpdateListener): () => void;
}

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  return {
    subscribe({ onConnect, onChange }) {
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('connect', onConnect);
      socket.on('changed', (event: { resource: ChangedResource }) => onChange(event.resource));
      return () => socket.disconnect();
    },
  };
}
