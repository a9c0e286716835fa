import sampleRooms from '../../src/assets/sample-rooms/sampleRooms.json';
import { createCurtainLayer } from '../../src/domain/curtain/createCurtainLayer';
import { applyLook, type LookId } from '../../src/domain/curtain/looks';
import { setWindowShape } from '../../src/domain/curtain/outline';
import type { Quad } from '../../src/domain/geometry';
import {
  attachSnapshots,
  createProductSnapshot,
} from '../../src/domain/layers';
import type { Layer } from '../../src/domain/records';
import type { CustomerSlug } from './demoCustomers';
import type { DemoProduct } from './demoProducts';

type SampleRoom = (typeof sampleRooms)[number];

export interface DemoDesign {
  /** Names the design's picture in `pictures/`. */
  slug: string;
  name: string;
  customer: CustomerSlug;
  room: SampleRoom;
  look: LookId;
  ageDays: number;
  parentSlug?: string;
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

function placeLayer<L extends Layer>(
  layer: L,
  { corners, widthM, heightM }: SampleRoom['curtain'],
): L {
  return {
    ...layer,
    corners: corners as Quad,
    points: corners,
    widthM: Number(widthM).toFixed(2),
    heightM: Number(heightM).toFixed(2),
    isWidthMeasured: true,
    isHeightMeasured: true,
  };
}

export function createDemoLayers(
  { room, look }: DemoDesign,
  products: DemoProduct[],
): Layer[] {
  const snapshotsBySlug = Object.fromEntries(
    products.map(product => [product.slug, createProductSnapshot(product)]),
  );
  const plainCurtain = placeLayer(
    createCurtainLayer({ name: 'Main window' }),
    room.curtain,
  );
  const shapedCurtain =
    room === ARCHED_ROOM ? setWindowShape(plainCurtain, 'arch') : plainCurtain;
  const layers: Layer[] = [applyLook(shapedCurtain, look, snapshotsBySlug)];
  return layers.map((layer, z) =>
    attachSnapshots({ ...layer, z }, Object.values(snapshotsBySlug)),
  );
}
