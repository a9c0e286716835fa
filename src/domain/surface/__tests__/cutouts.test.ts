import * as fc from 'fast-check';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { containsPoint } from '../../geometry';
import {
  addCutout,
  MAX_CUTOUT_COUNT,
  removeCutout,
  slideCutout,
} from '../cutouts';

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

it('moves a dragged cut-out with the finger', () => {
  const layer = addCutout(buildWallLayer());
  const [[start]] = layer.params.cutouts;

  const { params } = slideCutout(layer, 0, start, { x: 0.25, y: 0.3 });

  expect(params.cutouts[0][0]).toEqual({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0.3),
  });
});
