import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import type { MailMessage } from '../mail/MailMessage';
import { AccountRegistry } from './AccountRegistry';
import { ApiError, sendErrorResponse } from './ApiError';
import { createAuthRouter } from './authRouter';
import { createFaultRouter } from './faultRouter';
import { createLibraryRouter } from './libraryRouter';
import { MAX_JSON_BODY_BYTES } from './limits';
import { attachLiveUpdates } from './liveUpdates';
import { createMediaRouter } from './mediaRouter';
import { SessionRegistry } from './SessionRegistry';
import { createSyncRouter } from './syncRouter';

interface StandInServerOptions {
  /** 0 selects a free port. */
  port: number;
  onMail?: (message: MailMessage) => void;
}

interface StandInServer {
  url: string;
  close: () => Promise<void>;
}

/** Starts an in-memory implementation of the API on loopback. It has no rate limits. */
export async function startStandInServer({
  port,
  onMail = () => {},
}: StandInServerOptions): Promise<StandInServer> {
  const mediaDirectory = mkdtempSync(join(tmpdir(), 'pelmet-media-'));
  const accounts = new AccountRegistry(mediaDirectory);
  const sessions = new SessionRegistry();

  const app = express();
  app.use(cors());
  app.use(createFaultRouter());
  app.use(createMediaRouter(sessions));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createAuthRouter({ accounts, sessions, sendMail: onMail }));
  app.use(createSyncRouter(sessions));
  app.use(createLibraryRouter());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use(request => {
    throw new ApiError(404, 'notFound', `No route matches ${request.path}`);
  });
  app.use(sendErrorResponse);

  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const webSocketServer = attachLiveUpdates(httpServer, sessions);

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      webSocketServer.clients.forEach(socket => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
      rmSync(mediaDirectory, { recursive: true });
    },
  };
}
