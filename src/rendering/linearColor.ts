import { getMedian } from './percentile';
import type { PixelBuffer } from './scene';

/** Red, green and blue in linear light. */
export type LinearColor = [number, number, number];

const GAMMA = 2.2;
const LINEAR_VALUES = Float32Array.from(
  { length: 256 },
  (_value, byte) => (byte / 255) ** GAMMA,
);

export function createColor(
  getChannel: (channel: number) => number,
): LinearColor {
  return [getChannel(0), getChannel(1), getChannel(2)];
}

export function readLinearColor(
  { data, width }: PixelBuffer,
  x: number,
  y: number,
): LinearColor {
  const offset = (y * width + x) * 4;
  return [
    LINEAR_VALUES[data[offset]],
    LINEAR_VALUES[data[offset + 1]],
    LINEAR_VALUES[data[offset + 2]],
  ];
}

export function getLuminance(color: LinearColor): number {
  return 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
}

export function scaleColor(color: LinearColor, gain: number): LinearColor {
  return [gain * color[0], gain * color[1], gain * color[2]];
}

/** Black stays black. */
export function scaleToLuminance(
  color: LinearColor,
  luminance: number,
): LinearColor {
  return scaleColor(
    color,
    luminance / Math.max(getLuminance(color), Number.EPSILON),
  );
}

export function getMeanColor(colors: readonly LinearColor[]): LinearColor {
  return createColor(
    channel =>
      colors.reduce((sum, color) => sum + color[channel], 0) / colors.length,
  );
}

export function getMedianColor(colors: readonly LinearColor[]): LinearColor {
  return createColor(channel => getMedian(colors.map(color => color[channel])));
}

/** Keeps the ratio of two dark channels from amplifying noise. */
export const CHANNEL_OFFSET = 0.01;

export function getLogRatio(first: number, second: number): number {
  return Math.log((first + CHANNEL_OFFSET) / (second + CHANNEL_OFFSET));
}

/** Returns ln(red / blue): 0 for neutral light, about 0.7 under warm lamps. */
export function getWarmth(color: LinearColor): number {
  return getLogRatio(color[0], color[2]);
}
