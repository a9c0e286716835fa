import { DEFAULT_VALANCE_DEPTH_M } from '../pricing/curtainRows';
import type {
  CurtainLayer,
  ProductCategory,
  ProductSnapshot,
} from '../records';
import type { CurtainParams } from './defaults';
import { setCurtainParams } from './style';

export const PART_ROLES = ['main', 'sheer', 'valance', 'lining'] as const;
export const VALANCE_OPTIONS = ['none', 'gathered', 'swag'] as const;
export const FABRIC_FINISHES = ['matte', 'satin', 'velvet'] as const;

export type PartRole = (typeof PART_ROLES)[number];
export type CurtainFabric = CurtainParams['main'];
export type FabricFinish = CurtainFabric['finish'];
export type CurtainValance = NonNullable<CurtainParams['valance']>;

export const CATEGORIES_BY_ROLE: Record<PartRole, ProductCategory[]> = {
  main: ['curtainFabric', 'sheer'],
  sheer: ['sheer'],
  valance: ['curtainFabric'],
  lining: ['curtainFabric'],
};

/** A new valance matches the main fabric; any other part starts without one. */
function getPartOrDefault(
  { params }: CurtainLayer,
  role: PartRole,
): CurtainFabric | CurtainValance {
  'worklet';
  const defaultPart =
    role === 'valance'
      ? { ...params.main, style: 'gathered', depthM: DEFAULT_VALANCE_DEPTH_M }
      : { finish: 'matte' as const };
  return params[role] ?? defaultPart;
}

/** Changes a part, adding it when the curtain has none. */
export function updatePart<Role extends PartRole>(
  layer: CurtainLayer,
  role: Role,
  changes?: Partial<Role extends 'valance' ? CurtainValance : CurtainFabric>,
): CurtainLayer {
  'worklet';
  return setCurtainParams(layer, {
    [role]: { ...getPartOrDefault(layer, role), ...changes },
  });
}

export function removePart(
  layer: CurtainLayer,
  role: Exclude<PartRole, 'main'>,
): CurtainLayer {
  return setCurtainParams(layer, { [role]: null });
}

/** A product has no finish field, but the trade names velvets and satins as such. */
function inferFinish({ name }: ProductSnapshot): FabricFinish {
  if (/velvet|velour|chenille/i.test(name)) {
    return 'velvet';
  }
  return /satin|sateen|silk|damask/i.test(name) ? 'satin' : 'matte';
}

export function setPartFabric(
  layer: CurtainLayer,
  role: PartRole,
  product: ProductSnapshot,
): CurtainLayer {
  return updatePart(layer, role, {
    productId: product.productId,
    finish: inferFinish(product),
  });
}

export function setValanceOption(
  layer: CurtainLayer,
  option: (typeof VALANCE_OPTIONS)[number],
): CurtainLayer {
  return option === 'none'
    ? removePart(layer, 'valance')
    : updatePart(layer, 'valance', { style: option });
}
