import type { MaterialTarget } from '../../domain/orders/materials';
import type { PricedRow } from '../../domain/pricing/pricedRow';
import type { TaggedLine } from '../../domain/pricing/priceOrder';
import type {
  CurtainLine,
  ItemLine,
  LineCharge,
  Space,
  WallLine,
} from '../../domain/records';

/** The sheet that is open over the order editor, with what it edits. */
export type OrderSheet =
  | { name: 'orderMenu' }
  | { name: 'discount' }
  | { name: 'payment' }
  | { name: 'spaceMenu'; space: Space }
  | { name: 'spaceName'; space?: Space }
  | { name: 'lineMenu'; space: Space; line: TaggedLine }
  | { name: 'lineDetails'; line: CurtainLine | WallLine }
  | { name: 'item'; space: Space; line?: ItemLine }
  | { name: 'charge'; line: CurtainLine; charge?: LineCharge }
  | { name: 'material'; target: MaterialTarget; row: PricedRow }
  | { name: 'materialPicker'; target: MaterialTarget };

export type OrderSheetProps<Name extends OrderSheet['name']> = Omit<
  Extract<OrderSheet, { name: Name }>,
  'name'
> & {
  visibility: { isVisible: boolean; onClose: () => void };
};
