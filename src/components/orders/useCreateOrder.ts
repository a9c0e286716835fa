import { useNavigation } from '@react-navigation/native';

import { getToday } from '../../domain/dates';
import { createOrder } from '../../domain/orders/createOrder';
import { fillComputedFields } from '../../domain/orders/orderEdits';
import type { Space } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useSettings } from '../../hooks/useSettings';
import { useSaveFeedback } from '../design-system';

/** Returns a function that saves a draft order of one space and opens it. */
export function useCreateOrder(): (
  customerId: string,
  space: Space,
) => Promise<boolean> {
  const navigation = useNavigation();
  const settings = useSettings();
  const { recordStore } = useAccountServices();
  const runSave = useSaveFeedback();

  return (customerId, space) =>
    runSave(async () => {
      const data = createOrder({
        customerId,
        space,
        settings,
        createdOn: getToday(),
      });
      const order = await recordStore.createRecord(
        'order',
        fillComputedFields(data),
      );
      navigation.navigate('Order', { orderId: order.id });
    });
}
