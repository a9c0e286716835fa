import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useSaveOrderEdit } from '../../components/orders/useSaveOrderEdit';
import type { OrderEdit } from '../../domain/orders/orderEdits';
import type { Order, OrderData } from '../../domain/records';

export interface OrderEdits {
  /** The stored order with the previewed edit applied. */
  data: OrderData;
  /** Saves a completed edit. Resolves false when it is refused or the write fails. */
  applyEdit: (edit: OrderEdit, successMessage?: string) => Promise<boolean>;
  /** Shows an edit that is still being typed, without saving it. Null discards it. */
  previewEdit: (edit: OrderEdit | null) => void;
  /** Saves the previewed edit, if there is one. */
  commitPreview: () => Promise<boolean>;
}

export function useOrderEdits(
  order: Order,
  onViewPayments: () => void,
): OrderEdits {
  const saveOrderEdit = useSaveOrderEdit();
  const [preview, setPreview] = useState<{ edit: OrderEdit } | null>(null);
  const data = useMemo(
    () => (preview ? preview.edit(order.data) : order.data),
    [order.data, preview],
  );

  function applyEdit(
    edit: OrderEdit,
    successMessage?: string,
  ): Promise<boolean> {
    return saveOrderEdit({
      orderId: order.id,
      edit,
      successMessage,
      onViewPayments,
    });
  }

  async function commitPreview(): Promise<boolean> {
    if (!preview) {
      return true;
    }
    const isSaved = await applyEdit(preview.edit);
    setPreview(current => (current === preview ? null : current));
    return isSaved;
  }

  // A focused field gets no blur event when the screen closes or the app goes to the background.
  const commitOnLeave = useEffectEvent(commitPreview);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      commitOnLeave(),
    );
    return () => {
      subscription.remove();
      commitOnLeave();
    };
  }, []);

  return {
    data,
    applyEdit,
    commitPreview,
    previewEdit: edit => setPreview(edit && { edit }),
  };
}
