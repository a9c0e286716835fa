import { clamp, type Point } from '../../../domain/geometry';
import type { CurtainLayer } from '../../../domain/records';
import type { LayerContext } from '../../scene';
import { createWallToPhoto } from '../wallProjection';
import {
  estimateCameraPosition,
  type CameraPosition,
} from './estimateCameraPosition';
import { estimateGlass, type Glass } from './estimateGlass';
import { estimateRoomLight, type RoomLight } from './estimateRoomLight';
import { createWallSampler } from './photoSampling';

/** Beyond this angle the key light comes from the far side, which keeps the folds modelled. */
const OBLIQUE_VIEW_RAD = 0.2;
const OBLIQUE_KEY_LIGHT_SIDE = 0.85;
const MAX_VIEW_ANGLE_RAD = 1;
const SHADOW_SHIFT_M = 0.021;
const SHADOW_DROP_M = 0.035;
/** The distance from the cloth to the wall that takes its shadow. */
const WALL_GAP_M = 0.08;

export interface RoomAnalysis {
  camera: CameraPosition;
  light: RoomLight;
  glass: Glass;
  /** From -1, on the left, to 1, on the right. */
  keyLightSide: number;
  shadowOffsetM: Point;
}

/** Reads from the photo everything that lights a curtain at the layer's corners. */
export function analyzeRoom(
  layer: CurtainLayer,
  {
    smallPhotoPixels,
    photoSize,
    focalLengthPx,
  }: Pick<LayerContext, 'smallPhotoPixels' | 'photoSize' | 'focalLengthPx'>,
): RoomAnalysis {
  const sizeM = { width: Number(layer.widthM), height: Number(layer.heightM) };
  const sampleWall = createWallSampler(smallPhotoPixels, layer);
  const light = estimateRoomLight(smallPhotoPixels, sampleWall, sizeM);
  const camera = estimateCameraPosition(
    createWallToPhoto(layer, photoSize),
    photoSize,
    focalLengthPx,
    sizeM.height,
  );
  const viewAngleRad = clamp(
    Math.atan2(camera.x - sizeM.width / 2, camera.z),
    -MAX_VIEW_ANGLE_RAD,
    MAX_VIEW_ANGLE_RAD,
  );
  const brighterSide = light.isRightSideBrighter ? 1 : -1;
  const keyLightSide =
    Math.abs(viewAngleRad) > OBLIQUE_VIEW_RAD
      ? -OBLIQUE_KEY_LIGHT_SIDE * Math.sign(viewAngleRad)
      : brighterSide;

  return {
    camera,
    light,
    glass: estimateGlass(sampleWall, sizeM),
    keyLightSide,
    shadowOffsetM: {
      x: WALL_GAP_M * Math.tan(viewAngleRad) - SHADOW_SHIFT_M * keyLightSide,
      y: SHADOW_DROP_M,
    },
  };
}
