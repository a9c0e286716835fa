import { createRectangleQuad, type Quad } from '../geometry';
import { createBaseLayer, type BaseLayer } from '../layers';
import type {
  HardFinishLayer,
  PanelLayer,
  SurfaceLayer,
  WallLayer,
} from '../records';
import {
  DEFAULT_HARD_FINISH_PARAMS,
  DEFAULT_PANEL_PARAMS,
  DEFAULT_WALL_PARAMS,
  type HardFinishKind,
} from './defaults';

export type SurfaceOrientation = 'wall' | 'floor' | 'ceiling';

export const SURFACE_ORIENTATIONS: Record<
  SurfaceLayer['kind'],
  SurfaceOrientation
> = {
  wall: 'wall',
  panel: 'wall',
  featureWall: 'wall',
  floor: 'floor',
  tile: 'floor',
  ceiling: 'ceiling',
};

/** The far wall, floor and ceiling of one room, photographed level from the opposite wall. */
const STARTING_CORNERS: Record<SurfaceOrientation, Quad> = {
  wall: createRectangleQuad({ x: 0.2, y: 0.2, width: 0.6, height: 0.52 }),
  floor: [
    { x: 0.2, y: 0.72 },
    { x: 0.8, y: 0.72 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  ceiling: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0.8, y: 0.2 },
    { x: 0.2, y: 0.2 },
  ],
};

const STARTING_PANEL_CORNERS = createRectangleQuad({
  x: 0.3,
  y: 0.2,
  width: 0.4,
  height: 0.52,
});

function createSurfaceBase(
  kind: SurfaceLayer['kind'],
  name: string,
): BaseLayer {
  const corners =
    kind === 'panel'
      ? STARTING_PANEL_CORNERS
      : STARTING_CORNERS[SURFACE_ORIENTATIONS[kind]];
  return { ...createBaseLayer({ name, corners }), isMaskAutomatic: true };
}

export function createWallLayer(name: string): WallLayer {
  return {
    ...createSurfaceBase('wall', name),
    kind: 'wall',
    params: DEFAULT_WALL_PARAMS,
  };
}

export function createPanelLayer(name: string): PanelLayer {
  return {
    ...createSurfaceBase('panel', name),
    kind: 'panel',
    params: DEFAULT_PANEL_PARAMS,
  };
}

export function createHardFinishLayer(
  kind: HardFinishKind,
  name: string,
): HardFinishLayer {
  return {
    ...createSurfaceBase(kind, name),
    kind,
    params: DEFAULT_HARD_FINISH_PARAMS[kind],
  };
}
