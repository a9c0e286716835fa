import * as fc from 'fast-check';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { isValidPolygon, isValidQuad } from '../../geometry';
import {
  findWindowShape,
  setCurtainOutline,
  setWindowShape,
  WINDOW_SHAPES,
} from '../outline';
import { createCurtainProfile } from '../profile';

const OBLIQUE_CORNERS = [
  { x: 0.2, y: 0.1 },
  { x: 0.7, y: 0.3 },
  { x: 0.7, y: 0.7 },
  { x: 0.2, y: 0.9 },
];

const coordinateArbitrary = fc
  .integer({ min: -50, max: 200 })
  .map(percent => percent / 100);
const editArbitrary = fc.record({
  type: fc.constantFrom('move', 'add', 'remove'),
  index: fc.nat(),
  point: fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }),
});

function applyEdit(layer, { type, index, point }) {
  const points = [...layer.points];
  points.splice(
    index % points.length,
    type === 'add' ? 0 : 1,
    ...(type === 'remove' ? [] : [point]),
  );
  return setCurtainOutline(layer, points) ?? layer;
}

function assertAfterAnyEdits(assertLayer) {
  return fc.assert(
    fc.property(
      fc.constantFrom(...WINDOW_SHAPES),
      fc.array(editArbitrary, { minLength: 20, maxLength: 60 }),
      (shape, edits) => {
        const layer = setWindowShape(
          buildCurtainLayer({ corners: OBLIQUE_CORNERS }),
          shape,
        );
        assertLayer(edits.reduce(applyEdit, layer));
      },
    ),
    { seed: 6, numRuns: 200 },
  );
}

describe('any sequence of point edits', () => {
  it('leaves 3 to 8 points', async () => {
    await assertAfterAnyEdits(({ points }) => {
      expect(points.length).toBeGreaterThanOrEqual(3);
      expect(points.length).toBeLessThanOrEqual(8);
    });
  });

  it('leaves an outline that does not intersect itself', async () => {
    await assertAfterAnyEdits(layer =>
      expect(isValidPolygon(layer.points)).toBe(true),
    );
  });

  it('leaves valid corners', async () => {
    await assertAfterAnyEdits(layer =>
      expect(isValidQuad(layer.corners)).toBe(true),
    );
  });

  it('leaves a finite profile within the drop', async () => {
    await assertAfterAnyEdits(layer => {
      for (const { top, bottom } of createCurtainProfile(layer).knots) {
        expect(top).toBeGreaterThan(-1e-6);
        expect(bottom).toBeGreaterThanOrEqual(top);
        expect(bottom).toBeLessThan(2.7 + 1e-6);
      }
    });
  });
});

describe('setCurtainOutline', () => {
  it('extends the corners to a point that is dragged outside them', () => {
    const layer = buildCurtainLayer();
    const [topLeft, ...otherPoints] = layer.points;

    const { corners } = setCurtainOutline(layer, [
      topLeft,
      { x: 0.5, y: 0.05 },
      ...otherPoints,
    ]);

    expect(corners[0]).toEqual({
      x: expect.closeTo(0.2),
      y: expect.closeTo(0.05),
    });
  });

  it('refuses a ninth point', () => {
    const points = Array.from({ length: 9 }, (_point, index) => ({
      x: 0.5 + 0.3 * Math.cos((2 * Math.PI * index) / 9),
      y: 0.5 + 0.3 * Math.sin((2 * Math.PI * index) / 9),
    }));

    expect(setCurtainOutline(buildCurtainLayer(), points)).toBeNull();
  });
});

describe('findWindowShape', () => {
  it.each(WINDOW_SHAPES)('recognises %s in perspective', shape => {
    const layer = setWindowShape(
      buildCurtainLayer({ corners: OBLIQUE_CORNERS }),
      shape,
    );

    expect(findWindowShape(layer)).toBe(shape);
  });

  it('recognises no shape once a rectangle is in irregular mode', () => {
    const layer = buildCurtainLayer({ params: { isIrregular: true } });

    expect(findWindowShape(layer)).toBeUndefined();
  });
});
