import {
  calculateBounds,
  clamp,
  subtractPoints,
  type Rectangle,
  type Size,
} from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';
import { calculateContainedWidth, toScreenPoint } from './viewport';

/** Half of a handle's touch target. */
const HANDLE_RADIUS_PT = 22;
/** The vertical margin includes the size label above the top edge. */
const HANDLE_MARGIN_PT = { x: 24, y: 40 };
/** The margin that stays visible around the design, in fractions of the photo. */
const DESIGN_MARGIN = 0.07;
const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the part of `visibleArea` in which a handle is whole. */
function getHandleArea(visibleArea: Rectangle): Rectangle {
  const marginX = Math.min(HANDLE_MARGIN_PT.x, visibleArea.width / 4);
  const marginY = Math.min(HANDLE_MARGIN_PT.y, visibleArea.height / 4);
  return {
    x: visibleArea.x + marginX,
    y: visibleArea.y + marginY,
    width: visibleArea.width - 2 * marginX,
    height: visibleArea.height - 2 * marginY,
  };
}

/** Returns the start of a photo axis that centres `focus` without leaving a gap at either end. */
function centerOnAxis(
  focus: number,
  photoLength: number,
  areaLength: number,
): number {
  const spareLength = areaLength - photoLength;
  return spareLength >= 0
    ? spareLength / 2
    : clamp(areaLength / 2 - focus * photoLength, spareLength, 0);
}

/** Returns photo bounds that fill as much of `visibleArea` as they can while showing `designPoints`. */
export function fitDesign(
  photoSize: Size,
  visibleArea: Rectangle,
  designPoints: readonly PhotoPoint[],
): Rectangle {
  const aspectRatio = photoSize.width / photoSize.height;
  const design =
    designPoints.length > 0 ? calculateBounds(designPoints) : WHOLE_PHOTO;
  const width = clamp(
    Math.min(
      visibleArea.width / (design.width + 2 * DESIGN_MARGIN),
      (visibleArea.height / (design.height + 2 * DESIGN_MARGIN)) * aspectRatio,
    ),
    calculateContainedWidth(photoSize, visibleArea),
    Math.max(visibleArea.width, visibleArea.height * aspectRatio),
  );
  const height = width / aspectRatio;
  return {
    x:
      visibleArea.x +
      centerOnAxis(design.x + design.width / 2, width, visibleArea.width),
    y:
      visibleArea.y +
      centerOnAxis(design.y + design.height / 2, height, visibleArea.height),
    width,
    height,
  };
}

interface FitInput {
  photoSize: Size;
  visibleArea: Rectangle;
  handlePoints: readonly PhotoPoint[];
  /** What fills `visibleArea`, unless that would hide a handle. */
  zoom: 'wholePhoto' | 'photoWidth' | 'layer';
}

/** Returns photo bounds that are as large and as centred as they can be with every handle visible. */
export function fitHandles({
  photoSize,
  visibleArea,
  handlePoints,
  zoom,
}: FitInput): Rectangle {
  const aspectRatio = photoSize.width / photoSize.height;
  const handleArea = getHandleArea(visibleArea);
  const handles = calculateBounds(handlePoints);
  const widthByZoom = {
    wholePhoto: calculateContainedWidth(photoSize, visibleArea),
    photoWidth: visibleArea.width,
    layer: fitDesign(photoSize, visibleArea, handlePoints).width,
  };
  const width = Math.min(
    widthByZoom[zoom],
    handleArea.width / handles.width,
    (handleArea.height / handles.height) * aspectRatio,
  );
  const height = width / aspectRatio;
  return {
    x: clamp(
      visibleArea.x + (visibleArea.width - width) / 2,
      handleArea.x - handles.x * width,
      handleArea.x + handleArea.width - (handles.x + handles.width) * width,
    ),
    y: clamp(
      visibleArea.y + (visibleArea.height - height) / 2,
      handleArea.y - handles.y * height,
      handleArea.y + handleArea.height - (handles.y + handles.height) * height,
    ),
    width,
    height,
  };
}

export function areHandlesVisible(
  handlePoints: readonly PhotoPoint[],
  photoBounds: Rectangle,
  visibleArea: Rectangle,
): boolean {
  return handlePoints.every(point => {
    const { x, y } = subtractPoints(
      toScreenPoint(point, photoBounds),
      visibleArea,
    );
    return (
      Math.min(x, y, visibleArea.width - x, visibleArea.height - y) >=
      HANDLE_RADIUS_PT
    );
  });
}
