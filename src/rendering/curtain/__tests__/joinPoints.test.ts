import { applyJoinPreset } from '../../../domain/curtain/joinPresets';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  getHorizontalJoinPoint,
  getVerticalJoinPoint,
  moveHorizontalJoinTo,
  moveVerticalJoinTo,
} from '../layout/joinPoints';

const layer = applyJoinPreset(buildCurtainLayer(), 'borderAndHem', null);

it('puts a vertical join under the dragged point', () => {
  const movedLayer = moveVerticalJoinTo(layer, 0, { x: 0.3, y: 0.5 });

  expect(getVerticalJoinPoint(movedLayer, 0).x).toBeCloseTo(0.3);
});

it('puts the horizontal join under the dragged point', () => {
  const movedLayer = moveHorizontalJoinTo(layer, { x: 0.3, y: 0.6 });

  expect(getHorizontalJoinPoint(movedLayer).y).toBeCloseTo(0.6);
});
