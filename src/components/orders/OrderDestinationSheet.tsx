import FilePlus from 'lucide-react-native/icons/file-plus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOrderReference } from '../../domain/orders/createOrder';
import type { OrderDestination } from '../../domain/orders/orderDestinations';
import { joinSpaceNames } from '../../domain/orders/summarizeOrder';
import { ActionSheet, type SheetAction } from '../design-system';

interface OrderDestinationSheetProps {
  /** The sheet is open while this is not empty. */
  destinations: readonly OrderDestination[];
  /** Receives null for a new order. */
  onSelect: (destination: OrderDestination | null) => void;
  onClose: () => void;
}

export function OrderDestinationSheet({
  destinations,
  onSelect,
  onClose,
}: OrderDestinationSheetProps): ReactElement {
  const { t } = useTranslation();

  const actions = destinations.map((destination, index): SheetAction => {
    const { order, replacedSpace } = destination;
    const reference = getOrderReference({
      id: order.id,
      createdOn: order.data.createdOn,
    });
    const onPress = () => onSelect(destination);
    return replacedSpace
      ? {
          testID: `order-destination-replace-${index}`,
          icon: RefreshCw,
          label: t('orders.fromScheme.replace', { space: replacedSpace.name }),
          description: t('orders.fromScheme.replaceDescription', { reference }),
          onPress,
        }
      : {
          testID: `order-destination-add-${index}`,
          icon: ListPlus,
          label: t('orders.fromScheme.add', { reference }),
          description: joinSpaceNames(order.data),
          onPress,
        };
  });

  return (
    <ActionSheet
      testID="order-destination"
      isVisible={destinations.length > 0}
      title={t('orders.fromScheme.destinationTitle')}
      onClose={onClose}
      actions={[
        ...actions,
        {
          testID: 'order-destination-new',
          icon: FilePlus,
          label: t('orders.fromScheme.create'),
          onPress: () => onSelect(null),
        },
      ]}
    />
  );
}
