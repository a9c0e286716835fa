import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import {
  getImageSize,
  readImagePixels,
  renderOffscreen,
  resizeImage,
  type PixelBuffer,
} from '../scene';
import { renderShaderPass, replaceImage } from '../surface/shaderPass';

const ANALYSIS_SIZE = { width: 32, height: 32 };
const TERM_COUNT = 5;
/** Keeps the logarithm of black finite, in levels of 255. */
const BLACK_OFFSET = 2;
/** Folds and stains wider than this fraction of the tile are removed from plain cloth. */
const SHADING_SIGMA_FRACTION = 0.03;

const FLATTEN_SHADER = `
uniform shader swatch;
uniform float2 size;
uniform float3 weights[${TERM_COUNT}];

half4 main(float2 position) {
  float2 centered = 2.0 * position / size - 1.0;
  float2 squared = centered * centered - 1.0 / 3.0;
  float3 logLight = weights[0] * centered.x
    + weights[1] * centered.y
    + weights[2] * centered.x * centered.y
    + weights[3] * squared.x
    + weights[4] * squared.y;
  return half4(swatch.eval(position).rgb / exp(logLight), 1.0);
}`;

const HIGH_PASS_SHADER = `
uniform shader tile;
uniform shader blurredTile;
uniform float3 meanColor;

const float BLACK_OFFSET = 0.06;

float getBrightness(float3 color) {
  return color.r + color.g + color.b + BLACK_OFFSET;
}

half4 main(float2 position) {
  float gain = getBrightness(meanColor) / getBrightness(blurredTile.eval(position).rgb);
  return half4(tile.eval(position).rgb * gain, 1.0);
}`;

export function readResizedPixels(image: SkImage, size: Size): PixelBuffer {
  const resizedImage = resizeImage(image, size);
  try {
    return readImagePixels(resizedImage);
  } finally {
    resizedImage.dispose();
  }
}

/** Returns red, green and blue, each from 0 to 1. */
export function calculateMeanColor({
  data,
  width,
  height,
}: PixelBuffer): number[] {
  return [0, 1, 2].map(channel => {
    let sum = 0;
    for (let offset = channel; offset < data.length; offset += 4) {
      sum += data[offset];
    }
    return sum / (255 * width * height);
  });
}

/** Returns each channel's fraction of the sum, which shading does not change. */
function calculateChromaticity(color: number[]): number[] {
  const sum = color[0] + color[1] + color[2] + 3 * BLACK_OFFSET;
  return color.map(level => (level + BLACK_OFFSET) / sum);
}

/** Returns the root mean square distance of broad areas from the swatch's mean chromaticity. */
export function measureColorVariation(swatch: SkImage): number {
  const pixels = readResizedPixels(swatch, ANALYSIS_SIZE);
  const { data, width, height } = pixels;
  const mean = calculateChromaticity(
    calculateMeanColor(pixels).map(level => 255 * level),
  );
  let squareSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = calculateChromaticity([
      data[offset],
      data[offset + 1],
      data[offset + 2],
    ]);
    squareSum +=
      (red - mean[0]) ** 2 + (green - mean[1]) ** 2 + (blue - mean[2]) ** 2;
  }
  return Math.sqrt(squareSum / (width * height));
}

/** Projects each log channel on the orthogonal terms of `FLATTEN_SHADER`. Returns RGB weights per term. */
function fitIllumination({ data, width, height }: PixelBuffer): number[] {
  const sums = new Array<number>(3 * TERM_COUNT).fill(0);
  const squaredNorms = new Array<number>(TERM_COUNT).fill(0);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const x = (2 * (pixelIndex % width) + 1) / width - 1;
    const y = (2 * Math.floor(pixelIndex / width) + 1) / height - 1;
    const logColor = [0, 1, 2].map(channel =>
      Math.log((data[4 * pixelIndex + channel] + BLACK_OFFSET) / 128),
    );
    const terms = [x, y, x * y, x * x - 1 / 3, y * y - 1 / 3];
    terms.forEach((term, termIndex) => {
      squaredNorms[termIndex] += term * term;
      logColor.forEach((logValue, channel) => {
        sums[3 * termIndex + channel] += term * logValue;
      });
    });
  }
  return sums.map((sum, index) => sum / squaredNorms[Math.floor(index / 3)]);
}

/** Divides out light that changes smoothly across the swatch. The caller disposes the result. */
export function flattenIllumination(swatch: SkImage): SkImage {
  const size = getImageSize(swatch);
  return renderShaderPass({
    source: FLATTEN_SHADER,
    size,
    uniforms: {
      size: [size.width, size.height],
      weights: fitIllumination(readResizedPixels(swatch, ANALYSIS_SIZE)),
    },
    inputs: [swatch],
  });
}

/** Blurs across the tile's edges, so that the result still repeats without a seam. */
function blurTile(tile: SkImage): SkImage {
  const size = getImageSize(tile);
  const sigmaPx = SHADING_SIGMA_FRACTION * Math.max(size.width, size.height);
  const marginPx = Math.ceil(3 * sigmaPx);
  return renderOffscreen(size, canvas => {
    const shader = tile.makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    const blur = Skia.ImageFilter.MakeBlur(sigmaPx, sigmaPx, TileMode.Decal);
    const paint = Skia.Paint();
    paint.setShader(shader);
    paint.setImageFilter(blur);
    canvas.drawRect(
      {
        x: -marginPx,
        y: -marginPx,
        width: size.width + 2 * marginPx,
        height: size.height + 2 * marginPx,
      },
      paint,
    );
    [paint, blur, shader].forEach(resource => resource.dispose());
  });
}

/** Removes the broad shading that shows as bands when plain cloth repeats. The caller disposes the result. */
export function removeShading(tile: SkImage, meanColor: number[]): SkImage {
  return replaceImage(blurTile(tile), blurredTile =>
    renderShaderPass({
      source: HIGH_PASS_SHADER,
      size: getImageSize(tile),
      uniforms: { meanColor },
      inputs: [tile, blurredTile],
    }),
  );
}
