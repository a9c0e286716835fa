import { join, resolve } from 'node:path';

export function readPort(name: string, defaultPort: number): number {
  return Number(process.env[name] ?? defaultPort);
}

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'build');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');

// Without a host or user, libpq connects to the local socket as the operating-system user.
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///pelmet';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export const API_HOST = process.env.API_HOST ?? '127.0.0.1';
export const API_PORT = readPort('API_PORT', 8000);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const METRO_PORT = readPort('METRO_PORT', 8081);
export const PREVIEW_PORT = readPort('PREVIEW_PORT', 5173);
