import { join } from 'node:path';
import sharp from 'sharp';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import sampleRooms from '../../src/assets/sample-rooms/sampleRooms.json';
import type { Quad } from '../../src/domain/geometry';
import { createProductSnapshot } from '../../src/domain/layers';
import type {
  CurtainLayer,
  ProductData,
  ProductSnapshot,
  SchemeData,
} from '../../src/domain/records';
import { buildCurtainLayer } from '../../src/testing/factories/curtainLayer';
import { buildProductData } from '../../src/testing/factories/product';
import { buildSchemeData } from '../../src/testing/factories/scheme';

const ASSET_DIRECTORY = join(__dirname, '../../src/assets');
const [LIVING_ROOM] = sampleRooms;
const LIVING_ROOM_PATH = join(
  ASSET_DIRECTORY,
  `sample-rooms/${LIVING_ROOM.id}.jpg`,
);

export function getSwatchPath(name: 'linen' | 'check' | 'botanical'): string {
  return join(ASSET_DIRECTORY, 'swatches', `${name}.jpg`);
}

/** Saves a product whose image and texture are `image`. */
export async function seedFabric(
  account: AccountSeeder,
  image: string | Buffer,
  overrides?: Partial<ProductData>,
): Promise<ProductSnapshot> {
  const key = await account.uploadImage(image);
  const data = buildProductData({
    imageKeys: [key],
    textureKey: key,
    textureWidthM: '0.4',
    textureHeightM: '0.4',
    ...overrides,
  });
  return createProductSnapshot({
    id: await account.saveRecord('product', data),
    data,
  });
}

/** Saves the scheme "Living room", with one measured linen curtain. */
export async function seedEditorRoom(
  account: AccountSeeder,
  overrides?: Partial<SchemeData>,
): Promise<{ schemeId: string; scheme: SchemeData; curtain: CurtainLayer }> {
  const { width, height } = await sharp(LIVING_ROOM_PATH).metadata();
  const curtain = buildCurtainLayer({
    corners: LIVING_ROOM.curtain.corners as Quad,
    productSnapshots: [await seedFabric(account, getSwatchPath('linen'))],
  });
  const scheme = buildSchemeData({
    photoKey: await account.uploadImage(LIVING_ROOM_PATH),
    photoWidthPx: width,
    photoHeightPx: height,
    layers: [curtain],
    ...overrides,
  });
  return {
    schemeId: await account.saveRecord('scheme', scheme),
    scheme,
    curtain,
  };
}
