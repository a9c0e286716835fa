import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { SessionRegistry } from './SessionRegistry';

const AUTHENTICATION_TIMEOUT_MS = 5_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

function handleConnection(socket: WebSocket, sessions: SessionRegistry): void {
  const closeSocket = () => socket.close(UNAUTHORIZED_CLOSE_CODE);
  const sendChanged = () => socket.send(JSON.stringify({ type: 'changed' }));
  let closeTimer = setTimeout(closeSocket, AUTHENTICATION_TIMEOUT_MS);
  socket.on('close', () => clearTimeout(closeTimer));
  socket.on('error', () => socket.terminate());

  socket.once('message', message => {
    try {
      const { accessToken } = JSON.parse(message.toString());
      const { account, expiresAtMs } = sessions.authenticateToken(accessToken);
      clearTimeout(closeTimer);
      closeTimer = setTimeout(closeSocket, expiresAtMs - Date.now());
      account.events.on('changed', sendChanged);
      socket.on('close', () => account.events.off('changed', sendChanged));
      sendChanged();
    } catch {
      closeSocket();
    }
  });
}

export function attachLiveUpdates(
  server: Server,
  sessions: SessionRegistry,
): WebSocketServer {
  const webSocketServer = new WebSocketServer({ server, path: '/sync/live' });
  webSocketServer.on('connection', socket =>
    handleConnection(socket, sessions),
  );
  return webSocketServer;
}
