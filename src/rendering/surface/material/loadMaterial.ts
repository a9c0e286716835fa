import {
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../../../domain/geometry';
import type { ProductSnapshot } from '../../../domain/records';
import {
  readImagePixels,
  renderOffscreen,
  type LayerContext,
} from '../../scene';
import { replaceImage } from '../../shaderPass';
import { analyzeTexture, type TextureAnalysis } from './analyzeTexture';
import { ATLAS_MARGIN_PX, createMipAtlas, getTileSizePx } from './mipAtlas';
import {
  createNeutralTexture,
  NEUTRAL_TEXTURES,
  type NeutralTextureName,
} from './neutralTextures';

/** A seamless texture, ready for a pattern shader. */
export interface Material extends TextureAnalysis {
  atlas: SkImage;
  tileSizePx: number;
  sizeM: Size;
}

export type MaterialContext = Pick<
  LayerContext,
  'loadMedia' | 'deriveImage' | 'deriveValue'
>;

const DEFAULT_TEXTURE_WIDTH_M = 0.5;
const ANALYSIS_SIZE = { width: 48, height: 48 };

function analyzeAtlas(atlas: SkImage): TextureAnalysis {
  const sizePx = getTileSizePx(atlas);
  const tile = renderOffscreen(ANALYSIS_SIZE, canvas =>
    canvas.drawImageRectOptions(
      atlas,
      { x: ATLAS_MARGIN_PX, y: ATLAS_MARGIN_PX, width: sizePx, height: sizePx },
      { x: 0, y: 0, ...ANALYSIS_SIZE },
      FilterMode.Linear,
      MipmapMode.None,
    ),
  );
  const pixels = readImagePixels(tile);
  tile.dispose();
  return analyzeTexture(pixels);
}

async function deriveMaterial(
  context: MaterialContext,
  textureId: string,
  sizeM: Size,
  createAtlas: () => SkImage,
): Promise<Material> {
  const atlas = await context.deriveImage(['mipAtlas', textureId], createAtlas);
  const analysis = await context.deriveValue(['texture', textureId], () =>
    analyzeAtlas(atlas),
  );
  return { ...analysis, atlas, tileSizePx: getTileSizePx(atlas), sizeM };
}

function getTextureSize(product: ProductSnapshot, texture: SkImage): Size {
  const width = Number(product.textureWidthM ?? DEFAULT_TEXTURE_WIDTH_M);
  const proportionalHeight = (width * texture.height()) / texture.width();
  return {
    width,
    height: Number(product.textureHeightM ?? proportionalHeight),
  };
}

/** Uses the neutral texture when `product` is absent, has no texture or is not downloaded yet. */
export async function loadMaterial(
  product: ProductSnapshot | undefined,
  neutralName: NeutralTextureName,
  context: MaterialContext,
): Promise<Material> {
  const textureKey = product?.textureKey;
  const texture = textureKey ? await context.loadMedia(textureKey) : null;
  if (textureKey && texture) {
    const sizeM = getTextureSize(product, texture);
    return deriveMaterial(context, textureKey, sizeM, () =>
      createMipAtlas(texture),
    );
  }
  const { sizeM } = NEUTRAL_TEXTURES[neutralName];
  return deriveMaterial(
    context,
    neutralName,
    { width: sizeM, height: sizeM },
    () => replaceImage(createNeutralTexture(neutralName), createMipAtlas),
  );
}
