import { CATEGORIES_BY_ROLE, PART_ROLES } from '../curtain/parts';
import { sumDecimals } from '../decimal';
import { isJoinedPart } from '../pricing/curtainRows';
import type {
  CurtainLine,
  CurtainPart,
  OrderData,
  ProductCategory,
  WallLine,
} from '../records';
import type { ProductFields } from './createLines';
import { updateLine, upsertById } from './orderEdits';

/** A curtain part or a wall line: a row whose quantity is calculated from its product. */
export type MaterialTarget =
  | { kind: 'curtain'; line: CurtainLine; part: CurtainPart }
  | { kind: 'wall'; line: WallLine };

/** The fields beyond `ProductFields` apply only to a curtain part. */
export type MaterialChanges = ProductFields &
  Partial<Pick<CurtainPart, 'fullness' | 'depthM' | 'isCutInWidths'>>;

/** Adds a curtain part that is not in its line yet. Parts stay in the order of `PART_ROLES`. */
export function updateMaterial(
  order: OrderData,
  target: MaterialTarget,
  changes: MaterialChanges,
): OrderData {
  if (target.kind === 'wall') {
    return updateLine(order, target.line, () => changes);
  }
  return updateLine(order, target.line, line => {
    const part =
      line.parts.find(({ id }) => id === target.part.id) ?? target.part;
    const parts = upsertById(line.parts, { ...part, ...changes });
    return {
      parts: PART_ROLES.flatMap(role =>
        parts.filter(other => other.role === role),
      ),
    };
  });
}

export function getMaterialCategories(
  target: MaterialTarget,
): ProductCategory[] {
  if (target.kind === 'wall') {
    return ['wallpaper', 'wallCloth'];
  }
  return CATEGORIES_BY_ROLE[target.part.role];
}

/** A main fabric cannot be added where joined fabrics already cover the whole width. */
export function listAddableRoles({
  parts,
}: CurtainLine): CurtainPart['role'][] {
  const isWidthCovered = sumDecimals(
    parts.map(part => part.bandWidthShare ?? 0),
  ).gte(1);
  return PART_ROLES.filter(
    role =>
      !(role === 'main' && isWidthCovered) &&
      !parts.some(part => part.role === role && !isJoinedPart(part)),
  );
}
