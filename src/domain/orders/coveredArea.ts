import type { Point } from '../geometry';

type Polygon = readonly Point[];
type Edge = readonly [Point, Point];

interface Region {
  /** The region lies inside every one of these polygons. */
  inside: readonly Polygon[];
  /** The region lies outside every one of these polygons. */
  outside: readonly Polygon[];
}

function listEdges(polygon: Polygon): Edge[] {
  return polygon.map((point, index) => [
    point,
    polygon[(index + 1) % polygon.length],
  ]);
}

function findIntersectionY([a, b]: Edge, [c, d]: Edge): number | null {
  const determinant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const firstShare =
    ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / determinant;
  const secondShare =
    ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / determinant;
  const isOnBothEdges =
    firstShare > 0 && firstShare < 1 && secondShare > 0 && secondShare < 1;
  return isOnBothEdges ? a.y + firstShare * (b.y - a.y) : null;
}

/** The sorted y of every vertex and every edge intersection. */
function listSlabBoundaries(polygons: readonly Polygon[]): number[] {
  const edges = polygons.flatMap(listEdges);
  const boundaries = new Set(edges.map(([start]) => start.y));
  edges.forEach((edge, index) => {
    for (const otherEdge of edges.slice(index + 1)) {
      const y = findIntersectionY(edge, otherEdge);
      if (y !== null) {
        boundaries.add(y);
      }
    }
  });
  return [...boundaries].sort((first, second) => first - second);
}

/** The x of each point where the horizontal line at `y` crosses the polygon. */
function listCrossings(polygon: Polygon, y: number): number[] {
  return listEdges(polygon)
    .filter(([start, end]) => start.y < y !== end.y < y)
    .map(
      ([start, end]) =>
        start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
    );
}

function measureCoveredWidth({ inside, outside }: Region, y: number): number {
  const insideCrossings = inside.map(polygon => listCrossings(polygon, y));
  const outsideCrossings = outside.map(polygon => listCrossings(polygon, y));
  const boundaries = [...insideCrossings, ...outsideCrossings]
    .flat()
    .sort((first, second) => first - second);

  let width = 0;
  for (let index = 1; index < boundaries.length; index++) {
    const middleX = (boundaries[index - 1] + boundaries[index]) / 2;
    const containsMiddle = (crossings: number[]) =>
      crossings.filter(x => x < middleX).length % 2 === 1;
    if (
      insideCrossings.every(containsMiddle) &&
      !outsideCrossings.some(containsMiddle)
    ) {
      width += boundaries[index] - boundaries[index - 1];
    }
  }
  return width;
}

/**
 * Slab decomposition: between two consecutive boundaries the covered width is
 * linear in y, so its middle value is exact. Polygons may overlap freely.
 */
export function measureCoveredArea(region: Region): number {
  const boundaries = listSlabBoundaries([...region.inside, ...region.outside]);
  let area = 0;
  for (let index = 1; index < boundaries.length; index++) {
    const top = boundaries[index - 1];
    const bottom = boundaries[index];
    area += (bottom - top) * measureCoveredWidth(region, (top + bottom) / 2);
  }
  return area;
}
