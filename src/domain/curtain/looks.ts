import { findSnapshot } from '../layers';
import type {
  CurtainLayer,
  CurtainStyle,
  LibraryItem,
  ProductSnapshot,
} from '../records';
import type { CurtainParams } from './defaults';
import { applyJoinPreset, type JoinPreset } from './joinPresets';
import {
  PART_ROLES,
  setPartFabric,
  updatePart,
  type CurtainValance,
  type PartRole,
} from './parts';
import { setCurtainParams, setCurtainStyle } from './style';

/** A style with fabrics from the public library, which it names by slug. */
interface CurtainLook {
  style: CurtainStyle;
  params: Partial<Pick<CurtainParams, 'isTiedBack' | 'poleFinish' | 'opening'>>;
  slugs: { main: string } & Partial<Record<PartRole | 'contrast', string>>;
  valanceStyle?: CurtainValance['style'];
  join?: JoinPreset;
}

const LINING_SLUG = 'ivory-sateen-lining';

const CURTAIN_LOOKS = {
  linenAndVoile: {
    style: 'pinchPleat',
    params: { poleFinish: 'iron', opening: 0.58 },
    slugs: { main: 'oatmeal-linen', sheer: 'white-voile', lining: LINING_SLUG },
  },
  velvetSwag: {
    style: 'pinchPleat',
    params: { isTiedBack: true, opening: 0.4 },
    slugs: {
      main: 'forest-velvet',
      valance: 'forest-velvet',
      sheer: 'ivory-linen-voile',
      lining: LINING_SLUG,
    },
    valanceStyle: 'swag',
  },
  midnightGarden: {
    style: 'pinchPleat',
    params: { isTiedBack: true, poleFinish: 'brass', opening: 0.35 },
    slugs: {
      main: 'midnight-garden-print',
      sheer: 'white-voile',
      lining: LINING_SLUG,
    },
  },
  hotelBorder: {
    style: 'wave',
    params: { opening: 0.55 },
    slugs: {
      main: 'ivory-linen',
      contrast: 'charcoal-linen',
      sheer: 'white-voile',
      lining: 'pearl-blackout-lining',
    },
    join: 'borderAndHem',
  },
  rustVelvet: {
    style: 'pinchPleat',
    params: { poleFinish: 'brass', opening: 0.55 },
    slugs: { main: 'rust-velvet', lining: LINING_SLUG },
  },
  tickingBlind: {
    style: 'roman',
    params: { opening: 0.5 },
    slugs: { main: 'indigo-ticking' },
  },
  countryCheck: {
    style: 'eyelet',
    params: { poleFinish: 'brass', opening: 0.58 },
    slugs: { main: 'sage-check', lining: LINING_SLUG },
  },
  cottageFloral: {
    style: 'pencilPleat',
    params: { isTiedBack: true, opening: 0.3 },
    slugs: {
      main: 'faded-peony-print',
      valance: 'faded-peony-print',
      lining: LINING_SLUG,
    },
  },
  summerVoile: {
    style: 'wave',
    params: { opening: 0.2 },
    slugs: { main: 'ivory-linen-voile' },
  },
  champagneSilk: {
    style: 'pencilPleat',
    params: { isTiedBack: true, poleFinish: 'steel', opening: 0.3 },
    slugs: {
      main: 'champagne-silk',
      sheer: 'chalk-stripe-voile',
      lining: LINING_SLUG,
    },
  },
} satisfies Record<string, CurtainLook>;

export type LookId = keyof typeof CURTAIN_LOOKS;
export const LOOK_IDS = Object.keys(CURTAIN_LOOKS) as LookId[];

export function listLookSlugs(lookId: LookId): string[] {
  return [...new Set(Object.values(CURTAIN_LOOKS[lookId].slugs))];
}

/**
 * Replaces the style and every fabric, and keeps the window's shape, sizes and fullness.
 * `productsBySlug` has an entry for each of `listLookSlugs(lookId)`.
 */
export function applyLook(
  layer: CurtainLayer,
  lookId: LookId,
  productsBySlug: Record<string, ProductSnapshot>,
): CurtainLayer {
  const { style, params, slugs, valanceStyle, join }: CurtainLook =
    CURTAIN_LOOKS[lookId];
  const plainLayer = setCurtainParams(layer, {
    isTiedBack: false,
    hardware: layer.params.isIrregular ? 'track' : 'pole',
    sheer: null,
    valance: null,
    lining: null,
    ...params,
  });

  let result = setCurtainStyle(plainLayer, style);
  for (const role of PART_ROLES) {
    const slug = slugs[role];
    if (slug) {
      result = setPartFabric(result, role, productsBySlug[slug]);
    }
  }
  if (valanceStyle) {
    result = updatePart(result, 'valance', { style: valanceStyle });
  }
  const contrast = slugs.contrast ? productsBySlug[slugs.contrast] : undefined;
  return applyJoinPreset(result, join ?? 'plain', contrast?.productId ?? null);
}

/** Returns the look that has the layer's style and main fabric. */
export function findLook(
  layer: CurtainLayer,
  libraryItems: readonly LibraryItem[],
): LookId | undefined {
  const mainFabric = findSnapshot(layer, layer.params.main.productId);
  const item = libraryItems.find(({ id }) => id === mainFabric?.libraryItemId);
  return LOOK_IDS.find(lookId => {
    const { style, slugs } = CURTAIN_LOOKS[lookId];
    return style === layer.templateId && slugs.main === item?.slug;
  });
}
