import { copyMeasuredSizes, estimateLayerSize } from '..';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { createRectangleQuad } from '../../geometry';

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
    { width: 1000, height: 1000 },
    900,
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
