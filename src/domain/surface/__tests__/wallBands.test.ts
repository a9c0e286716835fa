import Big from 'big.js';
import * as fc from 'fast-check';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  photoPointArbitrary,
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { projectPlaneFraction } from '../plane';
import {
  addBand,
  getJoinPoint,
  MAX_BAND_COUNT,
  moveJoin,
  removeBand,
} from '../wallBands';

const buildBands = (...shares) => shares.map(share => ({ share }));
const getShares = bands => bands.map(band => band.share);

it('makes all bands equal when one is added', () => {
  expect(getShares(addBand(buildBands('0.9', '0.1')))).toEqual([
    '0.333',
    '0.334',
    '0.333',
  ]);
});

it('gives a third band the product of the first', () => {
  const bands = [
    { productId: 'first', share: '0.5' },
    { productId: 'second', share: '0.5' },
  ];

  expect(addBand(bands)[2].productId).toBe('first');
});

it.each([
  [0, ['0.5', '0.5']],
  [2, ['0.2', '0.8']],
])(
  'gives the share of removed band %i to its neighbour',
  (bandIndex, expected) => {
    expect(
      getShares(removeBand(buildBands('0.2', '0.3', '0.5'), bandIndex)),
    ).toEqual(expected);
  },
);

it.each([
  ['vertical', ['0.2', '0.5', '0.3']],
  ['horizontal', ['0.2', '0.2', '0.6']],
])('moves a %s join between its two bands only', (bandDirection, expected) => {
  const layer = buildWallLayer({
    params: { bandDirection, bands: buildBands('0.2', '0.3', '0.5') },
  });

  const moved = moveJoin(
    layer,
    1,
    projectPlaneFraction(layer, { x: 0.7, y: 0.4 }),
  );

  expect(getShares(moved.params.bands)).toEqual(expected);
});

it('does not move a join that is dragged to its own position, in any perspective', async () => {
  await fc.assert(
    fc.property(validQuadArbitrary, corners => {
      const layer = buildWallLayer({
        corners,
        params: { bands: buildBands('0.35', '0.65') },
      });

      expect(moveJoin(layer, 0, getJoinPoint(layer, 0, 0.4))).toEqual(layer);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps visible shares that sum to exactly 1 through any edits', async () => {
  function applyEdit(bands, { type, index, point }) {
    if (type === 'add' || bands.length === 1) {
      return bands.length < MAX_BAND_COUNT ? addBand(bands) : bands;
    }
    return type === 'remove'
      ? removeBand(bands, index % bands.length)
      : moveJoin(
          buildWallLayer({ params: { bands } }),
          index % (bands.length - 1),
          point,
        ).params.bands;
  }
  const editArbitrary = fc.record({
    type: fc.constantFrom('add', 'remove', 'move'),
    index: fc.nat(20),
    point: photoPointArbitrary,
  });

  await fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const shares = getShares(edits.reduce(applyEdit, buildBands('1')));

      expect(
        shares.reduce((sum, share) => sum.plus(share), Big(0)).toString(),
      ).toBe('1');
      expect(Math.min(...shares.map(Number))).toBeGreaterThanOrEqual(0.04);
    }),
    PROPERTY_OPTIONS,
  );
});
