import {
  MipmapMode,
  processUniforms,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import {
  createHomography,
  invertHomography,
  multiplyHomographies,
  toColumnMajor,
  toPixelQuad,
  type Homography,
  type Size,
} from '../../../domain/geometry';
import type { SurfaceLayer } from '../../../domain/records';
import { getPlaneSize } from '../../../domain/surface/plane';
import { getImageSize } from '../../scene';
import { createImageShader } from '../../shaderPass';
import type { Material } from '../material/loadMaterial';
import type { Region } from './region';

export interface PreparedRegion extends Pick<Region, 'getPlacement'> {
  effect: SkRuntimeEffect;
  material: Material;
}

export interface PatternView {
  /** The size that the layer's corners are fractions of. */
  canvasSize: Size;
  outputScale: number;
  /** From -1, for light from the left, to 1. */
  lightSide: number;
}

function createCanvasToPlane(
  layer: SurfaceLayer,
  canvasSize: Size,
): Homography {
  'worklet';
  const { width, height } = getPlaneSize(layer);
  return multiplyHomographies(
    [width, 0, 0, 0, height, 0, 0, 0, 1],
    invertHomography(createHomography(toPixelQuad(layer.corners, canvasSize))),
  );
}

/** Returns the region's pattern in perspective. The caller disposes it. */
export function createRegionShader(
  { effect, material, getPlacement }: PreparedRegion,
  liveLayer: SurfaceLayer,
  { canvasSize, outputScale, lightSide }: PatternView,
): SkShader {
  'worklet';
  const { atlas, sizeM } = material;
  const placement = getPlacement(liveLayer, material);
  const uniforms = processUniforms(effect, {
    ...placement.uniforms,
    boundsM: placement.boundsM,
    planeToPattern: toColumnMajor(placement.planeToPattern),
    canvasToPlane: toColumnMajor(createCanvasToPlane(liveLayer, canvasSize)),
    outputPixelSize: 1 / outputScale,
    lightSide,
    tileSizePx: material.tileSizePx,
    textureSizeM: [sizeM.width, sizeM.height],
    hasVerticalGrain: Number(material.hasVerticalGrain),
  });
  const atlasShader = createImageShader(
    atlas,
    getImageSize(atlas),
    MipmapMode.None,
  );
  const shader = effect.makeShaderWithChildren(uniforms, [atlasShader]);
  atlasShader.dispose();
  return shader;
}
