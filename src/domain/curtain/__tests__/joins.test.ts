import Big from 'big.js';
import * as fc from 'fast-check';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { applyJoinPreset, findJoinPreset, JOIN_PRESETS } from '../joinPresets';
import {
  addVerticalBand,
  moveJoin,
  removeBand,
  resizeHorizontalBand,
  resizeVerticalBand,
  setBandFabric,
} from '../joins';

function buildJoinedLayer(preset) {
  const layer = buildCurtainLayer({
    params: { main: { productId: 'linen', finish: 'matte' } },
  });
  return applyJoinPreset(layer, preset, 'navy');
}

function getWidthShares(layer) {
  return layer.params.verticalBands.map(band => band.widthShare);
}

function applyEdit(layer, { type, index, share }) {
  const bandCount = layer.params.verticalBands.length;
  if (type === 'add' || bandCount === 0) {
    return addVerticalBand(layer, 'navy');
  }
  return type === 'remove'
    ? removeBand(layer, index % bandCount)
    : resizeVerticalBand(layer, index % bandCount, share);
}

it('keeps at most five positive shares that sum to exactly 1 under any edits', async () => {
  const editArbitrary = fc.record({
    type: fc.constantFrom('add', 'add', 'remove', 'resize'),
    index: fc.nat(),
    share: fc.integer({ min: -200, max: 1200 }).map(value => value / 1000),
  });

  await fc.assert(
    fc.property(
      fc.constantFrom(...JOIN_PRESETS),
      fc.array(editArbitrary, { minLength: 10 }),
      (preset, edits) => {
        const layer = [...edits, { type: 'add' }].reduce(
          applyEdit,
          buildJoinedLayer(preset),
        );

        const shares = getWidthShares(layer);
        expect(shares.length).toBeLessThanOrEqual(5);
        expect(Math.min(...shares)).toBeGreaterThan(0);
        expect(
          shares.reduce((sum, share) => sum.plus(share), Big(0)).toFixed(),
        ).toBe('1');
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});

it.each(JOIN_PRESETS)('recognises the %s preset', preset => {
  expect(findJoinPreset(buildJoinedLayer(preset).params)).toBe(preset);
});

it('moves a join without changing the other bands', () => {
  const layer = moveJoin(buildJoinedLayer('bothEdges'), 0, 0.3);

  expect(getWidthShares(layer)).toEqual(['0.30', '0.58', '0.12']);
});

it('stops a join before the next one', () => {
  const layer = moveJoin(buildJoinedLayer('bothEdges'), 0, 0.99);

  expect(getWidthShares(layer)).toEqual(['0.85', '0.03', '0.12']);
});

it('keeps a horizontal band shorter than the drop', () => {
  const layer = resizeHorizontalBand(buildJoinedLayer('hemBand'), 5);

  expect(layer.params.horizontalBand.heightM).toBe('2.16');
});

it('refuses a fourth fabric', () => {
  const layer = setBandFabric(buildJoinedLayer('stripes'), 2, 'check');

  expect(setBandFabric(layer, 4, 'velvet')).toBeNull();
});

it('replaces the third fabric when no other band uses it', () => {
  const layer = setBandFabric(buildJoinedLayer('stripes'), 2, 'check');

  const { verticalBands } = setBandFabric(layer, 2, 'velvet').params;

  expect(verticalBands[2].productId).toBe('velvet');
});

it('stores no product for a band in the main fabric', () => {
  const layer = setBandFabric(buildJoinedLayer('border'), 0, 'linen');

  expect(layer.params.verticalBands[0].productId).toBeNull();
});
