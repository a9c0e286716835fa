import type { FurnitureLayer } from '../../domain/records';
import { estimateRoomLight } from '../curtain/analysis/estimateRoomLight';
import { createWallSampler } from '../curtain/analysis/photoSampling';
import type { PixelBuffer } from '../scene';

const GAMMA = 2.2;
/** The illuminant of a room that is as bright as a product photo. */
const STUDIO_ILLUMINANT = 1.15;
/** Furniture stands nearer the light than the walls do, so it takes only part of their dimness. */
const ADAPTATION_EXPONENT = 0.7;

/** In linear light. */
interface FurnitureLight {
  channelGains: number[];
  blackLevel: number;
}

/** Reads the room's exposure and colour cast beside the piece. */
export function estimateFurnitureLight(
  layer: FurnitureLayer,
  photoPixels: PixelBuffer,
): FurnitureLight {
  const sizeM = { width: Number(layer.widthM), height: Number(layer.heightM) };
  const { illuminant, blackLevel } = estimateRoomLight(
    photoPixels,
    createWallSampler(photoPixels, layer),
    sizeM,
  );
  return {
    channelGains: illuminant.map(
      value => (value / STUDIO_ILLUMINANT) ** ADAPTATION_EXPONENT,
    ),
    blackLevel,
  };
}

/** Returns the colour matrix, for sRGB values, that puts a product photo in `light`. */
export function createLightMatrix(
  { channelGains, blackLevel }: FurnitureLight,
  brightness: number,
): number[] {
  'worklet';
  // Only the deepest shadows reach the black level, so half of it is the mean lift.
  const lift = blackLevel ** (1 / GAMMA) / 2;
  const [red, green, blue] = channelGains.map(
    gain => (gain * brightness) ** (1 / GAMMA) * (1 - lift),
  );
  return [
    [red, 0, 0, 0, lift],
    [0, green, 0, 0, lift],
    [0, 0, blue, 0, lift],
    [0, 0, 0, 1, 0],
  ].flat();
}
