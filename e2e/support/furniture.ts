import { join } from 'node:path';
import sharp from 'sharp';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import manifest from '../../server/library-content/manifest.json';
import type { ProductSnapshot } from '../../src/domain/records';
import { seedFabric } from './seedEditorRoom';

export function findLibraryItem(slug: string): (typeof manifest.items)[number] {
  return manifest.items.find(item => item.slug === slug)!;
}

/** Stores a product whose photo is a green sofa on a white background, with wide margins. */
export async function seedSofaPhoto(
  account: AccountSeeder,
): Promise<ProductSnapshot> {
  const { imageFile } = findLibraryItem('forest-velvet-sofa');
  const { data, info } = await sharp(
    join(ROOT_DIRECTORY, 'server/library-content', imageFile),
  )
    .resize(600)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const withoutShadow = data.map((value, index) =>
    index % 4 === 3 && value < 250 ? 0 : value,
  );
  const photo = await sharp(withoutShadow, {
    raw: { width: info.width, height: info.height, channels: 4 },
  })
    .flatten({ background: 'white' })
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .png()
    .toBuffer();
  return seedFabric(account, photo, {
    name: 'Showroom sofa',
    category: 'furniture',
    unit: 'piece',
    price: '900.00',
    rollWidthM: null,
    textureWidthM: '2.2',
    textureHeightM: null,
  });
}
