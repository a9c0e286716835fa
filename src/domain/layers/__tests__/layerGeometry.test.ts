import * as fc from 'fast-check';
import {
  findLayerAtPoint,
  moveLayerCorners,
  slideLayer,
  toPlanePoint,
} from '..';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { createRectangleQuad } from '../../geometry';

const CORNERS = createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 });
const CUTOUT = createRectangleQuad({
  x: 0.25,
  y: 0.5,
  width: 0.1,
  height: 0.1,
});
const WALL = buildWallLayer({
  corners: CORNERS,
  params: { cutouts: [CUTOUT] },
});

describe('moveLayerCorners', () => {
  it('keeps an unedited outline exactly on the corners', async () => {
    await fc.assert(
      fc.property(validQuadArbitrary, corners => {
        expect(moveLayerCorners(WALL, corners)).toMatchObject({
          corners,
          points: corners,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a cut-out at its position on the wall', async () => {
    await fc.assert(
      fc.property(validQuadArbitrary, corners => {
        const movedWall = moveLayerCorners(WALL, corners);

        expect(toPlanePoint(movedWall, movedWall.params.cutouts[0][0])).toEqual(
          { x: expect.closeTo(1, 6), y: expect.closeTo(1.3, 6) },
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses crossed corners', () => {
    expect(
      moveLayerCorners(WALL, [CORNERS[1], CORNERS[0], CORNERS[2], CORNERS[3]]),
    ).toBeNull();
  });

  it('refuses corners that send an outline point beyond the horizon', () => {
    const gableWall = {
      ...WALL,
      points: [CORNERS[0], { x: 0.5, y: -2 }, ...CORNERS.slice(1)],
    };

    expect(
      moveLayerCorners(gableWall, [
        CORNERS[0],
        CORNERS[1],
        { x: 0.6, y: 1 },
        { x: 0.4, y: 1 },
      ]),
    ).toBeNull();
  });
});

describe('slideLayer', () => {
  const obliqueWall = buildWallLayer({
    corners: [
      { x: 0.1, y: 0.1 },
      { x: 0.3, y: 0.2 },
      { x: 0.3, y: 0.8 },
      { x: 0.1, y: 0.9 },
    ],
  });
  const [topLeft, topRight] = obliqueWall.corners;

  it('keeps the real size of a layer that moves away from the camera', () => {
    const { corners } = slideLayer(obliqueWall, topLeft, topRight);

    expect(toPlanePoint(obliqueWall, corners[2])).toEqual({
      x: expect.closeTo(8),
      y: expect.closeTo(2.6),
    });
  });

  it('refuses a drag beyond the vanishing point', () => {
    expect(slideLayer(obliqueWall, topLeft, { x: 0.95, y: 0.5 })).toBeNull();
  });
});

describe('findLayerAtPoint', () => {
  const CENTER = { x: 0.5, y: 0.5 };

  it('finds the frontmost layer', () => {
    const curtain = buildCurtainLayer({ z: 1 });

    expect(findLayerAtPoint([curtain, WALL], CENTER)).toBe(curtain);
  });

  it.each(['isLocked', 'isHidden'])('skips a layer with %s', flag => {
    expect(
      findLayerAtPoint(
        [buildCurtainLayer({ z: 1, [flag]: true }), WALL],
        CENTER,
      ),
    ).toBe(WALL);
  });

  it('finds nothing in a cut-out', () => {
    expect(findLayerAtPoint([WALL], { x: 0.3, y: 0.55 })).toBeUndefined();
  });
});
