import type { Uniforms } from '@shopify/react-native-skia';
import type { CurtainParams } from '../../domain/curtain/defaults';
import {
  getJoinShares,
  MAX_JOINED_FABRIC_COUNT,
  MAX_VERTICAL_BAND_COUNT,
} from '../../domain/curtain/joins';
import {
  MAX_OUTLINE_POINT_COUNT,
  type CurtainProfile,
} from '../../domain/curtain/profile';
import { invertHomography, toColumnMajor } from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';
import type { RoomAnalysis } from './analysis/analyzeRoom';
import type { Glass } from './analysis/estimateGlass';
import type { CurtainResources, PartResources } from './curtainResources';
import { UNBOUNDED_M, type ClothPiece } from './layout/clothPiece';
import type { Rail } from './layout/rail';
import { RAIL_POINT_COUNT } from './shader/railShader';
import { createWallToPhoto } from './wallProjection';

/** The estimated glass includes about this much of the window's frame. */
const FRAME_WIDTH_M = 0.03;
const MIN_SILL_HEIGHT_M = 0.1;
/** Glare makes the room measure brighter than the light that reaches the face of the cloth. */
const GLARE_EXPOSURE = 0.65;
/** A shorter curtain is taken to end above the floor. */
const MIN_FLOOR_LENGTH_DROP_M = 1.9;
/** A blind or valance lies closer to what is behind it than a panel does. */
const FLAT_SHADOW_SHIFT_SHARE = 0.4;
const FLAT_BOUNCE_GAIN = 0.5;
// On a flat face, uneven light would read as stains.
const PANEL_UNEVENNESS = 0.13;
const FLAT_UNEVENNESS = 0.03;

/** A uniform array has a fixed length. */
export function padWithLast<Item>(items: Item[], length: number): Item[] {
  'worklet';
  return Array.from(
    { length },
    (_item, index) => items[Math.min(index, items.length - 1)],
  );
}

function getGlassBounds(
  { bounds }: Glass,
  { widthM, heightM }: CurtainProfile,
): number[] {
  'worklet';
  const bottomM = (bounds.y + bounds.height) * heightM - FRAME_WIDTH_M;
  return [
    bounds.x * widthM + FRAME_WIDTH_M,
    bounds.y * heightM + FRAME_WIDTH_M,
    (bounds.x + bounds.width) * widthM - FRAME_WIDTH_M,
    Math.min(bottomM, heightM - MIN_SILL_HEIGHT_M),
  ];
}

/** Returns the uniforms that every draw of one curtain shares. */
export function createLayerUniforms(
  layer: CurtainLayer,
  profile: CurtainProfile,
  resources: CurtainResources,
): Uniforms {
  'worklet';
  const { photoSize, blurredPhoto, room } = resources;
  const exposure =
    layer.params.brightness * (room.glass.hasGlare ? GLARE_EXPOSURE : 1);
  const knots = padWithLast(profile.knots, MAX_OUTLINE_POINT_COUNT);
  return {
    canvasToWall: toColumnMajor(
      invertHomography(createWallToPhoto(layer, photoSize)),
    ),
    outputPixelSize: 1 / resources.outputScale,
    curtainSizeM: [profile.widthM, profile.heightM],
    profileKnotsM: knots.map(({ x, top, bottom }) => [x, top, bottom]),
    archRiseM: profile.archRiseM,
    cameraM: [room.camera.x, room.camera.y, room.camera.z],
    illuminant: room.light.illuminant.map(value => value * exposure),
    blackLevel: room.light.blackLevel,
    leftWallExposure: room.light.leftWallExposure,
    rightWallExposure: room.light.rightWallExposure,
    hardwareColor: resources.hardwareColor,
    shadowOffsetM: [room.shadowOffsetM.x, room.shadowOffsetM.y],
    blurredPhotoScale: [
      blurredPhoto.width() / photoSize.width,
      blurredPhoto.height() / photoSize.height,
    ],
    glassBoundsM: getGlassBounds(room.glass, profile),
    daylight: room.glass.daylight,
  };
}

function createJoinUniforms(
  params: CurtainParams,
  joinedProductIds: string[],
  flatWidthM: number,
): Uniforms {
  'worklet';
  function getFabricIndex(band?: { productId?: string | null } | null): number {
    return band?.productId ? joinedProductIds.indexOf(band.productId) + 1 : 0;
  }

  const { verticalBands, horizontalBand } = params;
  const [leadingFabricIndex, ...fabricIndexes] = padWithLast(
    verticalBands,
    MAX_VERTICAL_BAND_COUNT,
  ).map(getFabricIndex);
  const joinPositionsM = getJoinShares(params).map(share => share * flatWidthM);
  const bandHeightM =
    joinedProductIds.length > 0 ? Number(horizontalBand?.heightM) : 0;
  return {
    leadingFabricIndex,
    joinPositionsM: fabricIndexes.map(
      (_fabricIndex, index) => joinPositionsM[index] ?? UNBOUNDED_M,
    ),
    joinIndexSteps: fabricIndexes.map(
      (fabricIndex, index) =>
        fabricIndex - (fabricIndexes[index - 1] ?? leadingFabricIndex),
    ),
    topBandM: horizontalBand?.edge === 'top' ? bandHeightM : 0,
    bottomBandM: horizontalBand?.edge === 'bottom' ? bandHeightM : 0,
    horizontalFabricIndex: getFabricIndex(horizontalBand),
  };
}

export function createPieceUniforms(
  { template, geometry, windowExposure, isPanel }: ClothPiece,
  { material, textures, joinedProductIds }: PartResources,
  layer: CurtainLayer,
  room: RoomAnalysis,
): Uniforms {
  'worklet';
  // Mirroring a template swaps its left and right light channels.
  const mirrorSign = Math.sign(geometry.columnsPerMetre);
  const isFloorLength = Number(layer.heightM) >= MIN_FLOOR_LENGTH_DROP_M;
  const isBakedSheer = material.sheerness > 0 && material.faceOpacity === 1;
  const bounceGain = isPanel ? 1 : FLAT_BOUNCE_GAIN;
  return {
    ...geometry,
    ...material,
    ...createJoinUniforms(layer.params, joinedProductIds, geometry.flatWidthM),
    sliceRows: template.sliceRows,
    templateWidthPx: template.widthPx,
    clothPeriodM: template.clothPeriodM,
    shadowPaddingPx: [template.shadowPaddingPx.x, template.shadowPaddingPx.y],
    fabricTexelsPerMetre: padWithLast(textures, MAX_JOINED_FABRIC_COUNT).map(
      texture => texture.texelsPerMetre,
    ),
    keyLightMix: (1 + mirrorSign * room.keyLightSide) / 2,
    windowLight: mirrorSign * windowExposure * room.glass.daylight,
    bounceGain: isBakedSheer ? 0 : bounceGain,
    unevenness: isPanel ? PANEL_UNEVENNESS : FLAT_UNEVENNESS,
    floorContact: isPanel && isFloorLength ? 1 : 0,
    shadowOffsetM: [
      room.shadowOffsetM.x * (isPanel ? 1 : FLAT_SHADOW_SHIFT_SHARE),
      room.shadowOffsetM.y,
    ],
  };
}

export function createRailUniforms(rail: Rail): Uniforms {
  'worklet';
  return {
    railPointsM: padWithLast(rail.points, RAIL_POINT_COUNT),
    railRadiusM: rail.radiusM,
    poleWeight: rail.isPole ? 1 : 0,
    bracketsM: rail.brackets,
  };
}
