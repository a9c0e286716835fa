import * as fc from 'fast-check';
import { buildSchemeData } from '../../../testing/factories/scheme';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { createRectangleQuad, isValidQuad } from '../../geometry';
import { getPhotoSize } from '../../layers';
import { placeSurfaceInRoom } from '../placement';

const PHOTO_SIZE = getPhotoSize(buildSchemeData());
/** A 27 mm lens. */
const FOCAL_LENGTH_PX =
  (27 / 43.27) * Math.hypot(PHOTO_SIZE.width, PHOTO_SIZE.height);
const CAMERA = { heightM: 1.4, wallDistanceM: 6, yawRadians: 0.15 };
const [WALL_BOTTOM_M, WALL_TOP_M] = [0.1, 2.7];

/** Projects metres from the middle of the far wall's base: to the right, up, and into the room. */
function projectRoomPoint([x, y, z]) {
  const [sine, cosine] = [Math.sin, Math.cos].map(calculate =>
    calculate(CAMERA.yawRadians),
  );
  const distance = CAMERA.wallDistanceM - z;
  const scale = FOCAL_LENGTH_PX / (x * sine + distance * cosine);
  return {
    x: 0.5 + (scale * (x * cosine - distance * sine)) / PHOTO_SIZE.width,
    y: 0.5 + (scale * (CAMERA.heightM - y)) / PHOTO_SIZE.height,
  };
}

function expectCorners(corners, roomPoints) {
  expect(corners).toEqual(
    roomPoints.map(projectRoomPoint).map(({ x, y }) => ({
      x: expect.closeTo(x, 4),
      y: expect.closeTo(y, 4),
    })),
  );
}

function placeSurface(layer, layers) {
  return placeSurfaceInRoom(layer, buildSchemeData({ layers }));
}

/** 4 × 2.6 m, above a skirting board. */
const farWall = buildWallLayer({
  corners: [
    [-2, WALL_TOP_M, 0],
    [2, WALL_TOP_M, 0],
    [2, WALL_BOTTOM_M, 0],
    [-2, WALL_BOTTOM_M, 0],
  ].map(projectRoomPoint),
});

it('keeps the default corners in an empty scheme', () => {
  const floor = buildHardFinishLayer();

  expect(placeSurface(floor, [])).toBe(floor);
});

it('ignores a hidden wall', () => {
  const floor = buildHardFinishLayer();

  expect(placeSurface(floor, [{ ...farWall, isHidden: true }])).toBe(floor);
});

it('starts a panel on the middle half of the wall', () => {
  const { corners } = placeSurface(buildPanelLayer(), [farWall]);

  expectCorners(corners, [
    [-1, WALL_TOP_M, 0],
    [1, WALL_TOP_M, 0],
    [1, WALL_BOTTOM_M, 0],
    [-1, WALL_BOTTOM_M, 0],
  ]);
});

it('starts a floor below the skirting board, with its true length', () => {
  const { corners, heightM } = placeSurface(buildHardFinishLayer(), [farWall]);

  expectCorners(corners, [
    [-2, 0, 0],
    [2, 0, 0],
    [2, 0, Number(heightM)],
    [-2, 0, Number(heightM)],
  ]);
});

it('extends a floor to the bottom of the photo', () => {
  const { corners } = placeSurface(buildHardFinishLayer(), [farWall]);

  expect(Math.max(corners[2].y, corners[3].y)).toBeGreaterThan(0.95);
});

it('starts a ceiling at the top of the wall', () => {
  const { corners, heightM } = placeSurface(
    buildHardFinishLayer({ kind: 'ceiling' }),
    [farWall],
  );

  expectCorners(corners, [
    [-2, WALL_TOP_M, Number(heightM)],
    [2, WALL_TOP_M, Number(heightM)],
    [2, WALL_TOP_M, 0],
    [-2, WALL_TOP_M, 0],
  ]);
});

it('starts a second wall on the side that the camera faces', () => {
  const { corners } = placeSurface(buildWallLayer(), [farWall]);

  expectCorners(
    [corners[0], corners[3]],
    [
      [2, WALL_TOP_M, 0],
      [2, WALL_BOTTOM_M, 0],
    ],
  );
});

it('starts a third wall on the remaining side', () => {
  const rightWall = placeSurface(buildWallLayer(), [farWall]);

  const { corners } = placeSurface(buildWallLayer(), [farWall, rightWall]);

  expectCorners(
    [corners[1], corners[2]],
    [
      [-2, WALL_TOP_M, 0],
      [-2, WALL_BOTTOM_M, 0],
    ],
  );
});

it('starts the first wall on the far edge of the floor', () => {
  const floor = placeSurface(buildHardFinishLayer(), [farWall]);

  const { corners } = placeSurface(buildWallLayer(), [floor]);

  expectCorners(corners, [
    [-2, 2.5, 0],
    [2, 2.5, 0],
    [2, 0, 0],
    [-2, 0, 0],
  ]);
});

it('keeps the default corners of a floor that is outside the photo', () => {
  const floor = buildHardFinishLayer();
  const corners = createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 });

  expect(placeSurface(floor, [buildWallLayer({ corners })])).toBe(floor);
});

it('gives valid corners beside any wall', async () => {
  const layerArbitrary = fc.constantFrom(
    buildWallLayer(),
    buildPanelLayer(),
    buildHardFinishLayer(),
    buildHardFinishLayer({ kind: 'ceiling' }),
  );

  await fc.assert(
    fc.property(layerArbitrary, validQuadArbitrary, (layer, corners) =>
      isValidQuad(placeSurface(layer, [buildWallLayer({ corners })]).corners),
    ),
    PROPERTY_OPTIONS,
  );
});
