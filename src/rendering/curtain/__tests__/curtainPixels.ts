import sharp from 'sharp';
import { createRectangleQuad } from '../../../domain/geometry';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { renderScenePixels } from '../../../testing/renderScenePixels';

// The shader is slow on CPU raster, so a 2 × 2 m curtain covers 48 × 48 of 60 × 60 pixels.
const PHOTO_SIZE_PX = 60;
const MARGIN_PX = 6;
const PIXELS_PER_METRE = 24;
const SWATCH_SIZE_PX = 24;

const RED = [220, 0, 0];
const GREEN = [0, 220, 0];
const BLUE = [0, 0, 220];

/** The centre of each of the curtain's pixels along one axis. */
export const POSITIONS_M = Array.from(
  { length: 2 * PIXELS_PER_METRE },
  (_position, index) => (index + 0.5) / PIXELS_PER_METRE,
);

/** Each fabric repeats every metre. The arguments are fractions of the image. */
const FABRIC_PATTERNS = {
  red: () => RED,
  green: () => GREEN,
  blue: () => BLUE,
  verticalStripes: x => [RED, GREEN, BLUE][Math.floor(3 * x)],
  horizontalStripes: (_x, y) => (y < 0.5 ? RED : BLUE),
};

/** A grey wall with a bright window in its centre. */
export function getRoomColor(x, y) {
  const isGlass = Math.abs(x - 0.5) < 0.25 && Math.abs(y - 0.45) < 0.25;
  return isGlass ? [250, 250, 250] : [150, 150, 150];
}

export function buildPixels(sizePx, getColor) {
  const data = new Uint8Array(4 * sizePx ** 2).fill(255);
  for (let index = 0; index < sizePx ** 2; index++) {
    const x = ((index % sizePx) + 0.5) / sizePx;
    const y = (Math.floor(index / sizePx) + 0.5) / sizePx;
    data.set(getColor(x, y), 4 * index);
  }
  return { data, width: sizePx, height: sizePx };
}

function encodePng({ data, ...size }) {
  return sharp(Buffer.from(data), { raw: { ...size, channels: 4 } })
    .png()
    .toBuffer();
}

export async function buildMedia() {
  const media = {
    photo: await encodePng(buildPixels(PHOTO_SIZE_PX, getRoomColor)),
  };
  for (const [name, getColor] of Object.entries(FABRIC_PATTERNS)) {
    media[name] = await encodePng(buildPixels(SWATCH_SIZE_PX, getColor));
  }
  return media;
}

/** Builds one closed, lined panel. A fabric's `productId` is its name in `FABRIC_PATTERNS`. */
export function buildPanel(fabricName, { params, ...overrides } = {}) {
  return buildCurtainLayer({
    corners: createRectangleQuad({ x: 0.1, y: 0.1, width: 0.8, height: 0.8 }),
    widthM: '2',
    heightM: '2',
    productSnapshots: Object.keys(FABRIC_PATTERNS).map(name =>
      buildProductSnapshot({
        productId: name,
        textureKey: name,
        textureWidthM: '1',
        textureHeightM: '1',
      }),
    ),
    params: {
      main: { productId: fabricName, finish: 'matte' },
      lining: { finish: 'matte' },
      arrangement: 'right',
      hardware: 'track',
      opening: 0,
      fullness: '1.5',
      ...params,
    },
    ...overrides,
  });
}

/** The result's functions take metres from the curtain's top left corner. */
export async function renderCurtain(layer) {
  const { data } = await renderScenePixels(
    { photoKey: 'photo', layers: [layer] },
    await buildMedia(),
  );

  function getColor(xM, yM) {
    const [column, row] = [xM, yM].map(
      positionM => MARGIN_PX + Math.floor(positionM * PIXELS_PER_METRE),
    );
    const offset = 4 * (row * PHOTO_SIZE_PX + column);
    return [...data.subarray(offset, offset + 3)];
  }

  function getHue(xM, yM) {
    const color = getColor(xM, yM);
    const peak = Math.max(...color);
    return peak - Math.min(...color) < 20
      ? 'grey'
      : ['red', 'green', 'blue'][color.indexOf(peak)];
  }

  return { getColor, getHue };
}

/** Returns each run of one hue along an axis, with the position where it starts. */
export function findHueRuns(getHue) {
  const runs = [];
  for (const startM of POSITIONS_M) {
    const hue = getHue(startM);
    if (hue !== 'grey' && hue !== runs.at(-1)?.hue) {
      runs.push({ hue, startM });
    }
  }
  return runs;
}
