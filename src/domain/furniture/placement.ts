import {
  clamp,
  createRectangleQuad,
  getEdgeMidpoint,
  type Quad,
  type Size,
} from '../geometry';
import { MIN_FULL_HEIGHT_M, TYPICAL_CAMERA_HEIGHT_M } from '../layers';
import type { Layer, SchemeData } from '../records';

// Vertical positions and scales are in fractions of the photo's height.

/** A standing piece is nearer than the far wall, and so this much larger. */
const FLOOR_MAGNIFICATION = 1.4;
/** In its picture, the front of a piece and its shadow lie this share of its width below its centre. */
const FOOTPRINT_DROP_SHARE = 0.18;
const LOWEST_BASE_Y = 0.97;
const MAX_PHOTO_SHARE = 0.85;
const HANGING_HEIGHT_M = 1.5;
/** A taller accessory is a floor lamp or a plant, and a wider one is a rug. */
const MAX_HANGING_SIZE_M = { width: 1.5, height: 1.15 };
/** Successive pieces take these positions, so that none hides another. */
const CENTER_X_POSITIONS = [0.5, 0.22, 0.78, 0.36, 0.64];

interface FarWall {
  baseY: number;
  scalePerMetre: number;
}

const TYPICAL_FAR_WALL: FarWall = { baseY: 0.72, scalePerMetre: 0.2 };

function measureFarWall(layers: readonly Layer[]): FarWall {
  const [reference] = ['wall', 'featureWall', 'curtain'].flatMap(kind =>
    layers.filter(
      layer =>
        layer.kind === kind && Number(layer.heightM) >= MIN_FULL_HEIGHT_M,
    ),
  );
  if (!reference) {
    return TYPICAL_FAR_WALL;
  }
  const topY = getEdgeMidpoint(reference.corners, 0).y;
  const baseY = getEdgeMidpoint(reference.corners, 2).y;
  return baseY > topY
    ? { baseY, scalePerMetre: (baseY - topY) / Number(reference.heightM) }
    : TYPICAL_FAR_WALL;
}

/** Returns corners that show a piece of `sizeM` at the room's scale, wholly inside the photo. */
export function calculateStartingCorners(
  { layers, photoWidthPx, photoHeightPx }: SchemeData,
  sizeM: Size,
  isAccessory: boolean,
): Quad {
  const wall = measureFarWall(layers);
  const isHanging =
    isAccessory &&
    sizeM.width <= MAX_HANGING_SIZE_M.width &&
    sizeM.height <= MAX_HANGING_SIZE_M.height;
  const photoAspectRatio = photoWidthPx / photoHeightPx;
  const scalePerMetre = Math.min(
    wall.scalePerMetre * (isHanging ? 1 : FLOOR_MAGNIFICATION),
    MAX_PHOTO_SHARE / sizeM.height,
    (MAX_PHOTO_SHARE * photoAspectRatio) / sizeM.width,
  );
  const width = (sizeM.width * scalePerMetre) / photoAspectRatio;
  const height = sizeM.height * scalePerMetre;

  // A floor point lies below the horizon by the camera's height, at that point's own scale.
  const baseY = isHanging
    ? wall.baseY - HANGING_HEIGHT_M * wall.scalePerMetre + height / 2
    : wall.baseY +
      TYPICAL_CAMERA_HEIGHT_M * wall.scalePerMetre * (FLOOR_MAGNIFICATION - 1) +
      FOOTPRINT_DROP_SHARE * sizeM.width * scalePerMetre;
  const pieceCount = layers.filter(({ kind }) => kind === 'furniture').length;
  const centerX = CENTER_X_POSITIONS[pieceCount % CENTER_X_POSITIONS.length];
  return createRectangleQuad({
    x: clamp(centerX - width / 2, 0, 1 - width),
    y: clamp(baseY, height, LOWEST_BASE_Y) - height,
    width,
    height,
  });
}
