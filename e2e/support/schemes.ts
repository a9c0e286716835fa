import { join } from 'node:path';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createProductSnapshot } from '../../src/domain/layers';
import type { SchemeData } from '../../src/domain/records';
import { buildCurtainLayer } from '../../src/testing/factories/curtainLayer';
import { buildProductData } from '../../src/testing/factories/product';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { ROOM_PHOTO_PATH } from '.';

const SWATCH_PATH = join(ROOT_DIRECTORY, 'src/assets/swatches/check.jpg');

/** Stores a fabric and a scheme with one curtain in it, whose estimate is $720.00. */
export async function seedCurtainScheme(
  account: AccountSeeder,
  overrides: Partial<SchemeData> = {},
): Promise<{ schemeId: string; productId: string; data: SchemeData }> {
  const photoKey = await account.uploadImage(ROOM_PHOTO_PATH);
  const product = buildProductData({
    imageKeys: [await account.uploadImage(SWATCH_PATH)],
  });
  const productId = await account.saveRecord('product', product);
  const layer = buildCurtainLayer({
    productSnapshots: [createProductSnapshot({ id: productId, data: product })],
  });
  const data = buildSchemeData({
    photoKey,
    thumbKey: photoKey,
    layers: [layer],
    ...overrides,
  });
  return {
    schemeId: await account.saveRecord('scheme', data),
    productId,
    data,
  };
}
