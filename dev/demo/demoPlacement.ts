import { join } from 'node:path';
import type sampleRooms from '../../src/assets/sample-rooms/sampleRooms.json';
import {
  createHomography,
  createRectangleQuad,
  mapQuad,
  projectPoint,
  type Quad,
} from '../../src/domain/geometry';
import { toSizeString } from '../../src/domain/layers';
import type { Layer } from '../../src/domain/records';
import { ROOT_DIRECTORY } from '../scripts/environment';

export type SampleRoom = (typeof sampleRooms)[number];

const WHOLE_PLANE = { x: 0, y: 0, width: 1, height: 1 };

export function getRoomPhotoPath(room: SampleRoom): string {
  return join(ROOT_DIRECTORY, `src/assets/sample-rooms/${room.id}.jpg`);
}

/** Fits a layer, with measured sizes, to `region`, which is in fractions of a room's plane. */
export function placeLayer<L extends Layer>(
  layer: L,
  plane: SampleRoom['wall'],
  region = WHOLE_PLANE,
): L {
  const planeToPhoto = createHomography(plane.corners as Quad);
  const corners = mapQuad(createRectangleQuad(region), point =>
    projectPoint(planeToPhoto, point),
  );
  return {
    ...layer,
    corners,
    points: corners,
    widthM: toSizeString(plane.widthM * region.width),
    heightM: toSizeString(plane.heightM * region.height),
    isWidthMeasured: true,
    isHeightMeasured: true,
  };
}
