import { clamp, type Size } from '../../../domain/geometry';
import { getPercentile } from '../../percentile';
import type { PixelBuffer } from '../../scene';
import {
  sampleGrid,
  samplePhoto,
  type Color,
  type WallSampler,
} from './photoSampling';

const GAMMA = 2.2;
/** Keeps the ratios finite in a black photo. */
const MIN_LINEAR_LEVEL = 0.001;
const PHOTO_GRID_SIZE = 40;
/** A pixel with every sRGB channel above this is clipped, and shows no colour cast. */
const CLIPPED_LEVEL = 0.92;
// The wall is sampled in a strip along each side of the curtain, in three sections.
const STRIP_OUTSIDE_M = 0.35;
const STRIP_INSIDE_M = 0.05;
const SECTION_GRID_SIZE = 8;
const MIN_EXPOSURE = 0.25;
const MAX_EXPOSURE = 1.15;
/** A pale room has no black to measure, so the estimate is limited. */
const MAX_BLACK_LEVEL = 0.011;

export interface RoomLight {
  /** The linear colour of white cloth in this room. */
  illuminant: Color;
  /** The linear level of the photo's deepest shadows. */
  blackLevel: number;
  /** The wall's relative brightness at the top, middle and bottom of each side. */
  leftWallExposure: number[];
  rightWallExposure: number[];
  isRightSideBrighter: boolean;
}

interface Sample {
  color: Color;
  luminance: number;
  weight: number;
}

function createSample(encodedColor: Color, weight: number = 1): Sample {
  const color = encodedColor.map(value =>
    Math.max(value ** GAMMA, MIN_LINEAR_LEVEL),
  );
  const luminance = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
  return { color, luminance, weight };
}

/** Averages the samples between two percentiles of luminance, which skips furniture and glare. */
function averageBetween(samples: Sample[], low: number, high: number): Sample {
  const selected = [...samples]
    .sort((first, second) => first.luminance - second.luminance)
    .slice(Math.floor(low * samples.length), Math.ceil(high * samples.length));
  const weight = selected.reduce((sum, sample) => sum + sample.weight, 0);

  function calculateMean(getValue: (sample: Sample) => number): number {
    return selected.reduce(
      (sum, sample) => sum + (getValue(sample) * sample.weight) / weight,
      0,
    );
  }
  return {
    color: [0, 1, 2].map(channel =>
      calculateMean(({ color }) => color[channel]),
    ),
    luminance: calculateMean(({ luminance }) => luminance),
    weight,
  };
}

/** Averages the photo's bright, nearly neutral pixels. A coloured wall would tint the cloth. */
function estimateWhite(photoColors: Color[]): Sample {
  const samples = photoColors
    .filter(color => Math.min(...color) < CLIPPED_LEVEL)
    .map(color => {
      const neutrality =
        (Math.min(...color) + 0.01) / (Math.max(...color) + 0.01);
      return createSample(color, neutrality ** 4);
    });
  return samples.length > 0
    ? averageBetween(samples, 0.6, 0.95)
    : createSample([1, 1, 1]);
}

function estimateBlackLevel(photoColors: Color[]): number {
  const luminances = photoColors.map(color => createSample(color).luminance);
  return Math.min(getPercentile(luminances, 0.005), MAX_BLACK_LEVEL);
}

/** Returns the samples of the top, middle and bottom of the strip that starts at `leftM`. */
function sampleStrip(
  sampleWall: WallSampler,
  leftM: number,
  heightM: number,
): Sample[][] {
  return [0, 1, 2].map(section =>
    sampleGrid(SECTION_GRID_SIZE, SECTION_GRID_SIZE, (x, y) => {
      const xM = leftM + x * (STRIP_OUTSIDE_M + STRIP_INSIDE_M);
      return createSample(sampleWall(xM, ((section + y) / 3) * heightM));
    }).flat(),
  );
}

function averageWall(samples: Sample[]): Sample {
  return averageBetween(samples, 0.5, 0.85);
}

/** The exposure follows both the room and the wall; the colour cast mostly the room. */
function calculateIlluminant(white: Sample, wall: Sample): Color {
  const exposure = clamp(
    1.8 * white.luminance ** 0.65 * wall.luminance ** 0.35,
    MIN_EXPOSURE,
    MAX_EXPOSURE,
  );
  return white.color.map((value, channel) => {
    const roomCast = (value / white.luminance) ** 0.75;
    const wallCast = (wall.color[channel] / wall.luminance) ** 0.08;
    return exposure * clamp(roomCast * wallCast, 0.55, 1.35);
  });
}

export function estimateRoomLight(
  pixels: PixelBuffer,
  sampleWall: WallSampler,
  sizeM: Size,
): RoomLight {
  const left = sampleStrip(sampleWall, -STRIP_OUTSIDE_M, sizeM.height);
  const right = sampleStrip(
    sampleWall,
    sizeM.width - STRIP_INSIDE_M,
    sizeM.height,
  );
  const wall = averageWall([...left, ...right].flat());
  const photoColors = sampleGrid(PHOTO_GRID_SIZE, PHOTO_GRID_SIZE, (x, y) =>
    samplePhoto(pixels, { x, y }),
  ).flat();

  function getRelativeExposure(section: Sample[]): number {
    const ratio = averageWall(section).luminance / wall.luminance;
    return clamp(ratio ** 0.7, 0.6, 1.25);
  }
  return {
    illuminant: calculateIlluminant(estimateWhite(photoColors), wall),
    blackLevel: estimateBlackLevel(photoColors),
    leftWallExposure: left.map(getRelativeExposure),
    rightWallExposure: right.map(getRelativeExposure),
    isRightSideBrighter:
      averageWall(right.flat()).luminance >= averageWall(left.flat()).luminance,
  };
}
