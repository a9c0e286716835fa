import {
  calculateBounds,
  calculateCenter,
  calculatePolygonArea,
  containsPoint,
  createRectangleQuad,
  isValidQuad,
  mapQuad,
  projectOffPlanePoint,
  type Point,
  type Quad,
} from '../geometry';
import {
  estimateSharedFocalLength,
  getPhotoSize,
  getVisibleLayers,
  SKIRTING_HEIGHT_M,
  toSizeString,
  TYPICAL_WALL_HEIGHT_M,
} from '../layers';
import type { DecimalString, SchemeData, SurfaceLayer } from '../records';
import { projectPlaneFraction } from './plane';

const MAX_ROOM_DEPTH_M = 8;
const DEPTH_STEP_M = 0.1;
/** In fractions of the photo. Corners beyond it would shrink the view that shows every handle. */
const HANDLE_AREA = createRectangleQuad({
  x: -0.25,
  y: -0.25,
  width: 1.5,
  height: 1.5,
});
/** In fractions of the wall. */
const PANEL_AREA = createRectangleQuad({
  x: 0.25,
  y: 0,
  width: 0.5,
  height: 1,
});

interface Placement {
  corners: Quad;
  heightM: DecimalString;
}

/** A rectangle that is perpendicular to a layer's plane, and extends from it on the camera's side. */
interface Extrusion {
  /** The edge that lies on the plane, in fractions of it, and clockwise around the rectangle. */
  edge: [Point, Point];
  /** The index of that edge in the rectangle: 0 is its top, 1 its right, 2 its bottom and 3 its left. */
  edgeIndex: number;
  maxDepthM?: number;
}

const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = createRectangleQuad({
  x: 0,
  y: 0,
  width: 1,
  height: 1,
});
const TOP_EXTRUSION: Extrusion = { edge: [TOP_RIGHT, TOP_LEFT], edgeIndex: 2 };
const SIDE_EXTRUSIONS: Extrusion[] = [
  { edge: [TOP_LEFT, BOTTOM_LEFT], edgeIndex: 1 },
  { edge: [BOTTOM_RIGHT, TOP_RIGHT], edgeIndex: 3 },
];

function sortByLargestArea<Item extends { corners: Quad }>(
  items: Item[],
): Item[] {
  return [...items].sort(
    (first, second) =>
      calculatePolygonArea(second.corners) -
      calculatePolygonArea(first.corners),
  );
}

/** Returns the visible layers of `kinds`, largest first. */
function listSurfaces(
  scheme: SchemeData,
  kinds: SurfaceLayer['kind'][],
): SurfaceLayer[] {
  return sortByLargestArea(
    getVisibleLayers(scheme.layers).filter((layer): layer is SurfaceLayer =>
      kinds.some(kind => kind === layer.kind),
    ),
  );
}

function isBeyondPhoto(points: Point[]): boolean {
  const { x, y, width, height } = calculateBounds(points);
  return x >= 1 || y >= 1 || x + width <= 0 || y + height <= 0;
}

/** Deepens the rectangle until its free edge leaves the photo. Returns null when the photo cannot show it. */
function extrudeEdge(
  layer: SurfaceLayer,
  { edge, edgeIndex, maxDepthM = MAX_ROOM_DEPTH_M }: Extrusion,
  scheme: SchemeData,
): { corners: Quad; depthM: DecimalString } | null {
  const photoSize = getPhotoSize(scheme);
  const focalLengthPx = estimateSharedFocalLength(scheme.layers, photoSize);

  function projectEdge(distanceM: number): Point[] {
    const distance = distanceM / Number(layer.heightM);
    return edge.flatMap(
      point =>
        projectOffPlanePoint(
          { ...point, distance },
          layer.corners,
          photoSize,
          focalLengthPx,
        ) ?? [],
    );
  }

  const fixedEdge = projectEdge(0);
  let result = null;
  for (let step = 1; step * DEPTH_STEP_M <= maxDepthM; step++) {
    const depthM = step * DEPTH_STEP_M;
    const freeEdge = projectEdge(depthM)
      .filter(point => containsPoint(HANDLE_AREA, point))
      .reverse();
    const points = [...fixedEdge, ...freeEdge];
    if (points.length < 4) {
      break;
    }
    const corners = mapQuad(
      points as Quad,
      (_point, index) => points[(index + 4 - edgeIndex) % 4],
    );
    if (isValidQuad(corners)) {
      result = { corners, depthM: toSizeString(depthM) };
    }
    if (isBeyondPhoto(freeEdge)) {
      break;
    }
  }
  return result;
}

/** For a surface whose height or length is the depth of the extrusion. */
function placeByDepth(
  layer: SurfaceLayer,
  extrusion: Extrusion,
  scheme: SchemeData,
): Placement | null {
  const result = extrudeEdge(layer, extrusion, scheme);
  return result && { corners: result.corners, heightM: result.depthM };
}

function placeFloor(wall: SurfaceLayer, scheme: SchemeData): Placement | null {
  const y = 1 + SKIRTING_HEIGHT_M / Number(wall.heightM);
  return placeByDepth(
    wall,
    {
      edge: [
        { x: 0, y },
        { x: 1, y },
      ],
      edgeIndex: 0,
    },
    scheme,
  );
}

/** Chooses the largest uncovered wall that adjoins one of `walls`. */
function placeAdjoiningWall(
  walls: SurfaceLayer[],
  scheme: SchemeData,
): Placement | null {
  const placements = walls
    .flatMap(wall =>
      SIDE_EXTRUSIONS.flatMap(
        extrusion => extrudeEdge(wall, extrusion, scheme) ?? [],
      ).map(({ corners }) => ({ corners, heightM: wall.heightM })),
    )
    .filter(({ corners }) =>
      walls.every(
        wall => !containsPoint(wall.corners, calculateCenter(corners)),
      ),
    );
  return sortByLargestArea(placements)[0] ?? null;
}

function findPlacement(
  kind: SurfaceLayer['kind'],
  scheme: SchemeData,
): Placement | null {
  const walls = listSurfaces(scheme, ['wall', 'featureWall']);
  const [wall] = walls;
  if (!wall) {
    const [floor] = listSurfaces(scheme, ['floor']);
    return floor && (kind === 'wall' || kind === 'featureWall')
      ? placeByDepth(
          floor,
          { ...TOP_EXTRUSION, maxDepthM: TYPICAL_WALL_HEIGHT_M },
          scheme,
        )
      : null;
  }
  switch (kind) {
    case 'wall':
    case 'featureWall':
      return placeAdjoiningWall(walls, scheme);
    case 'panel':
      return {
        corners: mapQuad(PANEL_AREA, point =>
          projectPlaneFraction(wall, point),
        ),
        heightM: wall.heightM,
      };
    case 'floor':
    case 'tile':
      return placeFloor(wall, scheme);
    case 'ceiling':
      return placeByDepth(wall, TOP_EXTRUSION, scheme);
  }
}

/**
 * Moves a new surface to where the scheme's walls, or its floor, show it to be, at their scale. It
 * keeps its default corners when the scheme has neither.
 */
export function placeSurfaceInRoom<L extends SurfaceLayer>(
  layer: L,
  scheme: SchemeData,
): L {
  const placement = findPlacement(layer.kind, scheme);
  return placement && isValidQuad(placement.corners)
    ? { ...layer, ...placement, points: [...placement.corners] }
    : layer;
}
