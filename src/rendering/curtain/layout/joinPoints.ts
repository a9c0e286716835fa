import {
  getJoinShares,
  moveJoin,
  resizeHorizontalBand,
} from '../../../domain/curtain/joins';
import { calculateTop } from '../../../domain/curtain/profile';
import { projectPoint, type Point } from '../../../domain/geometry';
import { toPlanePoint } from '../../../domain/layers';
import type { CurtainLayer, PhotoPoint } from '../../../domain/records';
import { createWallToPhoto } from '../wallProjection';
import { layOutCurtain } from './layOutCurtain';

// Shares of the drop. The points are staggered, so that both sides of a narrow band can be dragged.
const FIRST_POINT_SHARE = 0.16;
const POINT_STAGGER_SHARE = 0.15;

/** The first panel or the blind, in metres. `top` and `hem` are taken at its centre. */
interface PanelExtent {
  leadingX: number;
  /** Negative when the outer edge is left of the leading edge. */
  span: number;
  top: number;
  hem: number;
}

function measureFirstPanel(layer: CurtainLayer): PanelExtent {
  'worklet';
  const { profile, main } = layOutCurtain(layer, 0);
  const { leadingXM, outerXM, geometry } = main[0];
  return {
    leadingX: leadingXM,
    span: outerXM - leadingXM,
    top: calculateTop(profile, (leadingXM + outerXM) / 2),
    hem: profile.heightM + geometry.hemOffsetM,
  };
}

function toPhotoFractions(layer: CurtainLayer, pointM: Point): PhotoPoint {
  'worklet';
  return projectPoint(
    createWallToPhoto(layer, { width: 1, height: 1 }),
    pointM,
  );
}

export function getVerticalJoinPoint(
  layer: CurtainLayer,
  joinIndex: number,
): PhotoPoint {
  'worklet';
  const { leadingX, span, top, hem } = measureFirstPanel(layer);
  const dropShare = FIRST_POINT_SHARE + joinIndex * POINT_STAGGER_SHARE;
  return toPhotoFractions(layer, {
    x: leadingX + span * (getJoinShares(layer.params)[joinIndex] ?? 1),
    y: top + dropShare * (hem - top),
  });
}

export function moveVerticalJoinTo(
  layer: CurtainLayer,
  joinIndex: number,
  point: PhotoPoint,
): CurtainLayer {
  'worklet';
  const { leadingX, span } = measureFirstPanel(layer);
  const share = (toPlanePoint(layer, point).x - leadingX) / span;
  return moveJoin(layer, joinIndex, share);
}

export function getHorizontalJoinPoint(layer: CurtainLayer): PhotoPoint {
  'worklet';
  const { leadingX, span, top, hem } = measureFirstPanel(layer);
  const band = layer.params.horizontalBand;
  const heightM = Number(band?.heightM ?? 0);
  return toPhotoFractions(layer, {
    x: leadingX + span / 2,
    y: band?.edge === 'top' ? top + heightM : hem - heightM,
  });
}

export function moveHorizontalJoinTo(
  layer: CurtainLayer,
  point: PhotoPoint,
): CurtainLayer {
  'worklet';
  const { top, hem } = measureFirstPanel(layer);
  const { y } = toPlanePoint(layer, point);
  const isTopBand = layer.params.horizontalBand?.edge === 'top';
  return resizeHorizontalBand(layer, isTopBand ? y - top : hem - y);
}
