import type { LinearColor } from '../../linearColor';

/** Keeps the logarithm of a dark channel from amplifying noise. */
export const LOG_OFFSET = 0.02;
/** A superpixel averages the noise, so it can resolve the edges in deeper shadows. */
export const SUPERPIXEL_LOG_OFFSET = 0.012;
/** Light hardly changes the tint, so a change of tint is strong evidence of another material. */
export const TINT_WEIGHT = 6;
const INTENSITY_OFFSET = 0.003;

/** Logarithmic colour coordinates, in which a shadow changes little but the luma. */
export interface LogColor {
  luma: number;
  /** ln(red / blue): the axis from daylight to lamplight. */
  warmth: number;
  /** The axis from magenta to green. */
  tint: number;
}

export function calculateLuma(
  logRed: number,
  logGreen: number,
  logBlue: number,
): number {
  return (logRed + 2 * logGreen + logBlue) / 4;
}

export function calculateTint(
  logRed: number,
  logGreen: number,
  logBlue: number,
): number {
  return logGreen - 0.58 * logRed - 0.42 * logBlue;
}

/** Converts `color` as it looks under `gain` times as much light. */
export function toLogColor(
  color: LinearColor,
  logOffset: number,
  gain = 1,
): LogColor {
  const red = Math.log(gain * color[0] + logOffset);
  const green = Math.log(gain * color[1] + logOffset);
  const blue = Math.log(gain * color[2] + logOffset);
  return {
    luma: calculateLuma(red, green, blue),
    warmth: red - blue,
    tint: calculateTint(red, green, blue),
  };
}

export function subtractColors(first: LogColor, second: LogColor): LogColor {
  return {
    luma: first.luma - second.luma,
    warmth: first.warmth - second.warmth,
    tint: first.tint - second.tint,
  };
}

/** Returns the length of a difference of two colours. */
export function measureContrast({ luma, warmth, tint }: LogColor): number {
  return Math.sqrt(luma * luma + warmth * warmth + TINT_WEIGHT * tint * tint);
}

/** Returns the length of a difference of two colours, without its luma. */
export function measureHueContrast({ warmth, tint }: LogColor): number {
  return measureContrast({ luma: 0, warmth, tint });
}

/** Returns the logarithm of the intensity ratio as `luma`, and compares the hues at equal intensity. */
export function compareColors(
  color: LinearColor,
  reference: LinearColor,
  logOffset: number,
): LogColor {
  const gain =
    (color[0] + color[1] + color[2] + INTENSITY_OFFSET) /
    (reference[0] + reference[1] + reference[2] + INTENSITY_OFFSET);
  const { warmth, tint } = subtractColors(
    toLogColor(color, logOffset),
    toLogColor(reference, logOffset, gain),
  );
  return { luma: Math.log(gain), warmth, tint };
}
