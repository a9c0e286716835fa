import { DATABASE_URL, readPort } from '../../dev/scripts/environment';

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = readPort('API_PORT', 18000);
export const PREVIEW_PORT = readPort('PREVIEW_PORT', API_PORT + 1);
export const SMTP_PORT = readPort('SMTP_PORT', API_PORT + 2);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Tests run in parallel, so each one that listens on `SMTP_PORT` declares this lock. */
export const SMTP_PORT_LOCK = { lock: 'smtp-port' };

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const API_OPTIONS = {
  databaseUrl: databaseUrl.href,
  host: '127.0.0.1',
  port: API_PORT,
  smtpPort: SMTP_PORT,
};
