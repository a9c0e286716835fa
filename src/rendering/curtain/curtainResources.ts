import {
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';
import {
  CREASE_MAP_ASSET,
  TEMPLATE_MAP_ASSETS,
} from '../../assets/curtain-templates/images';
import type { TemplateMaps } from '../../assets/curtain-templates/types';
import {
  getJoinedProductIds,
  MAX_JOINED_FABRIC_COUNT,
} from '../../domain/curtain/joins';
import { getRailOption } from '../../domain/curtain/style';
import type { Size } from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';
import {
  getImageSize,
  getRuntimeEffect,
  renderOffscreen,
  type LayerContext,
} from '../scene';
import { analyzeRoom, type RoomAnalysis } from './analysis/analyzeRoom';
import { loadFabricTexture, type FabricTexture } from './fabricTextures';
import { listCandidateTemplates } from './layout/layOutCurtain';
import {
  createClothMaterial,
  RAIL_COLORS,
  type ClothMaterial,
  type VisibleRole,
} from './materials';
import { CLOTH_SHADER } from './shader/clothShader';
import { RAIL_SHADER } from './shader/railShader';

const NEUTRAL_CLOTH_COLOR = '#CFC8BD';
const NEUTRAL_SHEER_COLOR = '#F5F3EE';
const NEUTRAL_CONTRAST_COLOR = '#6B655E';
/** In pixels of the small photo. */
const PHOTO_BLUR_SIGMA_PX = 1.6;

export interface PartResources {
  material: ClothMaterial;
  /** The part's own fabric, followed by one for each of `joinedProductIds`. */
  textures: FabricTexture[];
  joinedProductIds: string[];
}

/** Everything that drawing needs and a gesture does not change. */
export interface CurtainResources {
  photoSize: Size;
  outputScale: number;
  clothEffect: SkRuntimeEffect;
  railEffect: SkRuntimeEffect;
  mapsByTemplateName: Record<string, TemplateMaps<SkImage>>;
  creaseMap: SkImage;
  blurredPhoto: SkImage;
  room: RoomAnalysis;
  hardwareColor: number[];
  parts: Record<VisibleRole, PartResources>;
}

async function loadTemplateMaps(
  name: string,
  context: LayerContext,
): Promise<[string, TemplateMaps<SkImage>]> {
  const assets = TEMPLATE_MAP_ASSETS[name];
  const [cloth, light, surface, shadow] = await Promise.all(
    [assets.cloth, assets.light, assets.surface, assets.shadow].map(asset =>
      context.loadAsset(asset),
    ),
  );
  return [name, { cloth, light, surface, shadow }];
}

async function loadPart(
  layer: CurtainLayer,
  role: VisibleRole,
  context: LayerContext,
): Promise<PartResources> {
  const joinedProductIds =
    role === 'main'
      ? getJoinedProductIds(layer.params).slice(0, MAX_JOINED_FABRIC_COUNT - 1)
      : [];
  const neutralColor =
    role === 'sheer' ? NEUTRAL_SHEER_COLOR : NEUTRAL_CLOTH_COLOR;
  const productId = layer.params[role]?.productId;
  const textures = await Promise.all([
    loadFabricTexture(layer, productId, neutralColor, context),
    ...joinedProductIds.map(joinedId =>
      loadFabricTexture(layer, joinedId, NEUTRAL_CONTRAST_COLOR, context),
    ),
  ]);
  return {
    material: createClothMaterial(layer, role),
    textures,
    joinedProductIds,
  };
}

function blurPhoto(smallPhoto: SkImage): SkImage {
  const paint = Skia.Paint();
  const blur = Skia.ImageFilter.MakeBlur(
    PHOTO_BLUR_SIGMA_PX,
    PHOTO_BLUR_SIGMA_PX,
    TileMode.Clamp,
  );
  paint.setImageFilter(blur);
  const image = renderOffscreen(getImageSize(smallPhoto), canvas =>
    canvas.drawImage(smallPhoto, 0, 0, paint),
  );
  paint.dispose();
  blur.dispose();
  return image;
}

export async function loadCurtainResources(
  layer: CurtainLayer,
  context: LayerContext,
): Promise<CurtainResources> {
  const { corners, widthM, heightM } = layer;
  const [templateEntries, creaseMap, blurredPhoto, room, sheer, main, valance] =
    await Promise.all([
      // Skia decodes a map when it is first drawn, so an unused variant costs only its file size.
      Promise.all(
        listCandidateTemplates(layer).map(({ name }) =>
          loadTemplateMaps(name, context),
        ),
      ),
      context.loadAsset(CREASE_MAP_ASSET),
      context.deriveImage(['curtainBlurredPhoto'], () =>
        blurPhoto(context.smallPhoto),
      ),
      context.deriveValue(
        ['curtainRoom', corners, widthM, heightM, context.focalLengthPx],
        () => analyzeRoom(layer, context),
      ),
      loadPart(layer, 'sheer', context),
      loadPart(layer, 'main', context),
      loadPart(layer, 'valance', context),
    ]);
  return {
    photoSize: context.photoSize,
    outputScale: context.outputScale,
    clothEffect: getRuntimeEffect(CLOTH_SHADER),
    railEffect: getRuntimeEffect(RAIL_SHADER),
    mapsByTemplateName: Object.fromEntries(templateEntries),
    creaseMap,
    blurredPhoto,
    room,
    hardwareColor: RAIL_COLORS[getRailOption(layer)],
    parts: { sheer, main, valance },
  };
}
