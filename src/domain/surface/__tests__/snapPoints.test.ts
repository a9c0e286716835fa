import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { listSurfaceSnapPoints } from '../snapPoints';

const wall = buildWallLayer();

it('snaps a panel to the corners of a wall', () => {
  expect(listSurfaceSnapPoints(buildPanelLayer(), [wall])).toEqual(
    wall.corners,
  );
});

it.each([
  ['floor', buildHardFinishLayer()],
  ['curtain', buildCurtainLayer()],
])('does not snap a wall to a %s', (_kind, otherLayer) => {
  expect(listSurfaceSnapPoints(wall, [otherLayer])).toEqual([]);
});
