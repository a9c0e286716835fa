import { createRectangleQuad } from '../../../../domain/geometry';
import { findBoundary } from '../boundary';
import { findWhiteReferences } from '../whiteReferences';

const SIZE_PX = 120;
const START_PX = 30;
const END_PX = 90;
const OUTLINE = createRectangleQuad({
  x: 0.25,
  y: 0.25,
  width: 0.5,
  height: 0.5,
});
const SURFACE_LEVEL = 0.2;
const BOARD_HEIGHT_PX = 8;

function isInsideOutline(x, y) {
  return x >= START_PX && x < END_PX && y >= START_PX && y < END_PX;
}

function isOnBoard(y, topPx) {
  return y >= topPx && y < topPx + BOARD_HEIGHT_PX;
}

/** `getLevel` gives the linear value of all four channels. */
function createPixels(getLevel) {
  const data = new Uint8Array(SIZE_PX * SIZE_PX * 4);
  for (let index = 0; index < SIZE_PX * SIZE_PX; index++) {
    const level = getLevel(index % SIZE_PX, Math.floor(index / SIZE_PX));
    data.fill(Math.round(255 * level ** (1 / 2.2)), 4 * index, 4 * index + 4);
  }
  return { data, width: SIZE_PX, height: SIZE_PX };
}

/** `getRatio` gives each pixel's level relative to the surface. Returns the measured ratios by kind. */
function measureRatios({
  getRatio,
  isOnSurface = isInsideOutline,
  orientation = 'wall',
}) {
  const source = {
    photo: createPixels((x, y) => SURFACE_LEVEL * getRatio(x, y)),
    readSurfaceColor: () => [SURFACE_LEVEL, SURFACE_LEVEL, SURFACE_LEVEL],
  };
  const coverage = createPixels((x, y) => Number(isOnSurface(x, y)));
  const references = findWhiteReferences(
    source,
    findBoundary(coverage, OUTLINE),
    orientation,
  );
  return Object.fromEntries(
    references.map(({ kind, ratio }) => [kind, ratio[1]]),
  );
}

describe('a wall', () => {
  it('is compared with the ceiling when the side walls share its paint', () => {
    const ratios = measureRatios({
      getRatio: (_x, y) => (y < START_PX ? 2 : 1),
    });

    expect(ratios.corner).toBeCloseTo(2, 1);
  });

  it('is compared with the side walls when its top edge is hidden', () => {
    const ratios = measureRatios({
      getRatio: x => (x < START_PX || x >= END_PX ? 3 : 1),
      isOnSurface: (x, y) => isInsideOutline(x, y) && y >= 55,
    });

    expect(ratios.corner).toBeCloseTo(3, 1);
  });

  it('has only matching paint around an outline in its middle', () => {
    const ratios = measureRatios({ getRatio: () => 1 });

    expect(Object.keys(ratios)).toEqual(['samePaint']);
  });

  it('is compared with a masked skirting board inside the outline', () => {
    const boardTopPx = END_PX - BOARD_HEIGHT_PX;

    const ratios = measureRatios({
      getRatio: (_x, y) => (isOnBoard(y, boardTopPx) ? 3 : 1),
      isOnSurface: (x, y) => isInsideOutline(x, y) && y < boardTopPx,
    });

    expect(ratios.skirting).toBeCloseTo(3, 1);
  });

  it('is compared with a skirting board below the outline', () => {
    const ratios = measureRatios({
      getRatio: (_x, y) => (isOnBoard(y, END_PX) ? 3 : 1),
    });

    expect(ratios.skirting).toBeCloseTo(3, 1);
  });

  it('has no skirting board where a pale floor meets it', () => {
    const ratios = measureRatios({
      getRatio: (_x, y) => (y >= END_PX ? 3 : 1),
    });

    expect(ratios).not.toHaveProperty('skirting');
  });

  it('has no skirting board where the contrast varies along its bottom edge', () => {
    const ratios = measureRatios({
      getRatio: (x, y) => (isOnBoard(y, END_PX) ? x / START_PX : 1),
    });

    expect(ratios).not.toHaveProperty('skirting');
  });
});

describe('a floor', () => {
  function measureFloorEdge({ boardRatio, wallRatio }) {
    function getRatio(x, y) {
      const heightPx = Math.max(START_PX - y, START_PX - x, x - END_PX);
      return heightPx <= BOARD_HEIGHT_PX ? boardRatio : wallRatio;
    }
    return measureRatios({ getRatio, orientation: 'floor' }).floorEdge;
  }

  it('is compared with a white skirting board below dark walls', () => {
    expect(measureFloorEdge({ boardRatio: 2, wallRatio: 0.5 })).toBeCloseTo(
      2,
      1,
    );
  });

  it('is compared with white walls above a dark skirting board', () => {
    expect(measureFloorEdge({ boardRatio: 0.5, wallRatio: 3 })).toBeCloseTo(
      3,
      1,
    );
  });

  it('has no reference around an outline in its middle', () => {
    expect(measureFloorEdge({ boardRatio: 1, wallRatio: 1 })).toBeUndefined();
  });
});

describe('a ceiling', () => {
  it('is compared with the walls around it', () => {
    const ratios = measureRatios({
      getRatio: (_x, y) => (y < START_PX ? 1 : 2),
      orientation: 'ceiling',
    });

    expect(ratios).toEqual({ corner: expect.closeTo(2, 1) });
  });
});
