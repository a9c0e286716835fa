import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSchemeSpace } from '../../domain/orders/createSchemeSpace';
import type { OrderDestination } from '../../domain/orders/orderDestinations';
import { putSchemeSpace } from '../../domain/orders/putSchemeSpace';
import type { SpaceLines } from '../../domain/pricing/priceOrder';
import type { Scheme, Space } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { useSchemeRenderer } from '../scene/useSchemeRenderer';
import { useCreateOrder } from './useCreateOrder';
import { useSaveOrderEdit } from './useSaveOrderEdit';

/** About 220 dots per inch across a printed quote. */
const PICTURE_LONG_EDGE_PX = 1600;

export interface SchemeOrderRequest {
  scheme: Pick<Scheme, 'id' | 'data'>;
  /** The schemes of the same room, deleted ones included. */
  roomOptions: readonly Scheme[];
  customerId: string;
  lines: SpaceLines;
}

interface SchemeSpaceWriter {
  /** Puts the scheme in `destination`, or in a new order for null, and opens that order. */
  saveSchemeSpace: (
    request: SchemeOrderRequest,
    destination: OrderDestination | null,
  ) => Promise<void>;
  isSaving: boolean;
}

export function useSaveSchemeSpace(): SchemeSpaceWriter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { renderThumbnail } = useSchemeRenderer();
  const { currency } = useSettings();
  const createOrder = useCreateOrder();
  const saveOrderEdit = useSaveOrderEdit();
  const [isSaving, setIsSaving] = useState(false);

  async function updateOrder(
    { order, replacedSpace }: OrderDestination,
    space: Space,
    roomOptions: readonly Scheme[],
  ): Promise<void> {
    const orderId = order.id;
    const isSaved = await saveOrderEdit({
      orderId,
      edit: data =>
        putSchemeSpace(data, {
          space,
          currency,
          roomOptions,
          replacedSpaceId: replacedSpace?.id,
        }),
      successMessage: replacedSpace && t('orders.fromScheme.replaced'),
      onViewPayments: () =>
        navigation.navigate('Order', { orderId, scrollTarget: 'payments' }),
    });
    if (isSaved) {
      navigation.navigate('Order', { orderId });
    }
  }

  async function saveSchemeSpace(
    request: SchemeOrderRequest,
    destination: OrderDestination | null,
  ): Promise<void> {
    if (isSaving) {
      return;
    }
    setIsSaving(true);
    const imageKey = await renderThumbnail(
      request.scheme.data,
      PICTURE_LONG_EDGE_PX,
    );
    const space = createSchemeSpace({ ...request, imageKey });
    await (destination
      ? updateOrder(destination, space, request.roomOptions)
      : createOrder(request.customerId, space));
    setIsSaving(false);
  }

  return { saveSchemeSpace, isSaving };
}
