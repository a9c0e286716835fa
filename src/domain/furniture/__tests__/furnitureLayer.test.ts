import * as fc from 'fast-check';
import {
  buildFurnitureLayer,
  buildFurnitureSnapshot,
} from '../../../testing/factories/furnitureLayer';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  createNumberArbitrary,
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { calculateBounds, createRectangleQuad } from '../../geometry';
import { getPhotoSize } from '../../layers';
import {
  createFurnitureLayer,
  fitFurnitureToCutout,
  replaceFurnitureProduct,
} from '../furnitureLayer';
import { findOverlapStepCount } from '../layerOrder';

const PHOTO_SIZE = getPhotoSize(buildSchemeData());

function buildPiece(x, z = 0) {
  return buildFurnitureLayer({
    z,
    corners: createRectangleQuad({ x, y: 0.5, width: 0.4, height: 0.3 }),
  });
}

function calculateStartingBounds(productFields, layers) {
  return calculateBounds(
    createFurnitureLayer(
      buildFurnitureSnapshot(productFields),
      buildSchemeData({ layers }),
    ).corners,
  );
}

describe('createFurnitureLayer', () => {
  it('draws a piece half as large in front of a wall that measures twice as high', () => {
    const [lowRoomWidth, highRoomWidth] = ['2.5', '5'].map(
      heightM =>
        calculateStartingBounds({}, [buildWallLayer({ heightM })]).width,
    );

    expect(lowRoomWidth / highRoomWidth).toBeCloseTo(2);
  });

  it('stands furniture on the floor in front of the wall', () => {
    const wall = buildWallLayer();

    const { y, height } = calculateStartingBounds({}, [wall]);

    expect(y + height).toBeGreaterThan(wall.corners[2].y);
  });

  it('hangs a small accessory on the wall', () => {
    const wall = buildWallLayer();

    const { y, height } = calculateStartingBounds(
      { category: 'accessory', textureWidthM: '0.9' },
      [wall],
    );

    expect(y + height).toBeLessThan(wall.corners[2].y);
  });

  it('starts a piece of any size inside the photo, in front of any wall', async () => {
    const sizeArbitrary = createNumberArbitrary(0.01, 20).map(String);
    await fc.assert(
      fc.property(
        sizeArbitrary,
        sizeArbitrary,
        validQuadArbitrary,
        (textureWidthM, textureHeightM, corners) => {
          const { x, y, width, height } = calculateStartingBounds(
            { textureWidthM, textureHeightM },
            [buildWallLayer({ corners })],
          );

          expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(
            -1e-9,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('replaceFurnitureProduct', () => {
  const chair = buildFurnitureSnapshot({
    textureWidthM: '1',
    textureHeightM: '2',
  });

  it('keeps the scale and the base', () => {
    const { corners } = replaceFurnitureProduct(
      buildPiece(0.1),
      chair,
      PHOTO_SIZE,
    );

    expect([corners[0], corners[2]]).toEqual([
      { x: expect.closeTo(0.2), y: expect.closeTo(0.2) },
      { x: expect.closeTo(0.4), y: expect.closeTo(0.8) },
    ]);
  });

  it('drops the cut-out of the previous product', () => {
    const sofa = buildFurnitureLayer({ params: { cutoutKey: 'sofa.png' } });

    expect(
      replaceFurnitureProduct(sofa, chair, PHOTO_SIZE).params.cutoutKey,
    ).toBeNull();
  });
});

it('fits a box to a cut-out of any shape in one step', async () => {
  await fc.assert(
    fc.property(
      createNumberArbitrary(0.01, 100),
      validQuadArbitrary,
      (aspectRatio, corners) => {
        const fittedLayer = fitFurnitureToCutout(
          buildFurnitureLayer({ corners }),
          aspectRatio,
          PHOTO_SIZE,
        );

        expect(fitFurnitureToCutout(fittedLayer, aspectRatio, PHOTO_SIZE)).toBe(
          fittedLayer,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe('findOverlapStepCount', () => {
  const layers = [
    buildWallLayer(),
    buildPiece(0, 1),
    buildPiece(0.6, 2),
    buildPiece(0.1, 3),
  ];

  it('skips a piece that does not overlap', () => {
    expect(findOverlapStepCount(layers, layers[3], 'backward')).toBe(2);
  });

  it('does not send a piece behind a wall', () => {
    expect(findOverlapStepCount(layers, layers[1], 'backward')).toBe(0);
  });
});
