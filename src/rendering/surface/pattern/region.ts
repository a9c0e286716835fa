import {
  MipmapMode,
  processUniforms,
  type SkRuntimeEffect,
  type SkShader,
  type Uniforms,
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
import { findSnapshot } from '../../../domain/layers';
import type { SurfaceLayer } from '../../../domain/records';
import { getPlaneSize } from '../../../domain/surface/plane';
import { getImageSize, getRuntimeEffect } from '../../scene';
import {
  loadMaterial,
  type Material,
  type MaterialContext,
} from '../material/loadMaterial';
import type { NeutralTextureName } from '../material/neutralTextures';
import { createImageShader } from '../shaderPass';

/** Left, top, right and bottom, in metres from the plane's top left corner. */
export type PlaneBounds = [number, number, number, number];

/** An outline may extend beyond the plane's corners. */
export const UNBOUNDED_M = 10_000;
export const WHOLE_PLANE: PlaneBounds = [
  -UNBOUNDED_M,
  -UNBOUNDED_M,
  UNBOUNDED_M,
  UNBOUNDED_M,
];

interface RegionPlacement {
  boundsM: PlaneBounds;
  planeToPattern: Homography;
  /** The uniforms that the region's pattern declares. */
  uniforms: Uniforms;
}

/** A part of a surface with one pattern and one product. A later region covers an earlier one. */
export interface Region<L extends SurfaceLayer = SurfaceLayer> {
  /** A result of `createPatternShader`. */
  shaderSource: string;
  productId?: string | null;
  neutralTexture: NeutralTextureName;
  /** A worklet. */
  getPlacement(liveLayer: L, material: Material): RegionPlacement;
}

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

export function prepareRegions(
  layer: SurfaceLayer,
  regions: Region[],
  context: MaterialContext,
): Promise<PreparedRegion[]> {
  return Promise.all(
    regions.map(async region => ({
      effect: getRuntimeEffect(region.shaderSource),
      getPlacement: region.getPlacement,
      material: await loadMaterial(
        findSnapshot(layer, region.productId),
        region.neutralTexture,
        context,
      ),
    })),
  );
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
