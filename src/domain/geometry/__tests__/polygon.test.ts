import * as fc from 'fast-check';
import {
  calculatePolygonArea,
  containsPoint,
  createRectangleQuad,
  isValidQuad,
  moveVertex,
  removeVertex,
  splitEdge,
} from '..';
import {
  photoPointArbitrary,
  PROPERTY_OPTIONS,
} from '../../../testing/geometryArbitraries';

const SQUARE = createRectangleQuad({ x: 0.2, y: 0.2, width: 0.6, height: 0.6 });
const NOTCHED_SQUARE = [SQUARE[0], { x: 0.5, y: 0.5 }, ...SQUARE.slice(1)];

/** Solves for the intersection of each pair of edges, independently of the code under test. */
function hasCrossingEdges(polygon) {
  const edges = polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return { ...start, dx: end.x - start.x, dy: end.y - start.y };
  });
  return edges.some(first =>
    edges.some(second => {
      const determinant = first.dx * second.dy - first.dy * second.dx;
      const fractions = [second, first].map(
        ({ dx, dy }) =>
          ((second.x - first.x) * dy - (second.y - first.y) * dx) / determinant,
      );
      return (
        Math.abs(determinant) > 1e-9 &&
        fractions.every(fraction => fraction > 1e-6 && fraction < 1 - 1e-6)
      );
    }),
  );
}

describe('isValidQuad', () => {
  it('accepts a corner outside the photo', () => {
    expect(
      isValidQuad([{ x: -0.3, y: -0.2 }, SQUARE[1], SQUARE[2], SQUARE[3]]),
    ).toBe(true);
  });

  it.each([
    ['crosses the opposite edge', { x: 0.95, y: 0.5 }],
    ['makes the quad concave', { x: 0.6, y: 0.6 }],
    ['lies on the diagonal', { x: 0.5, y: 0.5 }],
    ['lies on its neighbour', { x: 0.8, y: 0.2 }],
    ['is not a number', { x: NaN, y: 0.2 }],
  ])('rejects a corner that %s', (_description, corner) => {
    expect(isValidQuad([corner, SQUARE[1], SQUARE[2], SQUARE[3]])).toBe(false);
  });
});

describe('a concave polygon', () => {
  it('excludes its notch from its area', () => {
    expect(calculatePolygonArea(NOTCHED_SQUARE)).toBeCloseTo(0.27);
  });

  it('contains a point beside its notch but not one in it', () => {
    expect(containsPoint(NOTCHED_SQUARE, { x: 0.25, y: 0.4 })).toBe(true);
    expect(containsPoint(NOTCHED_SQUARE, { x: 0.5, y: 0.4 })).toBe(false);
  });
});

describe('outline edits', () => {
  it('adds a point at the middle of an edge', () => {
    expect(splitEdge(SQUARE, 3)).toEqual([
      ...SQUARE,
      { x: 0.2, y: expect.closeTo(0.5) },
    ]);
  });

  it('refuses to remove a point of a triangle', () => {
    expect(removeVertex(SQUARE.slice(1), 0)).toBeNull();
  });

  it('never gives crossing edges or fewer than three points', async () => {
    const editArbitrary = fc.tuple(
      fc.constantFrom(moveVertex, moveVertex, splitEdge, removeVertex),
      fc.nat(),
      photoPointArbitrary,
    );

    await fc.assert(
      fc.property(fc.array(editArbitrary, { minLength: 30 }), edits => {
        const outline = edits.reduce(
          (polygon, [applyEdit, index, point]) =>
            applyEdit(polygon, index % polygon.length, point) ?? polygon,
          SQUARE,
        );

        expect(outline.length).toBeGreaterThanOrEqual(3);
        expect(hasCrossingEdges(outline)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
