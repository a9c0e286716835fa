import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import { getLuminance, type LinearColor } from '../../linearColor';
import type { BoundaryPoint } from './boundary';
import {
  measureBoundaryContrast,
  type BoundaryContrast,
  type ContrastSource,
} from './boundaryContrast';

/** A surface next to the old one that is white in most rooms. */
export interface WhiteReference {
  /**
   * - `corner`: the ceiling or a wall that meets a wall or a ceiling.
   * - `samePaint`: a corner, or the rest of the surface, that matches the old colour.
   * - `skirting`: the skirting board below a wall.
   * - `floorEdge`: the skirting board or the wall above a floor.
   */
  kind: 'corner' | 'samePaint' | 'skirting' | 'floorEdge';
  /** Its colour divided by the old surface's colour beside it. */
  ratio: LinearColor;
}

/** Clears a cornice's shadow and a corner that is dragged a little out. */
const CORNER_OFFSET_PX = 10;
/** A skirting board of 10 cm is about 8 pixels high. */
const SKIRTING_OFFSETS_PX = [3, 5];
const BEYOND_SKIRTING_OFFSET_PX = 16;
/** A board shares the wall's shadows, so its contrast is steady along the wall. Furniture's is not. */
const MAX_SKIRTING_SPREAD = 1.5;
/** Both are the largest log difference of a channel. */
const MIN_SKIRTING_TO_FLOOR_DIFFERENCE = 0.3;
const MAX_SAME_PAINT_DIFFERENCE = 0.1;
/** The vertical component of the normal from which an edge is a top or bottom edge. */
const MIN_VERTICAL_NORMAL = 0.5;

function isOnTopEdge({ normal }: BoundaryPoint): boolean {
  return normal.y < -MIN_VERTICAL_NORMAL;
}

function isOnBottomEdge({ normal }: BoundaryPoint): boolean {
  return normal.y > MIN_VERTICAL_NORMAL;
}

function getLogDifference(first: LinearColor, second: LinearColor): number {
  return Math.max(
    ...first.map((value, channel) =>
      Math.abs(Math.log(value / second[channel])),
    ),
  );
}

function isSamePaint(ratio: LinearColor): boolean {
  return getLogDifference(ratio, [1, 1, 1]) <= MAX_SAME_PAINT_DIFFERENCE;
}

/** Returns the contrast at each offset that is in view, lightest first. */
function measureContrasts(
  source: ContrastSource,
  boundary: BoundaryPoint[],
  offsetsPx: number[],
): BoundaryContrast[] {
  return offsetsPx
    .flatMap(
      offsetPx => measureBoundaryContrast(source, boundary, offsetPx) ?? [],
    )
    .sort(
      (first, second) => getLuminance(second.ratio) - getLuminance(first.ratio),
    );
}

function findCorner(
  source: ContrastSource,
  boundary: BoundaryPoint[],
): WhiteReference | null {
  const contrast = measureBoundaryContrast(source, boundary, CORNER_OFFSET_PX);
  if (!contrast) {
    return null;
  }
  const { ratio } = contrast;
  return { kind: isSamePaint(ratio) ? 'samePaint' : 'corner', ratio };
}

function findSkirting(
  source: ContrastSource,
  boundary: BoundaryPoint[],
): WhiteReference | null {
  const board = measureContrasts(source, boundary, SKIRTING_OFFSETS_PX).find(
    ({ spread }) => spread <= MAX_SKIRTING_SPREAD,
  );
  if (!board) {
    return null;
  }
  // A board is a narrow strip. A colour that continues downward is the floor, a bed or more wall.
  const floor = measureBoundaryContrast(
    source,
    boundary,
    BEYOND_SKIRTING_OFFSET_PX,
  );
  const continuesDownward =
    floor !== null &&
    getLogDifference(board.ratio, floor.ratio) <
      MIN_SKIRTING_TO_FLOOR_DIFFERENCE;
  return continuesDownward ? null : { kind: 'skirting', ratio: board.ratio };
}

function findFloorEdge(
  source: ContrastSource,
  boundary: BoundaryPoint[],
): WhiteReference | null {
  const [lightest] = measureContrasts(source, boundary, [
    ...SKIRTING_OFFSETS_PX,
    BEYOND_SKIRTING_OFFSET_PX,
  ]);
  return lightest && !isSamePaint(lightest.ratio)
    ? { kind: 'floorEdge', ratio: lightest.ratio }
    : null;
}

/** Returns the references around the surface, least accurate first. */
export function findWhiteReferences(
  source: ContrastSource,
  boundary: BoundaryPoint[],
  orientation: SurfaceOrientation,
): WhiteReference[] {
  const upperBoundary = boundary.filter(point => !isOnBottomEdge(point));

  function findCandidates(): (WhiteReference | null)[] {
    switch (orientation) {
      case 'wall':
        return [
          // Side walls often share the old paint, so they count only when no ceiling is in view.
          findCorner(source, boundary.filter(isOnTopEdge)) ??
            findCorner(source, upperBoundary),
          findSkirting(source, boundary.filter(isOnBottomEdge)),
        ];
      case 'floor':
        return [findFloorEdge(source, upperBoundary)];
      case 'ceiling':
        return [findCorner(source, boundary)];
    }
  }

  return findCandidates().flatMap(reference => reference ?? []);
}
