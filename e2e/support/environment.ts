import { DATABASE_URL } from '../../dev/scripts/environment';

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = Number(process.env.API_PORT ?? 18000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? API_PORT + 1);
export const SMTP_PORT = Number(process.env.SMTP_PORT ?? API_PORT + 2);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const API_OPTIONS = {
  databaseUrl: databaseUrl.href,
  host: '127.0.0.1',
  port: API_PORT,
  smtpPort: SMTP_PORT,
};
