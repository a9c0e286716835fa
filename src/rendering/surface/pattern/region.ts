import type { Uniforms } from '@shopify/react-native-skia';
import type { Homography } from '../../../domain/geometry';
import type { SurfaceLayer } from '../../../domain/records';
import type { Material } from '../material/loadMaterial';
import type { NeutralTextureName } from '../material/neutralTextures';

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
