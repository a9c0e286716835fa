import { copyMeasuredSizes, estimateLayerSize } from '..';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildSchemeData } from '../../../testing/factories/scheme';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { createRectangleQuad } from '../../geometry';
import { placeSurfaceInRoom } from '../../surface/placement';

/** Estimates a frontal layer that is twice as wide as it is high. */
function estimateWideLayer(overrides) {
  const corners = createRectangleQuad({
    x: 0.1,
    y: 0.1,
    width: 0.8,
    height: 0.4,
  });
  return estimateLayerSize(
    buildCurtainLayer({ corners, ...overrides }),
    buildSchemeData({ photoWidthPx: 1000, photoHeightPx: 1000 }),
  );
}

describe('estimateLayerSize', () => {
  it('derives the width from the height', () => {
    expect(
      estimateWideLayer({ heightM: '2.5', isWidthMeasured: false }).widthM,
    ).toBe('5.00');
  });

  it('derives the height from a measured width', () => {
    expect(
      estimateWideLayer({ widthM: '3', isHeightMeasured: false }).heightM,
    ).toBe('1.50');
  });

  it('keeps two measured sizes', () => {
    expect(estimateWideLayer({ widthM: '3', heightM: '2.7' })).toMatchObject({
      widthM: '3',
      heightM: '2.7',
    });
  });

  it('limits an estimate to 20 m', () => {
    expect(
      estimateWideLayer({ heightM: '15', isWidthMeasured: false }).widthM,
    ).toBe('20.00');
  });
});

describe('estimateLayerSize without a measured size', () => {
  const UNMEASURED = { isWidthMeasured: false, isHeightMeasured: false };

  it('scales a floor by a camera height of 1.35 m', () => {
    // The far edge is as wide as it is far below the horizon.
    const corners = [
      { x: 0.4, y: 0.7 },
      { x: 0.6, y: 0.7 },
      { x: 0.7, y: 0.9 },
      { x: 0.3, y: 0.9 },
    ];

    const { widthM } = estimateLayerSize(
      buildHardFinishLayer({ ...UNMEASURED, corners }),
      buildSchemeData({ photoWidthPx: 1000, photoHeightPx: 1000 }),
    );

    expect(widthM).toBe('1.35');
  });

  it.each(['floor', 'ceiling'])(
    'gives a %s the width of the wall that it meets',
    kind => {
      const scheme = buildSchemeData({
        layers: [buildWallLayer({ widthM: '5.19', heightM: '3' })],
        photoWidthPx: 1500,
        photoHeightPx: 1000,
      });
      const { corners } = placeSurfaceInRoom(
        buildHardFinishLayer({ kind }),
        scheme,
      );

      const { widthM } = estimateLayerSize(
        buildHardFinishLayer({ ...UNMEASURED, kind, corners }),
        scheme,
      );

      expect(Number(widthM)).toBeCloseTo(5.19, 1);
    },
  );

  it('keeps the height of tiles on a wall', () => {
    const { corners } = buildWallLayer();
    const tiles = buildHardFinishLayer({
      ...UNMEASURED,
      kind: 'tile',
      corners,
    });

    expect(estimateLayerSize(tiles, buildSchemeData()).heightM).toBe(
      tiles.heightM,
    );
  });
});

describe('copyMeasuredSizes', () => {
  const layer = buildCurtainLayer({ widthM: '3', heightM: '2.7' });
  const option = buildSchemeData({ layers: [layer] });

  it('does not replace a measured size with an estimate', () => {
    const source = {
      ...layer,
      widthM: '3.3',
      heightM: '2.10',
      isHeightMeasured: false,
    };

    expect(copyMeasuredSizes(source, option).layers[0]).toMatchObject({
      widthM: '3.3',
      heightM: '2.7',
    });
  });

  it('returns null when the option has the sizes already', () => {
    expect(copyMeasuredSizes(layer, option)).toBeNull();
  });

  it('returns null when the option lacks the layer', () => {
    expect(
      copyMeasuredSizes(buildCurtainLayer({ widthM: '4' }), option),
    ).toBeNull();
  });
});
