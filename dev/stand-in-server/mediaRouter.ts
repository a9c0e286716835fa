import { writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { raw, Router } from 'express';
import { ApiError } from './ApiError';
import { computeMediaKey, sendImage } from './imageFiles';
import { MAX_IMAGE_BYTES } from './limits';
import type { SessionRegistry } from './SessionRegistry';

const MEDIA_KEY_PATTERN = /^[0-9a-f]{64}\.(jpg|png|webp)$/;
const MAX_SIGNATURE_BYTES = 12;
const HEX_SIGNATURES_BY_EXTENSION: Record<string, RegExp> = {
  '.jpg': /^ffd8ff/,
  '.png': /^89504e470d0a1a0a/,
  '.webp': /^52494646.{8}57454250/,
};

function verifyImage(content: Buffer, key: string): void {
  const extension = extname(key);
  const signature = content.toString('hex', 0, MAX_SIGNATURE_BYTES);
  if (!HEX_SIGNATURES_BY_EXTENSION[extension].test(signature)) {
    throw new ApiError(
      415,
      'unsupportedImageType',
      `The body is not a ${extension} image`,
    );
  }
  if (computeMediaKey(content, extension) !== key) {
    throw new ApiError(
      422,
      'digestMismatch',
      "The body's SHA-256 differs from the key",
    );
  }
}

export function createMediaRouter(sessions: SessionRegistry): Router {
  const router = Router();
  const parseRawBody = raw({ type: () => true, limit: MAX_IMAGE_BYTES });

  router.param('key', (_request, _response, next, key) => {
    if (!MEDIA_KEY_PATTERN.test(key)) {
      throw new ApiError(422, 'validationFailed', `${key} is not a media key`);
    }
    next();
  });

  router.put('/media/:key', parseRawBody, (request, response) => {
    const { mediaDirectory } = sessions.authenticateRequest(request);
    const content: Buffer = request.body ?? Buffer.alloc(0);
    verifyImage(content, request.params.key);
    writeFileSync(join(mediaDirectory, request.params.key), content);
    response.sendStatus(204);
  });

  router.get('/media/:key', (request, response) => {
    const { mediaDirectory } = sessions.authenticateRequest(request);
    sendImage(response, join(mediaDirectory, request.params.key), 'private');
  });

  return router;
}
