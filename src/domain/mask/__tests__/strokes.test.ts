import * as fc from 'fast-check';
import { buildFurnitureLayer } from '../../../testing/factories/furnitureLayer';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  photoPointArbitrary,
  PROPERTY_OPTIONS,
} from '../../../testing/geometryArbitraries';
import { areStrokesWithinLimits, compactStroke } from '../strokes';

function buildStrokes(strokeCount, pointCount) {
  const points = Array(pointCount).fill({ x: 0.1234, y: 0.5678 });
  return Array(strokeCount).fill({ tool: 'brush', points, radius: 0.01 });
}

describe('compactStroke', () => {
  it('keeps only the ends and the corner of two straight runs', () => {
    const steps = Array.from({ length: 51 }, (_value, index) => index / 100);
    const points = [
      ...steps.map(x => ({ x, y: 0 })),
      ...steps.map(y => ({ x: 0.5, y })),
    ];

    expect(
      compactStroke({ tool: 'brush', points, radius: 0.02 }).points,
    ).toEqual([
      { x: 0, y: 0 },
      { x: 0.5, y: 0 },
      { x: 0.5, y: 0.5 },
    ]);
  });

  it('rounds the coordinates and the radius', () => {
    const stroke = compactStroke({
      tool: 'brush',
      points: [{ x: 1 / 3, y: 2 / 3 }],
      radius: 1 / 30,
    });

    expect(stroke).toEqual({
      tool: 'brush',
      points: [{ x: 0.3333, y: 0.6667 }],
      radius: 0.0333,
    });
  });

  it('fits any scribble into the 200 points that the server accepts', async () => {
    await fc.assert(
      fc.property(
        fc.array(photoPointArbitrary, { minLength: 201, maxLength: 300 }),
        points => {
          expect(
            compactStroke({ tool: 'polygon', points, radius: 0 }).points.length,
          ).toBeLessThanOrEqual(200);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 5 },
    );
  });
});

describe('areStrokesWithinLimits', () => {
  it('accepts 500 short strokes', () => {
    expect(
      areStrokesWithinLimits([
        buildWallLayer({ maskStrokes: buildStrokes(500, 8) }),
      ]),
    ).toBe(true);
  });

  it('refuses a 501st stroke on a layer', () => {
    expect(
      areStrokesWithinLimits([
        buildWallLayer({ maskStrokes: buildStrokes(501, 1) }),
      ]),
    ).toBe(false);
  });

  it('sums the size of masks and cut-outs over the scheme', () => {
    const strokes = buildStrokes(15, 200);
    const wall = buildWallLayer({ maskStrokes: strokes });
    const sofa = buildFurnitureLayer({ params: { cutoutStrokes: strokes } });

    expect([[wall], [sofa], [wall, sofa]].map(areStrokesWithinLimits)).toEqual([
      true,
      true,
      false,
    ]);
  });
});
