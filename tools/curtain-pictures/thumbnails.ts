import {
  BAY_SIDES,
  createBaySide,
  type BaySide,
} from '../../src/domain/curtain/bay';
import { createCurtainLayer } from '../../src/domain/curtain/createCurtainLayer';
import type { CurtainParams } from '../../src/domain/curtain/defaults';
import {
  applyJoinPreset,
  JOIN_PRESETS,
} from '../../src/domain/curtain/joinPresets';
import { applyLook, LOOK_IDS } from '../../src/domain/curtain/looks';
import {
  setWindowShape,
  WINDOW_SHAPES,
} from '../../src/domain/curtain/outline';
import {
  setValanceOption,
  VALANCE_OPTIONS,
} from '../../src/domain/curtain/parts';
import {
  CURTAIN_STYLES,
  HANGING_OPTIONS,
  listHangingOptions,
  RAIL_OPTIONS,
  setCurtainParams,
  setCurtainStyle,
  setRail,
} from '../../src/domain/curtain/style';
import { createRectangleQuad, type Rectangle } from '../../src/domain/geometry';
import type { CurtainLayer } from '../../src/domain/records';
import { drawBackdrop } from './drawBackdrop';
import { PRODUCTS_BY_SLUG } from './libraryFabrics';
import type { Picture } from '../skia/renderSceneToFile';

/** An option tile at three pixels per point. */
const THUMBNAIL_SIZE_PX = 234;

/** `bounds` are fractions of a square picture that shows `viewSizeM` of wall. */
function createLayer(
  bounds: Rectangle,
  viewSizeM: number,
  params: Partial<CurtainParams>,
): CurtainLayer {
  const layer = createCurtainLayer({
    name: 'Curtain',
    corners: createRectangleQuad(bounds),
    product: PRODUCTS_BY_SLUG['oatmeal-linen'],
  });
  return setCurtainParams(
    {
      ...layer,
      widthM: (bounds.width * viewSizeM).toFixed(2),
      heightM: (bounds.height * viewSizeM).toFixed(2),
    },
    { fullness: '2.3', brightness: 0.84, ...params },
  );
}

const WINDOW_BOUNDS = { x: 0.11, y: 0.12, width: 0.78, height: 0.8 };
const WHOLE_CURTAIN = createLayer(WINDOW_BOUNDS, 1.9, { opening: 0.4 });
const NEARLY_CLOSED_CURTAIN = createLayer(WINDOW_BOUNDS, 1.9, { opening: 0.2 });
const HEADING_CLOSE_UP = createLayer(
  { x: -0.06, y: 0.2, width: 1.14, height: 1.6 },
  0.6,
  {
    arrangement: 'left',
    opening: 0.15,
    brightness: 0.9,
    lining: { finish: 'matte' },
  },
);
const BLIND_CLOSE_UP = createLayer(WINDOW_BOUNDS, 0.95, { opening: 0.4 });
const RAIL_CLOSE_UP = createLayer(
  { x: 0.5, y: 0.44, width: 3, height: 4 },
  0.36,
  { arrangement: 'left', opening: 0.4, lining: { finish: 'matte' } },
);

function createBay(side: BaySide): CurtainLayer[] {
  const x = side === 'left' ? 0.3 : 0.1;
  const center = createLayer({ x, y: 0.17, width: 0.6, height: 0.68 }, 2.2, {
    hardware: 'track',
    arrangement: side === 'left' ? 'right' : 'left',
    opening: 1,
  });
  const baySide = createBaySide(center, side, 'Bay');
  return [
    center,
    setCurtainParams({ ...baySide, widthM: '0.7' }, { opening: 0 }),
  ];
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function createGroup<Option extends string>(
  groupName: string,
  options: readonly Option[],
  createLayers: (option: Option) => CurtainLayer | CurtainLayer[],
): Promise<Picture>[] {
  return options.map(async option => {
    const layers = [createLayers(option)].flat();
    const fileName = `${groupName}_${toSnakeCase(option)}.jpg`;
    return {
      outputPath: `src/assets/curtain-thumbnails/${fileName}`,
      photoBytes: await drawBackdrop(layers, THUMBNAIL_SIZE_PX),
      layers,
      longEdgePx: THUMBNAIL_SIZE_PX,
    };
  });
}

export function createThumbnails(): Promise<Picture[]> {
  return Promise.all([
    ...createGroup('look', LOOK_IDS, lookId =>
      applyLook(WHOLE_CURTAIN, lookId, PRODUCTS_BY_SLUG),
    ),
    ...createGroup('style', CURTAIN_STYLES, style =>
      setCurtainStyle(
        style === 'roman' ? BLIND_CLOSE_UP : HEADING_CLOSE_UP,
        style,
      ),
    ),
    ...createGroup('hanging', listHangingOptions(WHOLE_CURTAIN), option =>
      setCurtainParams(WHOLE_CURTAIN, HANGING_OPTIONS[option]),
    ),
    ...createGroup('rail', RAIL_OPTIONS, option =>
      setRail(RAIL_CLOSE_UP, option),
    ),
    ...createGroup('valance', VALANCE_OPTIONS, option =>
      setValanceOption(WHOLE_CURTAIN, option),
    ),
    ...createGroup('join', JOIN_PRESETS, preset =>
      applyJoinPreset(
        NEARLY_CLOSED_CURTAIN,
        preset,
        PRODUCTS_BY_SLUG['charcoal-linen'].productId,
      ),
    ),
    ...createGroup('shape', WINDOW_SHAPES, shape =>
      setWindowShape(NEARLY_CLOSED_CURTAIN, shape),
    ),
    ...createGroup('bay', BAY_SIDES, createBay),
  ]);
}
