import { Skia, type Uniforms } from '@shopify/react-native-skia';
import type { HardFinishLayer } from '../../../domain/records';
import type { HardFinishKind } from '../../../domain/surface/defaults';
import { createPlaneToPattern } from '../../../domain/surface/plane';
import type { Material } from '../material/loadMaterial';
import type { NeutralTextureName } from '../material/neutralTextures';
import { PIECE_SHADER } from './pieceShader';
import { WHOLE_PLANE, type Region } from './region';
import { SHEET_SHADER } from './sheetShader';

const NEUTRAL_TEXTURE_NAMES: Record<HardFinishKind, NeutralTextureName> = {
  floor: 'oak',
  tile: 'stone',
  ceiling: 'plaster',
  featureWall: 'oak',
};

const TILE_STYLE = { rowShift: 0.5, toneVariation: 0.12 };
// The golden section never lines up the end joints of nearby rows.
const BOARD_STYLE = { rowShift: 0.382, toneVariation: 0.3 };
const SIZE_TOLERANCE_M = 0.005;

/** Returns the length, then the width. */
function sortSides(firstM: number, secondM: number): number[] {
  'worklet';
  return [Math.max(firstM, secondM), Math.min(firstM, secondM)];
}

function getPieceUniforms(
  { kind, params }: HardFinishLayer,
  { sizeM }: Material,
): Uniforms {
  'worklet';
  const style = kind === 'tile' ? TILE_STYLE : BOARD_STYLE;
  const pieceSizeM = sortSides(params.pieceLengthM, params.pieceWidthM);
  const isTextureOnePiece = sortSides(sizeM.width, sizeM.height).every(
    (sideM, index) => Math.abs(sideM - pieceSizeM[index]) < SIZE_TOLERANCE_M,
  );
  return {
    pieceSizeM,
    isHerringbone: Number(params.layout === 'herringbone'),
    rowShift: params.layout === 'staggered' ? style.rowShift : 0,
    toneVariation: style.toneVariation,
    isTextureOnePiece: Number(isTextureOnePiece),
    groutWidthM: params.groutWidthM,
    groutColor: Skia.Color(params.groutColor),
  };
}

export function getHardFinishRegions({
  kind,
  params: { layout, productId },
}: HardFinishLayer): Region<HardFinishLayer>[] {
  const isContinuous = layout === 'continuous';
  const layoutDegrees = layout === 'diagonal' ? 45 : 0;
  return [
    {
      shaderSource: isContinuous ? SHEET_SHADER : PIECE_SHADER,
      productId,
      neutralTexture: NEUTRAL_TEXTURE_NAMES[kind],
      getPlacement: (liveLayer, material) => {
        'worklet';
        return {
          boundsM: WHOLE_PLANE,
          planeToPattern: createPlaneToPattern(liveLayer, layoutDegrees),
          uniforms: isContinuous
            ? { columnDrop: 0 }
            : getPieceUniforms(liveLayer, material),
        };
      },
    },
  ];
}
