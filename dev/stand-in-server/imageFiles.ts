import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Response } from 'express';
import { ApiError } from './ApiError';

export function computeMediaKey(content: Buffer, extension: string): string {
  return createHash('sha256').update(content).digest('hex') + extension;
}

export function sendImage(
  response: Response,
  path: string | undefined,
  cacheScope: 'private' | 'public',
): void {
  if (!path || !existsSync(path)) {
    throw new ApiError(404, 'notFound', 'No image has this key');
  }
  response.sendFile(path, {
    dotfiles: 'allow',
    headers: { 'Cache-Control': `${cacheScope}, max-age=31536000, immutable` },
  });
}
