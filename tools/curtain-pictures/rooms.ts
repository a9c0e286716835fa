import { readFile } from 'node:fs/promises';
import sampleRooms from '../../src/assets/sample-rooms/sampleRooms.json';
import { createCurtainLayer } from '../../src/domain/curtain/createCurtainLayer';
import type { CurtainParams } from '../../src/domain/curtain/defaults';
import { setCurtainParams } from '../../src/domain/curtain/style';
import { interpolatePoints, type Quad } from '../../src/domain/geometry';
import { PRODUCTS_BY_SLUG } from './libraryFabrics';
import type { Picture } from '../skia/renderSceneToFile';

const LONG_EDGE_PX = 1600;
/** The cloth hangs in front of the wall, so its hem meets the floor below the skirting. */
const DROP_SCALE = 1.018;

interface RoomPicture {
  fileName: string;
  roomId: string;
  fabricSlug: string;
  params: Partial<CurtainParams>;
}

const SHARED_PARAMS: Partial<CurtainParams> = {
  poleFinish: 'brass',
  fullness: '2.3',
  brightness: 0.85,
  lining: { finish: 'matte' },
  sheer: {
    productId: PRODUCTS_BY_SLUG['white-voile'].productId,
    finish: 'matte',
  },
};

const ROOM_PICTURES: RoomPicture[] = [
  {
    fileName: 'sign-in-room.jpg',
    roomId: 'arched-window',
    fabricSlug: 'rust-velvet',
    params: { isTiedBack: true, opening: 0.5, sheer: null },
  },
  {
    fileName: 'design-room.jpg',
    roomId: 'living-room',
    fabricSlug: 'sage-linen',
    params: { opening: 0.7 },
  },
];

async function createRoomPicture({
  fileName,
  roomId,
  fabricSlug,
  params,
}: RoomPicture): Promise<Picture> {
  const room = sampleRooms.find(({ id }) => id === roomId);
  if (!room) {
    throw new Error(`roomId must name a sample room, received ${roomId}`);
  }
  const { corners, widthM, heightM } = room.curtain;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const clothCorners: Quad = [
    topLeft,
    topRight,
    interpolatePoints(topRight, bottomRight, DROP_SCALE),
    interpolatePoints(topLeft, bottomLeft, DROP_SCALE),
  ];
  const layer = {
    ...createCurtainLayer({
      name: 'Curtain',
      corners: clothCorners,
      product: PRODUCTS_BY_SLUG[fabricSlug],
    }),
    widthM: String(widthM),
    heightM: String(heightM),
  };
  return {
    outputPath: `src/assets/images/${fileName}`,
    photoBytes: await readFile(`src/assets/sample-rooms/${roomId}.jpg`),
    layers: [setCurtainParams(layer, { ...SHARED_PARAMS, ...params })],
    longEdgePx: LONG_EDGE_PX,
  };
}

export function createRoomPictures(): Promise<Picture[]> {
  return Promise.all(ROOM_PICTURES.map(createRoomPicture));
}
