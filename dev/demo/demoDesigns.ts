import { join } from 'node:path';
import sampleRooms from '../../src/assets/sample-rooms/sampleRooms.json';
import { createCurtainLayer } from '../../src/domain/curtain/createCurtainLayer';
import { applyLook, type LookId } from '../../src/domain/curtain/looks';
import {
  attachSnapshots,
  createProductSnapshot,
} from '../../src/domain/layers';
import type { Layer } from '../../src/domain/records';
import { ROOT_DIRECTORY } from '../scripts/environment';
import type { CustomerSlug } from './demoCustomers';
import { placeLayer, type SampleRoom } from './demoPlacement';
import type { DemoProduct, StoreImage } from './demoProducts';
import { furnishBedroom } from './furnishBedroom';

/** `npm run generate:demo-pictures` writes these files. */
const PICTURE_DIRECTORY = join(ROOT_DIRECTORY, 'dev/demo/pictures');

export interface DemoDesign {
  /** Names the design's picture in `pictures/`. */
  slug: string;
  name: string;
  customer: CustomerSlug;
  room: SampleRoom;
  look: LookId;
  ageDays: number;
  parentSlug?: string;
  isFurnished?: boolean;
}

const [LIVING_ROOM, BEDROOM, ARCHED_ROOM] = sampleRooms;

export const DEMO_DESIGNS: DemoDesign[] = [
  {
    slug: 'linen',
    name: 'Linen and sheer',
    customer: 'mara',
    room: LIVING_ROOM,
    look: 'linenAndVoile',
    ageDays: 0,
  },
  {
    slug: 'check',
    name: 'Sage check',
    customer: 'mara',
    room: LIVING_ROOM,
    look: 'countryCheck',
    ageDays: 1,
    parentSlug: 'linen',
  },
  {
    slug: 'velvet',
    name: 'Rust velvet',
    customer: 'mara',
    room: LIVING_ROOM,
    look: 'rustVelvet',
    ageDays: 1,
    parentSlug: 'linen',
  },
  {
    slug: 'guest-room',
    name: 'Guest room',
    customer: 'owen',
    room: BEDROOM,
    look: 'cottageFloral',
    ageDays: 12,
  },
  {
    slug: 'chapel',
    name: 'Chapel arch',
    customer: 'ines',
    room: ARCHED_ROOM,
    look: 'midnightGarden',
    ageDays: 4,
  },
  {
    slug: 'hotel',
    name: 'Room 4',
    customer: 'hotel',
    room: BEDROOM,
    look: 'hotelBorder',
    ageDays: 21,
    isFurnished: true,
  },
  {
    slug: 'drawing-room',
    name: 'Drawing room',
    customer: 'amara',
    room: LIVING_ROOM,
    look: 'velvetSwag',
    ageDays: 29,
  },
];

export function getThumbnailPath({ slug }: DemoDesign): string {
  return join(PICTURE_DIRECTORY, `${slug}.jpg`);
}

export function createDemoLayers(
  { slug, room, look, isFurnished }: DemoDesign,
  products: DemoProduct[],
  storeImage: StoreImage,
): Promise<Layer[]> {
  const productsBySlug = Object.fromEntries(
    products.map(product => [product.slug, createProductSnapshot(product)]),
  );
  const plainCurtain = placeLayer(
    createCurtainLayer({ name: 'Main window' }),
    room.curtain,
  );
  const curtain = applyLook(plainCurtain, look, productsBySlug);
  const layers = isFurnished
    ? furnishBedroom(room, curtain, productsBySlug)
    : [curtain];

  return Promise.all(
    layers.map(async (layer, z) => {
      const maskPath = join(
        PICTURE_DIRECTORY,
        `${slug}-${layer.kind}-mask.png`,
      );
      const maskKey = layer.isMaskAutomatic ? await storeImage(maskPath) : null;
      return attachSnapshots(
        { ...layer, z, maskKey },
        Object.values(productsBySlug),
      );
    }),
  );
}
