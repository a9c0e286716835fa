import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ProductSnapshot } from '../../src/domain/records';

const LIBRARY_DIRECTORY = 'server/library-content';

type ManifestItem = ProductSnapshot & {
  id: string;
  slug: string;
  textureFile: string;
};

const { items }: { items: ManifestItem[] } = JSON.parse(
  readFileSync(path.join(LIBRARY_DIRECTORY, 'manifest.json'), 'utf8'),
);

/** Each `textureKey` is the path of the texture's file. */
export const PRODUCTS_BY_SLUG: Record<string, ProductSnapshot> =
  Object.fromEntries(
    items.map(item => [
      item.slug,
      {
        ...item,
        productId: item.id,
        textureKey: path.resolve(LIBRARY_DIRECTORY, item.textureFile),
      },
    ]),
  );
