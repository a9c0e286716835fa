import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Router } from 'express';
import { createSearchIndex, searchItems } from '../../src/domain/search';
import { SERVER_DIRECTORY } from '../scripts/environment';
import { computeMediaKey, sendImage } from './imageFiles';
import type { Schemas } from './types';
import { parseInteger } from './validation';

const CONTENT_DIRECTORY = join(SERVER_DIRECTORY, 'library-content');
const DEFAULT_PAGE_SIZE = 100;

type LibraryItem = Schemas['LibraryItem'];

interface ManifestItem extends Omit<LibraryItem, 'imageKey' | 'textureKey'> {
  imageFile: string;
  textureFile?: string;
}

function loadLibrary(): {
  items: LibraryItem[];
  pathsByKey: Map<string, string>;
} {
  const manifest: { items: ManifestItem[] } = JSON.parse(
    readFileSync(join(CONTENT_DIRECTORY, 'manifest.json'), 'utf8'),
  );
  const pathsByKey = new Map<string, string>();

  function registerImage(fileName: string): string {
    const path = join(CONTENT_DIRECTORY, fileName);
    const key = computeMediaKey(readFileSync(path), extname(path));
    pathsByKey.set(key, path);
    return key;
  }

  const items = manifest.items.map(({ imageFile, textureFile, ...fields }) => ({
    ...fields,
    imageKey: registerImage(imageFile),
    textureKey: textureFile && registerImage(textureFile),
  }));
  return { items, pathsByKey };
}

export function createLibraryRouter(): Router {
  const router = Router();
  const { items, pathsByKey } = loadLibrary();
  const searchIndex = createSearchIndex(items, item => [
    item.name,
    item.model,
    ...item.tags,
  ]);

  router.get('/library', (request, response) => {
    const {
      category,
      q = '',
      offset = 0,
      limit = DEFAULT_PAGE_SIZE,
    } = request.query;
    const startIndex = parseInteger('offset', offset);
    const endIndex = startIndex + parseInteger('limit', limit);
    const matches = searchItems(searchIndex, String(q)).filter(
      item => !category || item.category === category,
    );
    response.json({
      items: matches.slice(startIndex, endIndex),
      total: matches.length,
      nextOffset: endIndex < matches.length ? endIndex : undefined,
    } satisfies Schemas['LibraryPage']);
  });

  router.get('/library/media/:key', (request, response) => {
    sendImage(response, pathsByKey.get(request.params.key), 'public');
  });

  return router;
}
