import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
  type Uniforms,
} from '@shopify/react-native-skia';
import { MAX_JOINED_FABRIC_COUNT } from '../../domain/curtain/joins';
import {
  calculateLowestTop,
  type CurtainProfile,
} from '../../domain/curtain/profile';
import {
  calculateBounds,
  calculateProjectiveDepth,
  createRectangleQuad,
  projectPoint,
  type Rectangle,
} from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';
import type { CurtainResources, PartResources } from './curtainResources';
import { createFabricShader } from './fabricTextures';
import type { ClothPiece } from './layout/clothPiece';
import { layOutCurtain } from './layout/layOutCurtain';
import type { Rail } from './layout/rail';
import {
  createLayerUniforms,
  createPieceUniforms,
  createRailUniforms,
  padWithLast,
} from './uniforms';
import { createWallToPhoto } from './wallProjection';

// Each draw extends this far beyond its cloth or rail, to include the shadow.
const CLOTH_MARGIN_M = 0.25;
const FLOOR_SHADOW_MARGIN_M = 0.12;
const RAIL_MARGIN_M = 0.2;

interface Frame {
  canvas: SkCanvas;
  layer: CurtainLayer;
  profile: CurtainProfile;
  resources: CurtainResources;
  layerUniforms: Uniforms;
}

/** Returns the photo pixels that cover `boundsM` and its margin. */
function projectBounds(
  { layer, resources }: Frame,
  boundsM: Rectangle,
  marginM: number,
): Rectangle {
  'worklet';
  const wallToPhoto = createWallToPhoto(layer, resources.photoSize);
  const corners = createRectangleQuad({
    x: boundsM.x - marginM,
    y: boundsM.y - marginM,
    width: boundsM.width + 2 * marginM,
    height: boundsM.height + 2 * marginM,
  });
  const crossesHorizon = corners.some(
    corner => calculateProjectiveDepth(wallToPhoto, corner) <= 0,
  );
  return crossesHorizon
    ? { x: 0, y: 0, ...resources.photoSize }
    : calculateBounds(corners.map(corner => projectPoint(wallToPhoto, corner)));
}

/** Disposes `shader`. */
function fillWithShader(
  canvas: SkCanvas,
  bounds: Rectangle,
  shader: SkShader,
): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(bounds, paint);
  paint.dispose();
  shader.dispose();
}

function createImageShader(
  image: SkImage,
  tileModeX: TileMode,
  tileModeY: TileMode,
  filterMode: FilterMode,
): SkShader {
  'worklet';
  return image.makeShaderOptions(
    tileModeX,
    tileModeY,
    filterMode,
    MipmapMode.None,
  );
}

/** In the order that `CLOTH_SHADER` declares them. The caller disposes them. */
function createChildShaders(
  { template }: ClothPiece,
  { textures }: PartResources,
  { mapsByTemplateName, creaseMap, blurredPhoto }: CurtainResources,
): SkShader[] {
  'worklet';
  const { Clamp, Repeat } = TileMode;
  const { Linear, Nearest } = FilterMode;
  const maps = mapsByTemplateName[template.name];
  const tileMode = template.isPeriodic ? Repeat : Clamp;
  return [
    createImageShader(maps.shadow, tileMode, Clamp, Linear),
    createImageShader(maps.cloth, tileMode, Clamp, Nearest),
    createImageShader(maps.light, tileMode, Clamp, Linear),
    createImageShader(maps.surface, tileMode, Clamp, Linear),
    createImageShader(creaseMap, Repeat, Repeat, Linear),
    ...padWithLast(textures, MAX_JOINED_FABRIC_COUNT).map(createFabricShader),
    createImageShader(blurredPhoto, Clamp, Clamp, Linear),
  ];
}

function drawPiece(frame: Frame, piece: ClothPiece, part: PartResources): void {
  'worklet';
  const { canvas, layer, profile, resources, layerUniforms } = frame;
  const { sideEdgesM, flareShare, hemOffsetM, maxLengthM } = piece.geometry;
  const spanM = sideEdgesM[1] - sideEdgesM[0];
  const bottomM = Math.min(
    profile.heightM + hemOffsetM,
    calculateLowestTop(profile) + maxLengthM,
  );
  const boundsM = {
    x: sideEdgesM[0] - flareShare * spanM,
    y: 0,
    width: spanM * (1 + 2 * flareShare),
    height: bottomM + FLOOR_SHADOW_MARGIN_M,
  };

  const uniforms = processUniforms(resources.clothEffect, {
    ...layerUniforms,
    ...createPieceUniforms(piece, part, layer, resources.room),
  });
  const children = createChildShaders(piece, part, resources);
  fillWithShader(
    canvas,
    projectBounds(frame, boundsM, CLOTH_MARGIN_M),
    resources.clothEffect.makeShaderWithChildren(uniforms, children),
  );
  children.forEach(child => child.dispose());
}

function drawRail(frame: Frame, rail: Rail): void {
  'worklet';
  const { railEffect } = frame.resources;
  const uniforms = processUniforms(railEffect, {
    ...frame.layerUniforms,
    ...createRailUniforms(rail),
  });
  fillWithShader(
    frame.canvas,
    projectBounds(frame, calculateBounds(rail.points), RAIL_MARGIN_M),
    railEffect.makeShader(uniforms),
  );
}

export function drawCurtain(
  canvas: SkCanvas,
  layer: CurtainLayer,
  resources: CurtainResources,
): void {
  'worklet';
  const { parts, room } = resources;
  const layout = layOutCurtain(layer, room.camera.x);
  const { profile } = layout;
  const layerUniforms = createLayerUniforms(layer, profile, resources);
  const frame = { canvas, layer, profile, resources, layerUniforms };

  layout.sheer.forEach(piece => drawPiece(frame, piece, parts.sheer));
  layout.rails.forEach(rail => drawRail(frame, rail));
  layout.main.forEach(piece => drawPiece(frame, piece, parts.main));
  layout.valance.forEach(piece => drawPiece(frame, piece, parts.valance));
}
