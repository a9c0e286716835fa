import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import { calculateDistance, toPixelQuad } from '../../domain/geometry';
import { findSnapshot } from '../../domain/layers';
import type { CurtainLayer } from '../../domain/records';
import { resizeImage, type LayerContext } from '../scene';

const DEFAULT_TEXTURE_WIDTH_M = 0.3;
/** The shader's taps filter this many texels per output pixel without moire. */
const TEXELS_PER_PIXEL = 1.8;
/** Densities are rounded to powers of this, so that a small move reuses the resized swatch. */
const DENSITY_STEP = 1.25;

export interface FabricTexture {
  /** Null until the part has a product and its image is downloaded. */
  image: SkImage | null;
  placeholderColor: string;
  tileMode: TileMode;
  texelsPerMetre: [number, number];
}

function calculateTexelsPerMetre(
  layer: CurtainLayer,
  { photoSize, outputScale }: LayerContext,
): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = toPixelQuad(
    layer.corners,
    photoSize,
  );
  const dropPx = Math.max(
    calculateDistance(topLeft, bottomLeft),
    calculateDistance(topRight, bottomRight),
  );
  const density =
    (TEXELS_PER_PIXEL * outputScale * dropPx) / Number(layer.heightM);
  return DENSITY_STEP ** Math.round(Math.log(density) / Math.log(DENSITY_STEP));
}

/** Loads a product's swatch, reduced to the scale at which the curtain shows it. */
export async function loadFabricTexture(
  layer: CurtainLayer,
  productId: string | null | undefined,
  placeholderColor: string,
  context: LayerContext,
): Promise<FabricTexture> {
  const product = findSnapshot(layer, productId);
  const mediaKey = product?.textureKey ?? product?.imageKey;
  // A product photo is not seamless, but its mirror image meets it at every edge.
  const tileMode = product?.textureKey ? TileMode.Repeat : TileMode.Mirror;
  const swatch = mediaKey ? await context.loadMedia(mediaKey) : null;
  if (!product || !swatch) {
    return { image: null, placeholderColor, tileMode, texelsPerMetre: [1, 1] };
  }

  const widthM = Number(product.textureWidthM ?? DEFAULT_TEXTURE_WIDTH_M);
  const heightM = Number(
    product.textureHeightM ?? (widthM * swatch.height()) / swatch.width(),
  );
  const texelsPerMetre = calculateTexelsPerMetre(layer, context);
  const size = {
    width: Math.min(swatch.width(), Math.ceil(widthM * texelsPerMetre)),
    height: Math.min(swatch.height(), Math.ceil(heightM * texelsPerMetre)),
  };
  return {
    image: await context.deriveImage(['curtainFabric', mediaKey, size], () =>
      resizeImage(swatch, size),
    ),
    placeholderColor,
    tileMode,
    texelsPerMetre: [size.width / widthM, size.height / heightM],
  };
}

/** The caller disposes the result. */
export function createFabricShader(texture: FabricTexture): SkShader {
  'worklet';
  const { image, tileMode, placeholderColor } = texture;
  return image
    ? image.makeShaderOptions(
        tileMode,
        tileMode,
        FilterMode.Linear,
        MipmapMode.None,
      )
    : Skia.Shader.MakeColor(Skia.Color(placeholderColor));
}
