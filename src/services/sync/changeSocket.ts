import { io } from 'socket.io-client';

export interface ChangeSocket {
  /** Calls `listener` whenever the user's data may have changed. Returns the unsubscriber. */
  subscribe(token: string, listener: () => void): () => void;
}

const REFUSED_RECONNECT_DELAY_MS = 30_000;

export function createChangeSocket(apiUrl: string): ChangeSocket {
  return {
    subscribe(token, listener) {
      const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO does not reconnect after the server refuses or closes a connection. If the cause
      // is a revoked token, the listener's next request gets a 401, which ends the subscription.
      function handleConnectionLoss(): void {
        if (!socket.active) {
          reconnectTimeoutId = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
          listener();
        }
      }

      socket.on('changed', listener);
      // Events sent while the socket was disconnected are lost.
      socket.on('connect', listener);
      socket.on('connect_error', handleConnectionLoss);
      socket.on('disconnect', handleConnectionLoss);

      return () => {
        clearTimeout(reconnectTimeoutId);
        socket.off().disconnect();
      };
    },
  };
}
