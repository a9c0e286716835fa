import type { ReactElement } from 'react';

import type { OrderSheet, OrderSheetProps } from '../orderSheet';
import { DiscountSheet } from './DiscountSheet';
import { ItemSheet } from './ItemSheet';
import { LineChargeSheet } from './LineChargeSheet';
import { LineDetailsSheet } from './LineDetailsSheet';
import { LineMenuSheet } from './LineMenuSheet';
import { MaterialPickerSheet } from './MaterialPickerSheet';
import { MaterialSheet } from './MaterialSheet';
import { OrderMenuSheet } from './OrderMenuSheet';
import { PaymentSheet } from './PaymentSheet';
import { SpaceMenuSheet, SpaceNameSheet } from './SpaceSheets';

interface ActiveSheetProps {
  sheet: OrderSheet;
  visibility: OrderSheetProps<OrderSheet['name']>['visibility'];
}

export function ActiveSheet({
  sheet,
  visibility,
}: ActiveSheetProps): ReactElement {
  switch (sheet.name) {
    case 'orderMenu':
      return <OrderMenuSheet visibility={visibility} />;
    case 'discount':
      return <DiscountSheet visibility={visibility} />;
    case 'payment':
      return <PaymentSheet visibility={visibility} />;
    case 'spaceMenu':
      return <SpaceMenuSheet {...sheet} visibility={visibility} />;
    case 'spaceName':
      return <SpaceNameSheet {...sheet} visibility={visibility} />;
    case 'lineMenu':
      return <LineMenuSheet {...sheet} visibility={visibility} />;
    case 'lineDetails':
      return <LineDetailsSheet {...sheet} visibility={visibility} />;
    case 'item':
      return <ItemSheet {...sheet} visibility={visibility} />;
    case 'charge':
      return <LineChargeSheet {...sheet} visibility={visibility} />;
    case 'material':
      return <MaterialSheet {...sheet} visibility={visibility} />;
    case 'materialPicker':
      return <MaterialPickerSheet {...sheet} visibility={visibility} />;
  }
}
