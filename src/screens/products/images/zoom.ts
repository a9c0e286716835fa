import { clamp, type Point, type Size } from '../../../domain/geometry';

const MAX_SCALE = 5;

/** A scale about the centre of a frame, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content by `offset`, as far as it still covers `frame`. */
export function panZoom(
  { scale, x, y }: Zoom,
  offset: Point,
  frame: Size,
): Zoom {
  'worklet';
  const maxX = ((scale - 1) * frame.width) / 2;
  const maxY = ((scale - 1) * frame.height) / 2;
  return {
    scale,
    x: clamp(x + offset.x, -maxX, maxX),
    y: clamp(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focus` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: growth * (zoom.x + frame.width / 2 - focus.x),
    y: growth * (zoom.y + frame.height / 2 - focus.y),
  };
  return panZoom({ ...zoom, scale }, offset, frame);
}
