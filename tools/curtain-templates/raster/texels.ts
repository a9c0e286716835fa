import { CHANNEL_COUNT, CHANNELS } from '../lighting/litMesh';

/** Row-major planes of the template's size. */
export interface Texels {
  /** `CHANNEL_COUNT` values per texel, averaged over its samples and not premultiplied. */
  shading: Float32Array;
  /** The z of the nearest cloth at the texel's centre; -Infinity where there is none. */
  clothDepthM: Float32Array;
  acrossM: Float32Array;
  /** The distance down the flat fabric, minus y. */
  downOffsetM: Float32Array;
}

/** Copies one shading channel into a plane. */
export function extractChannel(
  { shading }: Texels,
  channel: keyof typeof CHANNELS,
): Float32Array {
  const offset = CHANNELS[channel];
  const plane = new Float32Array(shading.length / CHANNEL_COUNT);
  for (let index = 0; index < plane.length; index++) {
    plane[index] = shading[index * CHANNEL_COUNT + offset];
  }
  return plane;
}
