import * as fc from 'fast-check';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { containsPoint } from '../../geometry';
import { addCutout, MAX_CUTOUT_COUNT, removeCutout } from '../cutouts';

function addCutouts(layer, cutoutCount) {
  return Array.from({ length: cutoutCount }).reduce(addCutout, layer);
}

it('starts each cut-out inside the wall, in any perspective', async () => {
  await fc.assert(
    fc.property(validQuadArbitrary, corners =>
      addCutouts(buildWallLayer({ corners }), 3)
        .params.cutouts.flat()
        .every(point => containsPoint(corners, point)),
    ),
    PROPERTY_OPTIONS,
  );
});

it('adds no cut-out beyond the limit', () => {
  expect(
    addCutouts(buildWallLayer(), MAX_CUTOUT_COUNT + 1).params.cutouts,
  ).toHaveLength(MAX_CUTOUT_COUNT);
});

it('removes only the given cut-out', () => {
  const layer = addCutouts(buildWallLayer(), 2);

  expect(removeCutout(layer, 0).params.cutouts).toEqual([
    layer.params.cutouts[1],
  ]);
});
